// The steps and notes of the day. A tap opens one, to add to it or to change its time.
import { View } from 'react-native';

import { openEditor } from '@/frames/navigation';
import { dayOf, formatClock, formatDayOfYear } from '@/lib/days';
import { excerpt } from '@/lib/excerpt';
import type { DayEntry } from '@/lib/makeDay/steps';
import { measured, offsetOf } from '@/lib/makeDay/wording';
import { sizes, spacing } from '@/theme';
import { CardPiece } from '@/ui/CardPiece';
import { FirstFew } from '@/ui/FirstFew';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/textSize';
import { Touch } from '@/ui/Touch';

export function Timeline({ timeline, date }: { timeline: DayEntry[]; date: string }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const renderEntry = (entry: DayEntry, index: number, all: DayEntry[]) => (
    <CardPiece key={entry.id} isFirst={index === 0} isLast={index === all.length - 1}>
      <Touch onPress={() => openEditor('step', { id: entry.id })} style={styles.entry}>
        <View style={{ width: 46 * fontScale }}>
          <Text variant="figureSmall">{formatClock(entry.at)}</Text>
          {dayOf(entry.at) !== date && (
            <Text variant="caption" tone="muted">
              {formatDayOfYear(dayOf(entry.at))}
            </Text>
          )}
        </View>
        <View style={[styles.dot, entry.name !== null && styles.filled]} />
        <View style={[styles.words, { flexBasis: 100 * fontScale }]}>
          <Text variant="strong">
            {entry.name && `${entry.name} `}
            <Text variant="small" tone="muted">
              {offsetOf(timeline, entry)}
            </Text>
          </Text>
          {entry.note !== '' && <Text variant="small">{excerpt(entry.note)}</Text>}
        </View>
        <Text variant="small">{measured(entry)}</Text>
      </Touch>
    </CardPiece>
  );
  return (
    <FirstFew items={timeline} first={40}>
      {(shown) => <View>{shown.map(renderEntry)}</View>}
    </FirstFew>
  );
}

const useStyles = themed((colour) => ({
  entry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: sizes.outline,
    borderColor: colour.ink,
  },
  filled: { backgroundColor: colour.ink },
  words: { flexGrow: 1, flexShrink: 1 },
}));
