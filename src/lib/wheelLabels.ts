// Suggested wheel labels: "T3-2" is the second wheel of the third make whose recipe starts with T.
import { fold } from './fold';

export const recipeInitial = (recipeName: string): string => [...fold(recipeName)][0] ?? '';

/** Sorts as text in the order W1, W2, W10. */
export const labelOrder = (label: string): string =>
  fold(label).replace(/\d+/g, (digits) => digits.padStart(10, '0'));

export const firstLabel = (initial: string, makeNumber: number): string =>
  `${initial.toUpperCase()}${makeNumber}-1`;

const DAY = '(0[1-9]|[12]\\d|3[01])';
const MONTH = '(0[1-9]|1[0-2])';
const YEAR = '(20)?[1-9]\\d';
const DATE_SHAPES = [
  YEAR + MONTH + DAY,
  DAY + MONTH + YEAR,
  MONTH + DAY + YEAR,
  `${YEAR}([-./]\\d\\d?){2}`,
  `(\\d\\d?[-./]){2}${YEAR}`,
];
const DATE = `(^|\\D)(${DATE_SHAPES.join('|')})`;

const isBareDate = (label: string) =>
  new RegExp(`${DATE}$`).test(label) && !new RegExp(`${DATE}-\\d+$`).test(label);

/** Follows the person's own scheme: after "B07" comes "B08", but after "270105" comes "270105-2". */
export function labelAfter(label: string): string {
  const counter = /\d{1,9}$/.exec(label)?.[0];
  if (counter === undefined || isBareDate(label)) return `${label}-2`;
  const next = String(Number(counter) + 1).padStart(counter.length, '0');
  return label.slice(0, -counter.length) + next;
}
