// The Make day section: the named steps that any make logged, and other steps that two of them share.
import find from 'lodash/find';
import uniqBy from 'lodash/uniqBy';

import { t } from '@/i18n';
import { formatClock } from '@/lib/days';
import { fold } from '@/lib/fold';
import { groupedBy } from '@/lib/grouped';
import { type DayEntry, STEP_KEYS, stepName, stepsIn } from '@/lib/makeDay/steps';
import { minutesFromRennet } from '@/lib/makeDay/times';
import { measured } from '@/lib/makeDay/wording';

import { type CellValue, figure, missing, type SectionSpec, words } from './cells';
import type { ComparedMake } from './comparison';

function stepCell(timeline: DayEntry[], folded: string): CellValue {
  const step = find(timeline, { folded });
  if (!step) return missing();
  const minutes = minutesFromRennet(timeline, step);
  return {
    ...(minutes === null ? words(formatClock(step.at)) : figure(minutes, 'min')),
    note: measured(step) || undefined,
  };
}

export function stepSection(makes: ComparedMake[]): SectionSpec {
  const steps = makes.flatMap(({ timeline }) => uniqBy(stepsIn(timeline), 'folded'));
  const loggers = groupedBy(steps, 'folded');
  const names = STEP_KEYS.map(stepName).filter((name) => loggers(fold(name)).length > 0);
  // A shared step goes after the one that it followed in the first make that has it.
  for (const { timeline } of makes) {
    let place = 0;
    for (const { name, folded } of timeline) {
      const index = names.findIndex((each) => fold(each) === folded);
      if (index >= 0) place = index + 1;
      else if (name && loggers(folded).length > 1) names.splice(place++, 0, name);
    }
  }
  return {
    key: 'steps',
    note: names.length > 0 ? t('trials.stepsNote') : undefined,
    rows: names.map((name) => ({
      key: `step ${fold(name)}`,
      label: name,
      read: ({ timeline }) => stepCell(timeline, fold(name)),
    })),
  };
}
