// Steps as the timeline and the comparison word them.
import lowerFirst from 'lodash/lowerFirst';

import { t } from '@/i18n';
import { formatClock } from '@/lib/days';
import { celsius, dotted, measure } from '@/lib/figures';
import type { Observation } from '@/lib/model';

import { type DayEntry, findStep, originOf } from './steps';
import { minutesBetween } from './times';

/** "42 min", "1 h 35" */
export function duration(minutes: number): string {
  if (Math.abs(minutes) < 60) return measure(minutes, 'min');
  return t('makeDay.hours', {
    hours: Math.trunc(minutes / 60),
    minutes: String(Math.abs(minutes % 60)).padStart(2, '0'),
  });
}

/** "pH 6.55 · 32 °C" */
export const measured = ({ ph, tempC }: Pick<Observation, 'ph' | 'tempC'>): string =>
  dotted(ph !== null && t('notes.ph', { ph }), tempC !== null && celsius(tempC));

/** How long after the rennet, or else the first step. Null for that step itself. */
export function offsetOf(timeline: DayEntry[], entry: DayEntry): string | null {
  const origin = originOf(timeline);
  return origin && origin !== entry ? duration(minutesBetween(origin.at, entry.at)) : null;
}

/** As it reads after "since" or "from". */
export const inSentence = (entry: DayEntry): string =>
  findStep([entry], 'rennet_added')
    ? t('makeDay.rennet')
    : lowerFirst(entry.name ?? formatClock(entry.at));
