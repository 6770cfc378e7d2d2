// The arithmetic of a make day. It works on instants, so midnight and a clock change make no
// difference, and in whole minutes of the clock, so it agrees with the times that are shown.
import { t } from '@/i18n';
import { dayOf, formatDay, formatInstant, MINUTE_MS } from '@/lib/days';
import { schemaOf } from '@/lib/entities';
import type { Make } from '@/lib/model';
import { check } from '@/lib/problems';
import { askIf, type Question } from '@/lib/questions';

import { type DayEntry, findStep, isMakeDay, STEP_KEYS, stepsIn } from './steps';

const FLOCCULATION_FACTORS = [2, 2.5, 3, 3.5, 4, 5, 6];
/** A step is still live if it was logged a little late, or its time was put right. */
const LIVE_WITHIN_MINUTES = 60;
const DAY_MINUTES = 24 * 60;

const minuteOf = (instant: string) => Math.floor(Date.parse(instant) / MINUTE_MS);

export const minutesBetween = (from: string, to: string): number => minuteOf(to) - minuteOf(from);

export function minutesFromRennet(timeline: DayEntry[], entry?: DayEntry): number | null {
  const rennet = findStep(timeline, 'rennet_added');
  return rennet && entry ? minutesBetween(rennet.at, entry.at) : null;
}

/** Whether a tap may log the present time. */
export function isLive(make: Make, timeline: DayEntry[], now: string): boolean {
  const latest = stepsIn(timeline).at(-1);
  if (make.date === dayOf(now)) return true;
  return (
    latest !== undefined &&
    Math.abs(minutesBetween(latest.at, latest.createdAt)) <= LIVE_WITHIN_MINUTES &&
    minutesBetween(latest.at, now) <= DAY_MINUTES
  );
}

const AFTER_RENNET = STEP_KEYS.slice(STEP_KEYS.indexOf('rennet_added') + 1);

/** The slips of a typed time: the wrong half of the day, or the wrong side of midnight. */
export function questionStepTime(
  step: DayEntry,
  make: Make,
  timeline: DayEntry[],
  now: string
): Question[] {
  const time = formatInstant(step.at);
  const isTooSoon =
    AFTER_RENNET.some((key) => findStep([step], key)) &&
    (minutesFromRennet(timeline, step) ?? 0) < 0;
  return [
    ...askIf(step.at > now, () => t('questions.futureTime', { time })),
    ...askIf(isTooSoon && step.at !== now, () => t('makeDay.beforeRennet', { time })),
    ...askIf(!isMakeDay(dayOf(step.at), make), () =>
      t('makeDay.outside', { time, made: formatDay(make.date) })
    ),
  ];
}

export const hasClockStopped = (latest: DayEntry, now: string): boolean =>
  minutesBetween(latest.at, now) >= 2 * DAY_MINUTES;

export function flocculationOf(timeline: DayEntry[]) {
  const rennet = findStep(timeline, 'rennet_added');
  const minutes = minutesFromRennet(timeline, findStep(timeline, 'flocculation'));
  if (!rennet || !minutes || minutes < 0) return null;
  const multiples = FLOCCULATION_FACTORS.map((factor) => ({
    factor,
    at: new Date((minuteOf(rennet.at) + Math.round(factor * minutes)) * MINUTE_MS).toISOString(),
  }));
  return { minutes, multiples };
}

export const phCurve = (timeline: DayEntry[], origin: DayEntry) =>
  timeline.flatMap(({ at, ph }) =>
    ph === null ? [] : { x: minutesBetween(origin.at, at), y: ph }
  );

/** The figures that the steps give, where the make lacks them or has others. */
export function figuresToTakeOver(make: Make, timeline: DayEntry[]) {
  const given = {
    cutMinutes: minutesFromRennet(timeline, findStep(timeline, 'cut')),
    millingPh: findStep(timeline, 'milled')?.ph,
  };
  return (['cutMinutes', 'millingPh'] as const).flatMap((field) => {
    const value = given[field] ?? 0;
    const isUsable = value > 0 && !check(schemaOf('makes'), { ...make, [field]: value }).problems;
    return isUsable && value !== make[field] ? { field, value } : [];
  });
}
