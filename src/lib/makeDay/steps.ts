// A step is an ordinary observation on a make, whose first line is the step's name.
import compact from 'lodash/compact';
import findLast from 'lodash/findLast';
import inRange from 'lodash/inRange';
import map from 'lodash/map';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { en } from '@/i18n/en';
import { dayOf, daysBetween } from '@/lib/days';
import { fold } from '@/lib/fold';
import type { Make, Observation } from '@/lib/model';

export type StepKey = keyof typeof en.makeDay.steps;
export const STEP_KEYS = Object.keys(en.makeDay.steps) as StepKey[];

export const stepName = (key: StepKey): string => en.makeDay.steps[key];

const LONGEST_NAME = 30;
const DAYS = { before: 1, after: 3 };

export type DayEntry = Observation & {
  /** Null for an observation that is no step. */
  name: string | null;
  /** The name without case or accents. */
  folded: string | null;
  note: string;
};

export const isStepName = (line: string): boolean =>
  line !== '' && line.length <= LONGEST_NAME && !line.includes('.');

export function entryOf(observation: Observation): DayEntry {
  const [first = '', ...rest] = observation.text.split('\n');
  const name = first.trim();
  return isStepName(name)
    ? { ...observation, name, folded: fold(name), note: rest.join('\n') }
    : { ...observation, name: null, folded: null, note: observation.text };
}

export const isMakeDay = (day: string, { date }: Pick<Make, 'date'>): boolean =>
  inRange(daysBetween(date, day), -DAYS.before, DAYS.after + 1);

/** The make's own observations around its date, earliest first. */
export const timelineOf = (make: Pick<Make, 'date'>, observations: Observation[]): DayEntry[] =>
  sortBy(
    observations.filter(({ wheelId, at }) => !wheelId && isMakeDay(dayOf(at), make)),
    'at',
    'createdAt'
  ).map(entryOf);

const foldedName = memoize((key: StepKey) => fold(stepName(key)));

/** Of a repeated step, the first. */
export const findStep = (timeline: DayEntry[], key: StepKey): DayEntry | undefined =>
  timeline.find(({ folded }) => folded === foldedName(key));

export const stepsIn = (timeline: DayEntry[]): DayEntry[] =>
  timeline.filter(({ name }) => name !== null);

/** What the day's minutes count from. */
export const originOf = (timeline: DayEntry[]): DayEntry | undefined =>
  findStep(timeline, 'rennet_added') ?? stepsIn(timeline)[0];

/** The steps still to log, those of last time first, and which of them follows the latest one. */
export function stepsToLog(
  timeline: DayEntry[],
  lastTime: DayEntry[]
): { names: string[]; next?: string } {
  const all = uniqBy([...compact(map(lastTime, 'name')), ...STEP_KEYS.map(stepName)], fold);
  const logged = map(stepsIn(timeline), 'folded');
  const isToLog = (name: string) => !logged.includes(fold(name));
  const reached = findLast(
    logged.map((folded) => all.findIndex((name) => fold(name) === folded)),
    (index) => index >= 0
  );
  return { names: all.filter(isToLog), next: all.slice(reached).find(isToLog) };
}
