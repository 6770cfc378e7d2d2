// The table's measures and sideways position, shared by its headings and its body.
import clamp from 'lodash/clamp';
import { useCallback, useRef, useState } from 'react';
import {
  Animated,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

import { sizes, spacing } from '@/theme';
import { useLayout } from '@/ui/useLayout';

const CHARTS = { share: 0.36, least: 280, most: 420 };

const LABEL = 128;
const LABEL_PADDING = spacing.md + spacing.xs;
const LEAST_COLUMN = 108;
const MARGINS = 2 * (spacing.lg + sizes.outline);

/** Where not all fit, one is visibly cut at the edge, to show that there are more. */
function columnsInView(room: number, makeCount: number): number {
  if (room >= makeCount) return makeCount;
  return room < 4 ? room : Math.floor(room - 0.5) + 0.5;
}

export function useTableFrame(makeCount: number, { isBesidePicker }: { isBesidePicker: boolean }) {
  const { width: windowWidth, fontScale, listWidth } = useLayout();
  const [scrollX] = useState(() => new Animated.Value(0));
  const body = useRef<ScrollView>(null);
  const offset = useRef(0);
  const noteOffset = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    offset.current = nativeEvent.contentOffset.x;
  }, []);
  // The window gives the first frame its width; layout then takes off any notch.
  const [measured, setMeasured] = useState<number>();
  const page = measured ?? windowWidth - (isBesidePicker ? listWidth : 0);

  const label = page >= sizes.twoPanes ? Math.min(LABEL * fontScale, 0.4 * page) : 0;
  // However large the text, the edge of a second make shows.
  const leastColumn = Math.min(LEAST_COLUMN * fontScale, 0.85 * (page - MARGINS - label));
  const chartsWidth = clamp(page * CHARTS.share, CHARTS.least, CHARTS.most);
  const hasChartsBeside =
    label > 0 && label + makeCount * leastColumn + MARGINS + chartsWidth <= page;
  const viewport = page - MARGINS - (hasChartsBeside ? chartsWidth : 0);
  const column = (viewport - label) / columnsInView((viewport - label) / leastColumn, makeCount);

  return {
    /** The width of the labels' column; 0 where they stand above their values. */
    label,
    labelRoom: (label || viewport) - LABEL_PADDING,
    offset,
    noteOffset,
    column,
    viewport,
    hasChartsBeside,
    chartsWidth,
    scrollX,
    body,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      const { width } = nativeEvent.layout;
      if (width > 0 && width !== page) setMeasured(width);
    },
  };
}

export type TableFrame = ReturnType<typeof useTableFrame>;
