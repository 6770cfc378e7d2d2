// The makes across the top of the table. They slide with its body, and each opens its make.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View, type ViewStyle } from 'react-native';

import { useOpenInStack } from '@/frames/navigation';
import { formatDay } from '@/lib/days';
import { dotted } from '@/lib/figures';
import type { Comparison } from '@/lib/trials/comparison';
import { makeName } from '@/lib/trials/table';
import { corners, sizes, spacing } from '@/theme';
import { Marker } from '@/ui/chart/Marker';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

import type { TableFrame } from './useTableFrame';

const MARKER_WIDTH = 18;

// A browser would scroll an "overflow: hidden" box to show the focus, out of step with the body.
const clipped = { overflow: Platform.OS === 'web' ? 'clip' : 'hidden' } as ViewStyle;

export function TableHeadings({
  comparison,
  frame,
}: {
  comparison: Comparison;
  frame: TableFrame;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const openInStack = useOpenInStack();
  const { scrollX, body, label, column } = frame;
  const room = column - 2 * spacing.sm;
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);

  return (
    <View style={styles.backing}>
      <View style={[styles.headings, clipped]}>
        <View style={[styles.window, clipped, { marginLeft: label }]}>
          <Animated.View
            style={[
              styles.row,
              { width: column * comparison.makes.length, transform: [{ translateX }] },
            ]}
          >
            {comparison.makes.map(({ make }, index) => (
              <Touch
                key={make.id}
                role="link"
                aria-label={makeName(make)}
                onPress={() => openInStack({ kind: 'make', id: make.id })}
                onFocus={({ target }) =>
                  isKeyboardFocus(target) && body.current?.scrollTo({ x: index * column })
                }
                style={[styles.heading, { width: column }]}
              >
                <View style={styles.name}>
                  <Marker series={index} />
                  <Text variant="subheading" numberOfLines={2} room={room - MARKER_WIDTH}>
                    {make.recipeName}
                  </Text>
                </View>
                <Text variant="caption" tone="muted" room={room}>
                  {dotted(
                    formatDay(make.date),
                    index === comparison.baseline && t('trials.isBaseline')
                  )}
                </Text>
              </Touch>
            ))}
          </Animated.View>
        </View>
      </View>
    </View>
  );
}

/** A tap focuses too, and must not move the heading from under the finger. */
const isKeyboardFocus = (target: unknown): boolean =>
  Platform.OS === 'web' && (target as HTMLElement).matches(':focus-visible');

const useStyles = themed((colour) => ({
  // Hides the rows that pass beneath the rounded corners.
  backing: { backgroundColor: colour.page },
  headings: {
    borderWidth: sizes.outline,
    borderBottomWidth: 1,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  window: { flexDirection: 'row' },
  row: { flexDirection: 'row' },
  heading: { justifyContent: 'flex-start', padding: spacing.sm },
  name: { flexDirection: 'row', gap: 2, marginLeft: -spacing.xs },
}));
