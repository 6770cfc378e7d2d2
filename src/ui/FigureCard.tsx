// The filled card with one large figure. Where there is no figure, it gives the reason instead.
import { View } from 'react-native';

import { corners, sizes, spacing } from '@/theme';

import { Card } from './Card';
import { themed } from './styles';
import { Text } from './Text';

interface Props {
  title: string;
  figure: string | null;
  unit?: string;
  reason?: string;
  note?: string;
}

/** Too long to be set huge on a small phone. A unit's letters take a third of a digit's room. */
const isLong = (figure: string, unit = '') => figure.length + unit.length / 3 > 6.5;

export function FigureCard({ title, figure, unit, reason, note }: Props) {
  const styles = useStyles();
  return (
    <Card title={title} isFilled>
      {figure === null ? (
        <Text variant="heading" tone="onFill">
          {reason}
        </Text>
      ) : (
        <Text variant={isLong(figure, unit) ? 'figureLong' : 'figureHuge'} tone="onFill">
          {figure}
          {unit && <Text variant="unit" tone="onFill">{` ${unit}`}</Text>}
        </Text>
      )}
      {note && (
        <View style={styles.note}>
          <Text variant="figure" tone="onFill">
            {note}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = themed((colour) => ({
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: corners.button,
    borderWidth: sizes.outline,
    borderColor: colour.onFill,
    backgroundColor: colour.cream,
  },
}));
