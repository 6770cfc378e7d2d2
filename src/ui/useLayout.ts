// The window's live width decides the layout, never the kind of device.
import clamp from 'lodash/clamp';
import { useWindowDimensions } from 'react-native';

import { sizes } from '@/theme';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    width,
    fontScale,
    isWide: width >= sizes.twoPanes,
    hasTwoColumns: width >= sizes.twoColumns,
    listWidth: clamp(Math.round(width * 0.38), sizes.listMin, sizes.listMax),
  };
}
