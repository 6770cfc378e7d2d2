// Where a line of text may break, and how much room it needs so that no word does.
import sumBy from 'lodash/sumBy';

import { mostTextScale, textStyles, type TextVariant } from '@/theme';

// A unit set in a style of its own starts its piece of text.
const SPACE_BEFORE_UNIT = /(^|\d) (?=%|°C|(?:m?L|k?g|min|h|days?|pts?|[kM]B)\b)/g;

export const withUnitsAttached = (text: string): string =>
  text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');

/** As a share of the font size, on the generous side for the app's typefaces. */
function letterWidth(letter: string): number {
  if ('mwMW%'.includes(letter)) return 0.95;
  if (letter !== letter.toLowerCase()) return 0.74;
  return 'fijlrt.,\u00A0'.includes(letter) ? 0.38 : 0.62;
}

/** An estimate, because a phone's layout has no `min-content`. */
export function longestWordWidth(text: string, variant: TextVariant, fontScale = 1): number {
  const words = withUnitsAttached(text).split(/[ \n]/);
  const ems = Math.max(1, ...words.map((word) => sumBy([...word], letterWidth)));
  const scale = Math.min(fontScale, mostTextScale[variant] ?? Infinity);
  return ems * textStyles[variant].fontSize * scale;
}
