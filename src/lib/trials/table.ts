// A comparison as a table of text, with each cell set against the baseline's. What was not
// recorded is neither the same as anything nor different from it.
import uniq from 'lodash/uniq';

import { formatSigned } from '@/i18n/numbers';

import { formatDay } from '../days';
import { withUnit } from '../figures';
import type { Comparison } from './comparison';
import { type CellValue, type RowSpec, sectionsOf, type SectionSpec } from './rows';

export interface Cell extends CellValue {
  /** From the baseline's figure, where both have one and they are not equal. */
  delta?: string;
  /** A choice of milk or process that is not the baseline's. */
  isMarked: boolean;
}

export interface TableRow {
  key: string;
  label: string;
  cells: Cell[];
  isInput: boolean;
  /** At least two recorded values are not the same. */
  differs: boolean;
}

export type TableSection = Omit<SectionSpec, 'rows'> & { rows: TableRow[] };

function deltaFrom(base: CellValue | undefined, { shown }: CellValue): string | undefined {
  if (!shown || !base?.shown || shown.value.eq(base.shown.value)) return undefined;
  return withUnit(formatSigned(shown.value.minus(base.shown.value), shown.places), shown.unit);
}

function fillRow({ key, label, read, isInput = false }: RowSpec, comparison: Comparison): TableRow {
  const values = comparison.makes.map(read);
  const base = values[comparison.baseline];
  const cells = values.map((value) => ({
    ...value,
    delta: deltaFrom(base, value),
    isMarked: isInput && !value.isMissing && !base?.isMissing && value.text !== base?.text,
  }));
  const recorded = values.filter((value) => !value.isMissing);
  return { key, label, cells, isInput, differs: uniq(recorded.map(({ text }) => text)).length > 1 };
}

export const tableOf = (comparison: Comparison): TableSection[] =>
  sectionsOf(comparison).map((section) => ({
    ...section,
    rows: section.rows.map((row) => fillRow(row, comparison)),
  }));

/** Drops the rows in which every make says the same. A gap beside a value is no agreement. */
export const withoutAgreement = (table: TableSection[]): TableSection[] =>
  table.map((section) => ({
    ...section,
    rows: section.rows.filter(({ cells }) => cells.some(({ text }) => text !== cells[0]?.text)),
  }));

export const differingInputs = (table: TableSection[]): TableRow[] =>
  table.flatMap((section) => section.rows).filter((row) => row.isInput && row.differs);

export const makeName = (make: { recipeName: string; date: string }): string =>
  `${make.recipeName}, ${formatDay(make.date)}`;
