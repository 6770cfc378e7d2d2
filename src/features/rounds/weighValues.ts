// What is typed in a weighing round: one date, and a mass for some of the wheels.
import isEmpty from 'lodash/isEmpty';
import mapKeys from 'lodash/mapKeys';
import pickBy from 'lodash/pickBy';

import { unsaved } from '@/actions/blank';
import { newId } from '@/device/ids';
import { t } from '@/i18n';
import { readFormValues } from '@/lib/form';
import type { WeightRecord } from '@/lib/model';
import type { Checked, Problems } from '@/lib/problems';

export type WeighValues = { at: string; masses: Record<string, string> };

/** The prefix keeps an id such as "0" or "constructor" from meaning something to a path. */
const PREFIX = 'of_';

export const massKeyOf = (wheelId: string) => PREFIX + wheelId;
export const massPathOf = (wheelId: string) => `masses.${massKeyOf(wheelId)}`;

export const weighedIds = ({ masses = {} }: Partial<WeighValues> = {}): string[] =>
  Object.keys(pickBy(masses, (typed) => typed.trim())).map((key) => key.slice(PREFIX.length));

export function readWeighings(
  { at, masses }: WeighValues,
  wheelIds: string[]
): Checked<WeightRecord[]> {
  const problems: Problems = {};
  const value = wheelIds.flatMap((wheelId) => {
    const massG = masses[massKeyOf(wheelId)]?.trim();
    if (!massG) return [];
    const read = readFormValues('weightRecords', { ...unsaved({ newId }), wheelId, at, massG }, {});
    Object.assign(
      problems,
      mapKeys(read.problems, (_, field) => (field === 'massG' ? massPathOf(wheelId) : field))
    );
    return read.problems ? [] : read.value;
  });
  if (!isEmpty(problems)) return { problems };
  return value.length > 0 ? { value } : { problems: { masses: t('rounds.noMass') } };
}
