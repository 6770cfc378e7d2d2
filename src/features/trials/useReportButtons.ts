// The report is two files, and a share sheet takes one: so there is a button for each.
import { useTranslation } from 'react-i18next';

import { files } from '@/device/files';
import { now } from '@/device/system';
import { useRunOnce } from '@/frames/useRunOnce';
import { fileTime } from '@/lib/backup/write';
import { dayOf } from '@/lib/days';
import type { Comparison } from '@/lib/trials/comparison';
import { comparisonCsv } from '@/lib/trials/csv';
import { comparisonSummary } from '@/lib/trials/summary';
import type { ButtonProps } from '@/ui/Button';

function writeReport(comparison: Comparison) {
  const time = now();
  const name = `make-trials-${fileTime(time)}`;
  return {
    csv: files.write(`${name}.csv`, 'csv', comparisonCsv(comparison)),
    summary: files.write(`${name}.txt`, 'txt', comparisonSummary(comparison, dayOf(time))),
  };
}

export function useReportButtons(comparison: Comparison): ButtonProps[] {
  const { t } = useTranslation();
  const runOnce = useRunOnce();
  const share = (file: 'csv' | 'summary') =>
    runOnce(() => files.share(writeReport(comparison)[file]));
  return [
    { label: t('trials.shareSummary'), onPress: () => share('summary') },
    { label: t('trials.export'), look: 'main', onPress: () => share('csv') },
  ];
}
