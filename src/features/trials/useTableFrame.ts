// The table's measures and sideways position, shared by its headings and its body.
import { useRef, useState } from 'react';
import { Animated, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { sizes, spacing } from '@/theme';
import { useLayout } from '@/ui/useLayout';

export const CHARTS_WIDTH = 420;

const LABEL = { narrow: 104, wide: 148 };
const LABEL_PADDING = spacing.md + spacing.xs;
const LEAST_COLUMN = 112;
const MARGINS = 2 * (spacing.lg + sizes.outline);

/** Where not all fit, one is visibly cut at the edge, to show that there are more. */
function columnsInView(room: number, makeCount: number): number {
  if (room >= makeCount) return makeCount;
  return room < 3 ? room : Math.floor(room - 0.5) + 0.5;
}

export function useTableFrame(makeCount: number, { isBesidePicker }: { isBesidePicker: boolean }) {
  const { width: windowWidth, fontScale, isWide, hasTwoColumns, listWidth } = useLayout();
  const [scrollX] = useState(() => new Animated.Value(0));
  const body = useRef<ScrollView>(null);
  // The window gives the first frame its width; layout then takes off any notch.
  const [measured, setMeasured] = useState<number>();
  const page = measured ?? windowWidth - (isBesidePicker ? listWidth : 0);

  const label = Math.min((isWide ? LABEL.wide : LABEL.narrow) * fontScale, 0.4 * page);
  // However large the text, the edge of a second make shows.
  const leastColumn = Math.min(LEAST_COLUMN * fontScale, 0.85 * (page - MARGINS - label));
  const hasChartsBeside =
    hasTwoColumns && label + makeCount * leastColumn + MARGINS + CHARTS_WIDTH <= page;
  const viewport = page - MARGINS - (hasChartsBeside ? CHARTS_WIDTH : 0);
  const column = (viewport - label) / columnsInView((viewport - label) / leastColumn, makeCount);

  return {
    label,
    labelRoom: label - LABEL_PADDING,
    column,
    viewport,
    hasChartsBeside,
    scrollX,
    body,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      const { width } = nativeEvent.layout;
      if (width > 0 && width !== page) setMeasured(width);
    },
  };
}

export type TableFrame = ReturnType<typeof useTableFrame>;
