// Calendar days ("2027-01-06"), wall-clock times ("2027-01-06T08:00") and instants (ISO, UTC).
// The zone is always named, because Hermes keeps the one it started in after the phone has moved.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';

import { region } from '@/i18n/region';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** An import may hold this day, and a later one could be neither stored nor shown. */
export const LAST_DAY = '9999-12-31';

const clockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    })
);

export function wallTime(instant: string): string {
  const shown = clockIn(region.timeZone).format(new Date(instant));
  const [month, day, year = '', hour, minute] = shown.match(/\d+/g) ?? [];
  if (year.length > 4) return `${LAST_DAY}T23:59`;
  return `${year.padStart(4, '0')}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

export function instantAt(wall: string): string {
  const asIfUtc = (time: string) => Date.parse(`${time}:00.000Z`);
  const corrected = (guess: number) =>
    guess + asIfUtc(wall) - asIfUtc(wallTime(new Date(guess).toISOString()));
  // The first correction can land on the far side of a daylight-saving change.
  return new Date(corrected(corrected(asIfUtc(wall)))).toISOString();
}

export const dayOf = (instant: string): string => wallTime(instant).slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

export const daysAfter = (day: string, count: number): string =>
  format(addDays(parseISO(day), Math.min(count, daysBetween(day, LAST_DAY))), 'yyyy-MM-dd');

/** The instant at which a local day begins. */
export const startOf = (day: string): string => instantAt(`${day}T00:00`);

export const formatDay = (day: string): string => format(parseISO(day), 'd MMM yyyy');

export const formatDayOfYear = (day: string): string => format(parseISO(day), 'd MMM');

/** Without its year, where that is plain enough. */
export const formatNearDay = (day: string, today: string): string =>
  Math.abs(daysBetween(today, day)) < 180 ? formatDayOfYear(day) : formatDay(day);

export const formatClock = (instant: string): string => wallTime(instant).slice(11);

export const formatInstant = (instant: string): string =>
  `${formatDay(dayOf(instant))}, ${formatClock(instant)}`;

export const laterOf = (a: string, b: string): string => (a > b ? a : b);
