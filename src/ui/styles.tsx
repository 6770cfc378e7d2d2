// Styles that follow the system's light or dark mode. Each sheet is built once for each mode.
import memoize from 'lodash/memoize';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colours, colours } from '@/theme';

const ColoursContext = createContext(colours.light);

/** One subscription to the system's mode, instead of one for every piece of text. */
export function ColoursProvider({ children }: { children: ReactNode }) {
  const mode = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ColoursContext value={colours[mode]}>{children}</ColoursContext>;
}

export const useColours = (): Colours => use(ColoursContext);

export function themed<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colour: Colours) => Sheet
): () => Sheet {
  const sheetFor = memoize((colour: Colours) => StyleSheet.create(build(colour)));
  return function useStyles() {
    return sheetFor(useColours());
  };
}
