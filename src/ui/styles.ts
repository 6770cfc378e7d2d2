// Styles that follow the system's light or dark mode. Each sheet is built once for each mode.
import memoize from 'lodash/memoize';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colours, colours } from '@/theme';

export const useColours = (): Colours => colours[useColorScheme() === 'dark' ? 'dark' : 'light'];

export function themed<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colour: Colours) => Sheet
): () => Sheet {
  const sheetFor = memoize((colour: Colours) => StyleSheet.create(build(colour)));
  return function useStyles() {
    return sheetFor(useColours());
  };
}
