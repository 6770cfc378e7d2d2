import { setRegion } from '@/i18n/region';

import { dayOf, daysAfter, daysBetween, formatDay, instantAt, wallTime } from './days';

test.each([
  ['America/Los_Angeles', '2027-01-07T07:30:00.000Z', '2027-01-06T23:30'],
  ['Pacific/Auckland', '2027-01-05T11:30:00.000Z', '2027-01-06T00:30'],
  ['Asia/Kathmandu', '2027-01-05T18:15:00.000Z', '2027-01-06T00:00'],
  ['Europe/Berlin', '2027-03-28T06:00:00.000Z', '2027-03-28T08:00'],
  ['America/New_York', '2027-03-14T07:30:00.000Z', '2027-03-14T03:30'],
])('in %s, %s is %s', (timeZone, instant, wall) => {
  setRegion({ timeZone });
  expect(wallTime(instant)).toBe(wall);
  expect(instantAt(wall)).toBe(instant);
  expect(dayOf(instant)).toBe(wall.slice(0, 10));
});

test('days are counted on the calendar', () => {
  expect(daysBetween('2026-09-05', '2026-12-04')).toBe(90);
  expect(daysAfter('2028-02-28', 2)).toBe('2028-03-01');
  expect(formatDay('2026-09-05')).toBe('5 Sep 2026');
});
