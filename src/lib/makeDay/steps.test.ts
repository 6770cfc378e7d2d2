import find from 'lodash/find';
import map from 'lodash/map';
import { parse } from 'papaparse';

import { setRegion } from '@/i18n/region';
import { formatClock } from '@/lib/days';
import { comparisonCsv } from '@/lib/trials/csv';
import { comparisonSummary } from '@/lib/trials/summary';
import { tableOf } from '@/lib/trials/table';

import { compareSample } from '../../../test/comparisons';
import { sampleWithSteps, stepsOf } from '../../../test/makeDays';
import { IDS, sample } from '../../../test/sample';
import { findStep, stepsToLog, timelineOf } from './steps';
import { flocculationOf, isLive, questionStepTime } from './times';

const [make] = sample().makes;
const timeline = (...steps) => timelineOf(make, stepsOf(make, steps));

test('a step is a short first line with no full stop, from the day before to 3 days after', () => {
  const entries = timeline(
    ['2026-09-03T23:59', 'Too soon'],
    ['2026-09-04T00:00', 'Milk in\r\nCold.'],
    ['09:00', 'It set.'],
    ['09:30', 'x'.repeat(31)],
    ['2026-09-08T23:59', 'Salted'],
    ['2026-09-09T00:00', 'Too late']
  );
  expect(map(entries, 'name')).toEqual(['Milk in', null, null, 'Salted']);
});

test('last time’s steps come first, and the next one follows the latest', () => {
  const lastTime = timeline(['08:00', 'Warmed'], ['09:00', 'rennet added'], ['10:00', 'Washed']);
  const { names, next } = stepsToLog(timeline(['09:00', 'Rennet added']), lastTime);
  expect([names.slice(0, 4), next]).toEqual([
    ['Warmed', 'Washed', 'Culture added', 'Flocculation'],
    'Washed',
  ]);
});

test.each([
  ['UTC', '09:00', '09:14', ['09:28', '09:35', '09:42', '09:49', '09:56', '10:10', '10:24']],
  // The clocks go forward at midnight.
  [
    'America/Santiago',
    '2026-09-06T03:30',
    '2026-09-06T03:40',
    ['23:50', '23:55', '01:00', '01:05', '01:10', '01:20', '01:30'],
  ],
])(
  'multiples of the flocculation time count from the rennet, in %s',
  (timeZone, rennet, flocculation, times) => {
    setRegion({ timeZone });
    const { multiples } = flocculationOf(
      timeline([rennet, 'Rennet added'], [flocculation, 'Flocculation'])
    );
    expect(multiples.map(({ at }) => formatClock(at))).toEqual(times);
  }
);

test('a day is live on its date, or within 24 hours of a step that was logged live', () => {
  const live = timeline(['20:00', 'Moulded']);
  const typedIn = [{ ...live[0], createdAt: '2026-09-06T07:00:00.000Z' }];
  expect(isLive(make, [], '2026-09-05T23:00:00.000Z')).toBe(true);
  expect(isLive(make, live, '2026-09-06T08:00:00.000Z')).toBe(true);
  expect(isLive(make, live, '2026-09-06T20:01:00.000Z')).toBe(false);
  expect(isLive(make, typedIn, '2026-09-06T08:00:00.000Z')).toBe(false);
});

test.each([
  ['00:30', 'before the rennet'],
  ['2026-09-06T22:00', 'in the future'],
])('a cut at %s is asked about', (time, words) => {
  const steps = timeline(['23:50', 'Rennet added'], [time, 'Cut']);
  expect(questionStepTime(findStep(steps, 'cut'), make, steps, '2026-09-06T10:00:00.000Z')).toEqual(
    [{ message: expect.stringContaining(words) }]
  );
});

test('a comparison has the named steps and the shared ones, in its table, summary and CSV', async () => {
  const trial = await compareSample(IDS.tommes, {}, sampleWithSteps());
  const { rows } = find(tableOf(trial), { key: 'steps' });
  expect(map(rows, 'label')).toEqual([
    'Culture added',
    'Rennet added',
    'Flocculation',
    'Cut',
    'Délactosage',
    'Milled',
  ]);
  expect(rows[3].cells[1].delta).toBe('+13 min');
  expect(comparisonSummary(trial, '2027-01-06').match(/Cut: .*/g)).toEqual([
    'Cut: 42 min (pH 6.5)',
    'Cut: 55 min (pH 6.52)',
    'Cut: 09:50',
  ]);
  expect(parse(comparisonCsv(trial), { header: true }).data).toMatchObject([
    { step_culture_added_minutes: '-45' },
    { step_milled_ph: '6.2' },
    { step_cut_minutes: '' },
  ]);
});
