// The window's live width decides the layout, never the kind of device.
import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme';

import { useFontScale } from './textSize';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  return {
    width,
    fontScale,
    isWide: width >= sizes.twoPanes,
    /** Too low, at this text size, to show more than a list's first rows. */
    isShort: height / fontScale < sizes.shortWindow,
    hasTwoColumns: width >= sizes.twoColumns,
    listWidth: clamp(Math.round(width * 0.38), sizes.listMin, sizes.listMax),
  };
}
