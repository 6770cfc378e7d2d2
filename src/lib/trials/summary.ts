// The comparison as plain text, to be read in a message.
import { t } from '@/i18n';

import { formatDay } from '../days';
import type { Comparison } from './comparison';
import { type Cell, differingInputs, makeName, tableOf } from './table';

const oneLine = ({ text, note }: Cell): string =>
  (note ? `${text} (${note})` : text).replace(/\s+/g, ' ');

export function comparisonSummary(comparison: Comparison, today: string): string {
  const table = tableOf(comparison);
  const outcomes = table.flatMap((section) => section.rows).filter((row) => !row.isInput);

  const makes = comparison.makes.map(({ make }, column) => [
    `${column + 1}. ${makeName(make)}`,
    ...outcomes.flatMap(({ label, cells }) => {
      const cell = cells[column];
      return cell && cell.text !== t('trials.notRecorded') ? `   ${label}: ${oneLine(cell)}` : [];
    }),
  ]);
  const differences = differingInputs(table).map(
    ({ label, cells }) =>
      `- ${label}: ${cells.map((cell, column) => `(${column + 1}) ${oneLine(cell)}`).join(', ')}`
  );

  const paragraphs = [
    [t('trials.summaryTitle', { count: makes.length, day: formatDay(today) })],
    ...makes,
    differences.length > 0
      ? [t('trials.whatDiffers'), ...differences]
      : [t('trials.nothingDiffers')],
    [t('trials.careNote'), t('trials.disclaimer')],
  ];
  return `${paragraphs.map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
