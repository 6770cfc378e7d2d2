// The charts of a comparison: weight by age, and the makes' pH curves aligned on the rennet.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { PhChart } from '@/features/makeDay/PhChart';
import { findStep } from '@/lib/makeDay/steps';
import { phCurve } from '@/lib/makeDay/times';
import type { Comparison } from '@/lib/trials/comparison';
import { letterOf } from '@/lib/trials/names';

import { ChangeChart } from './ChangeChart';

export const TrialCharts = memo(function TrialCharts({ makes }: Pick<Comparison, 'makes'>) {
  const { t } = useTranslation();
  const curves = makes.flatMap(({ timeline }, index) => {
    const rennet = findStep(timeline, 'rennet_added');
    const line = rennet ? phCurve(timeline, rennet) : [];
    return line.length > 0 ? { index, letter: letterOf(index), lines: [line] } : [];
  });
  return (
    <>
      <ChangeChart makes={makes} />
      <PhChart from={t('makeDay.rennet')} series={curves} />
    </>
  );
});
