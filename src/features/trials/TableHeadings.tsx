// The makes across the top of the table. They slide with its body, and each opens its make.
import map from 'lodash/map';
import { useMemo } from 'react';
import { Animated, Platform, View, type ViewStyle } from 'react-native';

import { useOpenInStack } from '@/frames/navigation';
import { makeName } from '@/lib/recordNames';
import type { Comparison } from '@/lib/trials/comparison';
import { headingsOf, letterOf } from '@/lib/trials/names';
import { corners, sizes, spacing } from '@/theme';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

import { MakeBadge } from './MakeBadge';
import { useHeadingSwipe } from './useHeadingSwipe';
import type { TableFrame } from './useTableFrame';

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
  const openInStack = useOpenInStack();
  const { scrollX, body, label, column } = frame;
  const swipe = useHeadingSwipe(frame);
  const headings = headingsOf(map(comparison.makes, 'make'));
  const room = column - 2 * spacing.sm;
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);

  return (
    <View style={styles.backing} {...swipe.handlers}>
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
                aria-label={`${letterOf(index)}, ${makeName(make)}`}
                onPress={() => swipe.takeSwipe() || openInStack({ kind: 'make', id: make.id })}
                onFocus={({ target }) =>
                  isKeyboardFocus(target) && body.current?.scrollTo({ x: index * column })
                }
                style={[styles.heading, { width: column }]}
              >
                <View style={styles.name}>
                  <MakeBadge index={index} />
                  <Text variant="smallStrong" room={room}>
                    {headings[index]?.day}
                  </Text>
                </View>
                {headings[index]?.name && (
                  <Text variant="caption" room={room}>
                    {headings[index].name}
                  </Text>
                )}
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
  backing: { userSelect: 'none', backgroundColor: colour.page },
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
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs + 2,
    paddingVertical: 2,
  },
}));
