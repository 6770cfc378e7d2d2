// Setting wheels side by side at about the same age. Only real weighings are used; nothing is
// interpolated.
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

export interface Weighing {
  age: number;
  massG: number;
}

/** Ten thousand days is past any cheese, and bounds the search for a default. */
export const OLDEST_AGE = 9999;

/** An age as typed or linked to; undefined if it is not a whole number of days in range. */
export function readAge(text: string): number | undefined {
  const digits = text.trim();
  return /^\d+$/.test(digits) && Number(digits) <= OLDEST_AGE ? Number(digits) : undefined;
}

export const toleranceAt = (day: number): number => Math.max(3, Math.floor(day / 10));

/** From one wheel's weighings, oldest first. Of two equally near, the later is taken. */
export function weighingNear(weighings: Weighing[], day: number): Weighing | undefined {
  const lastUpTo = (age: number) =>
    sortedLastIndexBy(weighings, { age, massG: 0 }, (w) => w.age) - 1;
  const distance = (weighing?: Weighing) => Math.abs((weighing?.age ?? Infinity) - day);

  const position = lastUpTo(day);
  const earlier = weighings[position];
  const next = weighings[position + 1];
  const later = next && weighings[lastUpTo(next.age)];
  const nearest = distance(later) <= distance(earlier) ? later : earlier;
  return distance(nearest) <= toleranceAt(day) ? nearest : undefined;
}

/**
 * The age that covers the most makes; on a tie, the closest in total to the weighings, then the
 * greater. Takes each make's wheels, and each wheel's weighings.
 */
export function bestCoveredAge(makes: Weighing[][][]): number | null {
  const oldest = makes.flat(2).reduce((age, weighing) => Math.max(age, weighing.age), -1);
  let best: { day: number; covered: number; distance: number } | null = null;

  for (let day = 0; day <= Math.min(oldest, OLDEST_AGE); day += 1) {
    const agesByMake = makes.map((wheels) =>
      wheels.flatMap((weighings) => weighingNear(weighings, day)?.age ?? [])
    );
    const ages = agesByMake.flat();
    // A day to one side of all its weighings only seems close by having left other wheels out.
    if (!ages.some((age) => age <= day) || !ages.some((age) => age >= day)) continue;

    const covered = agesByMake.filter((found) => found.length > 0).length;
    const distance = ages.reduce((total, age) => total + Math.abs(age - day), 0);
    if (
      !best ||
      covered > best.covered ||
      (covered === best.covered && distance <= best.distance)
    ) {
      best = { day, covered, distance };
    }
  }
  return best?.day ?? null;
}
