// The wheels of a round, by make, to tick one at a time, a make at a time or all at once.
import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import flatMap from 'lodash/flatMap';
import map from 'lodash/map';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoundMake, RoundWheel } from '@/db/rounds';
import { wheelAge } from '@/features/wheels/wheelAge';
import { LongList } from '@/frames/list/LongList';
import { t } from '@/i18n';
import { dayOf, daysBetween, formatNearDay } from '@/lib/days';
import { dotted } from '@/lib/figures';
import { useToday } from '@/state/today';
import { spacing } from '@/theme';
import { CardPiece } from '@/ui/CardPiece';
import { Tick } from '@/ui/Checkbox';
import { Chip, ChipRow } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

/** A make of hundreds of wheels is drawn in pieces, so that only those in view are mounted. */
const WHEELS_IN_PIECE = 12;

interface Props {
  makes: RoundMake[];
  unticked: Set<string>;
  onChange(unticked: Set<string>): void;
}

function describeMake({ formedOn, lastCare }: RoundMake, today: string): string {
  const care =
    lastCare &&
    t(`changes.cared.${lastCare.type}`, {
      what: t('rounds.ago', { count: Math.max(daysBetween(dayOf(lastCare.at), today), 0) }),
    });
  return dotted(
    wheelAge({ formedOn, status: 'aging' }, today),
    care?.toLowerCase() ?? t('rounds.noCare')
  );
}

export function WheelChooser({ makes, unticked, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const isTicked = ({ id }: RoundWheel) => !unticked.has(id);
  const tick = (wheels: RoundWheel[], ticks: boolean) =>
    onChange(new Set((ticks ? difference : union)([...unticked], map(wheels, 'id'))));

  const pieces = makes.flatMap((make) =>
    chunk(make.wheels, WHEELS_IN_PIECE).map((wheels, index, all) => ({
      id: `${make.id} ${index}`,
      make,
      wheels,
      isFirst: index === 0,
      isLast: index === all.length - 1,
    }))
  );

  const renderMake = (make: RoundMake) => {
    const state = make.wheels.every(isTicked) || (make.wheels.some(isTicked) && 'mixed');
    return (
      <Touch
        role="checkbox"
        aria-checked={state}
        onPress={() => tick(make.wheels, state !== true)}
        style={styles.make}
      >
        <Tick isTicked={state} />
        <View style={styles.words}>
          <Text variant="strong">{dotted(make.recipeName, formatNearDay(make.date, today))}</Text>
          <Text variant="small" tone="muted">
            {describeMake(make, today)}
          </Text>
        </View>
      </Touch>
    );
  };

  return (
    <LongList
      data={pieces}
      ListEmptyComponent={<EmptyState {...t('rounds.empty', { returnObjects: true })} />}
      ListHeaderComponentStyle={styles.top}
      ListHeaderComponent={
        <ChipRow>
          <Chip label={t('rounds.tickAll')} onPress={() => onChange(new Set())} />
          <Chip
            label={t('trials.untickAll')}
            onPress={() => tick(flatMap(makes, 'wheels'), false)}
          />
        </ChipRow>
      }
      renderItem={({ item: { make, wheels, isFirst, isLast } }) => (
        <CardPiece isFirst={isFirst} isLast={isLast} isRuled={false}>
          {isFirst && renderMake(make)}
          <View style={{ paddingBottom: isLast ? spacing.md : spacing.sm }}>
            <ChipRow>
              {wheels.map((wheel) => (
                <Chip
                  key={wheel.id}
                  role="checkbox"
                  label={wheel.label}
                  icon={isTicked(wheel) ? 'check' : 'circle'}
                  isChosen={isTicked(wheel)}
                  onPress={() => tick([wheel], !isTicked(wheel))}
                />
              ))}
            </ChipRow>
          </View>
        </CardPiece>
      )}
    />
  );
}

const styles = StyleSheet.create({
  top: { paddingBottom: spacing.md },
  make: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
