// Suggested wheel labels: "T3-2" is the second wheel of the third make whose recipe starts with T.
import { fold } from './fold';

export const recipeInitial = (recipeName: string): string => [...fold(recipeName)][0] ?? '';

export const firstLabel = (initial: string, makeNumber: number): string =>
  `${initial.toUpperCase()}${makeNumber}-1`;

/** Follows the person's own scheme: "B07" is followed by "B08". */
export function labelAfter(label: string): string {
  const counter = /\d{1,9}$/.exec(label)?.[0];
  if (counter === undefined) return `${label}-2`;
  const next = String(Number(counter) + 1).padStart(counter.length, '0');
  return label.slice(0, -counter.length) + next;
}
