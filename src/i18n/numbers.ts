// Numbers as text. Rounding is done in decimal before any marks are added, because Intl rounds
// differently from one platform to the next.
import { Big } from 'big.js';

import { region } from './region';

export type Amount = Big | number;

const MINUS = '\u2212';

/** Half away from zero. */
export const rounded = (value: Amount, places: number): Big =>
  new Big(value).round(places, Big.roundHalfUp);

/** For a field or a spreadsheet cell: no thousands marks, and a plain hyphen. */
export function plainNumber(value: Amount, places?: number): string {
  const exact = places === undefined ? new Big(value) : rounded(value, places);
  return exact.toFixed(places).replace('.', region.decimalMark);
}

/** For reading. Without `places`, every digit is shown. */
export function formatNumber(value: Amount, places?: number): string {
  return plainNumber(value, places)
    .replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, region.groupMark))
    .replace('-', MINUS);
}

/** A change: a gain has a plus, and what rounds to nothing has no sign. */
export function formatSigned(value: Amount, places?: number): string {
  const shown = places === undefined ? new Big(value) : rounded(value, places);
  return (shown.gt(0) ? '+' : '') + formatNumber(shown, places);
}
