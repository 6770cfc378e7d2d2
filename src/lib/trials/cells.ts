// What a row of the comparison is, and the kinds of value that it can give for a make.
import { Big } from 'big.js';

import { t } from '@/i18n';
import { en } from '@/i18n/en';
import { type Amount, rounded } from '@/i18n/numbers';
import { measure } from '@/lib/figures';

import type { ComparedMake, Span } from './comparison';

export interface CellValue {
  text: string;
  /** Set where there is nothing to compare: the text then says why. */
  isMissing?: boolean;
  /** The figure as shown, so that differences add up for the reader. */
  shown?: { value: Big; places?: number; unit: string };
  note?: string;
}

export interface RowSpec {
  key: string;
  label: string;
  read(make: ComparedMake): CellValue;
  /** A choice of milk or process, marked where it is not the baseline's. */
  isInput?: boolean;
}

export interface SectionSpec {
  key: keyof typeof en.trials.sections;
  note?: string;
  rows: RowSpec[];
}

export const missing = (text: string = t('trials.notRecorded')): CellValue => ({
  text,
  isMissing: true,
});

export const words = (...texts: (string | undefined)[]): CellValue =>
  texts.some(Boolean) ? { text: texts.join(', ') } : missing();

export function figure(amount: Amount | null, unit: string, places?: number): CellValue {
  if (amount === null) return missing();
  const value = places === undefined ? new Big(amount) : rounded(amount, places);
  return { text: measure(value, unit, places), shown: { value, places, unit } };
}

export const agesText = ({ from, to }: Span): string =>
  from === to ? t('trials.day', { from }) : t('trials.days', { from, to });

export type RowKey = keyof typeof en.trials.rows;

export const row = (key: RowKey, read: RowSpec['read']): RowSpec => ({
  key,
  label: t(`trials.rows.${key}`),
  read,
});
