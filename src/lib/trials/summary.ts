// The comparison as plain text, to be read in a message.
import compact from 'lodash/compact';
import map from 'lodash/map';

import { t } from '@/i18n';
import { makeName } from '@/lib/recordNames';

import { formatDay } from '../days';
import type { Comparison } from './comparison';
import { letterOf } from './names';
import { type Cell, differingInputs, tableOf } from './table';

const oneLine = ({ text, note }: Cell): string =>
  (note ? `${text} (${note})` : text).replace(/\s+/g, ' ');

export function comparisonSummary(comparison: Comparison, today: string): string {
  const table = tableOf(comparison);
  const outcomes = table.flatMap((section) => section.rows).filter((row) => !row.isInput);

  const makes = comparison.makes.map(({ make }, column) => [
    `${letterOf(column)}. ${makeName(make)}`,
    ...outcomes.flatMap(({ label, cells }) => {
      const cell = cells[column];
      return cell && cell.text !== t('trials.notRecorded') ? `   ${label}: ${oneLine(cell)}` : [];
    }),
  ]);
  const differences = differingInputs(table).map(
    ({ label, cells }) =>
      `- ${label}: ${cells.map((cell, column) => `(${letterOf(column)}) ${oneLine(cell)}`).join(', ')}`
  );

  const paragraphs = [
    [t('trials.summaryTitle', { count: makes.length, day: formatDay(today) })],
    ...makes,
    differences.length > 0
      ? [t('trials.whatDiffers'), ...differences]
      : [t('trials.nothingDiffers')],
    [...compact(map(table, 'note')), t('trials.disclaimer')],
  ];
  return `${paragraphs.map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
