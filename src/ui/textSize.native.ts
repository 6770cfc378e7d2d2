// A phone scales text by itself.
import { type TextStyle, useWindowDimensions } from 'react-native';

export const scalable = (type: TextStyle): TextStyle => type;

export const useFontScale = (): number => useWindowDimensions().fontScale;
