// Where a line of text may break, and how much room it needs so that no word does.
import { mostTextScale, textStyles, type TextVariant } from '@/theme';

// A unit set in a style of its own starts its piece of text.
const SPACE_BEFORE_UNIT = /(^|\d) (?=%|°C|(?:m?L|k?g|min|h|days?|pts?|[kM]B)\b)/g;

export const withUnitsAttached = (text: string): string =>
  text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');

/** A generous mean for the app's typefaces, as a share of the font size. */
const LETTER_WIDTH = 0.6;

/** An estimate, because a phone's layout has no `min-content`. */
export function longestWordWidth(text: string, variant: TextVariant, fontScale = 1): number {
  const words = withUnitsAttached(text).split(/[ \n]/);
  const letters = Math.max(1, ...words.map((word) => word.length));
  const scale = Math.min(fontScale, mostTextScale[variant] ?? Infinity);
  return letters * LETTER_WIDTH * textStyles[variant].fontSize * scale;
}
