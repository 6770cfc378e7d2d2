// The window's live width decides the layout, never the kind of device.
import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme';

import { useFontScale } from './textSize';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isWide = width >= sizes.twoPanes;
  const listWidth = isWide ? clamp(Math.round(width * 0.38), sizes.listMin, sizes.listMax) : width;
  return {
    width,
    fontScale,
    isWide,
    /** Too low, at this text size, to show more than a list's first rows. */
    isShort: height / fontScale < sizes.shortWindow,
    hasTwoColumns: width >= sizes.twoColumns,
    listWidth,
    listMargin: listWidth < sizes.narrowList ? spacing.md : spacing.xl,
  };
}
