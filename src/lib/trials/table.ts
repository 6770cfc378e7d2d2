// A comparison as a table of text, with each cell set against the baseline's. What was not
// recorded is neither the same as anything nor different from it.
import flatMap from 'lodash/flatMap';
import map from 'lodash/map';
import partition from 'lodash/partition';
import reject from 'lodash/reject';
import uniq from 'lodash/uniq';

import { formatSigned } from '@/i18n/numbers';
import { cutApart } from '@/lib/excerpt';

import { withUnit } from '../figures';
import type { CellValue, RowSpec, SectionSpec } from './cells';
import type { Comparison } from './comparison';
import { sectionsOf } from './rows';

export interface Cell extends CellValue {
  /** From the baseline's figure, where both have one and they are not equal. */
  delta?: string;
  /** A choice of milk or process that is not the baseline's. */
  isMarked: boolean;
  /** The text, or if that is long the part of it that differs from the others. */
  brief: string;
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

const BRIEF_LENGTH = 48;

function deltaFrom(base: CellValue | undefined, { shown }: CellValue): string | undefined {
  if (!shown || !base?.shown || shown.value.eq(base.shown.value)) return undefined;
  return withUnit(formatSigned(shown.value.minus(base.shown.value), shown.places), shown.unit);
}

function fillRow({ key, label, read, isInput = false }: RowSpec, comparison: Comparison): TableRow {
  const values = comparison.makes.map(read);
  const base = values[comparison.baseline];
  const briefs = cutApart(map(values, 'text'), BRIEF_LENGTH);
  const cells = values.map((value, index) => ({
    ...value,
    brief: briefs[index] ?? '',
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

/** A gap beside a value is no agreement, nor are equal figures at other ages or dates. */
const isAgreed = ({ cells }: TableRow) =>
  cells.every(({ text, note }) => text === cells[0]?.text && note === cells[0].note);

export const withoutAgreement = (table: TableSection[]): TableSection[] =>
  table.map((section) => ({ ...section, rows: reject(section.rows, isAgreed) }));

/** Milk and process: first the values that differ, then those that only some makes recorded. */
export const differingInputs = (table: TableSection[]): TableRow[] =>
  partition(
    flatMap(withoutAgreement(table), 'rows').filter((row) => row.isInput),
    'differs'
  ).flat();
