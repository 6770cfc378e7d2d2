import * as fc from 'fast-check';

import { formatNumber, plainNumber } from '@/i18n/numbers';
import { setRegion } from '@/i18n/region';
import { ENGLISH, FRENCH, GERMAN } from '@test/regions';

import { readNumber } from './typedNumber';

describe.each([
  ['English', ENGLISH],
  ['German', GERMAN],
  ['French', FRENCH],
])('in %s', (_, region) => {
  beforeEach(() => setRegion(region));

  test.each([
    ['7,6', 7.6],
    ['7.6', 7.6],
    [' 1 200 ', 1200],
    ['1\u00A0200,5', 1200.5],
    [',5', 0.5],
    ['5.', 5],
    ['0.125', 0.125],
    ['0,125', 0.125],
    ['−2', -2],
    ['', null],
  ])('"%s" is %p', (typed, value) => {
    expect(readNumber(typed)).toEqual({ value });
  });

  test.each(['12abc', '1.2.3', '1e3', '-', '.', '0x10', 'Infinity', '1,20,0', '9'.repeat(400)])(
    '"%s" is refused',
    (typed) => {
      expect(readNumber(typed, { grams: true }).problem).toBe('Must be a number.');
    }
  );

  test('whatever a field is filled in with, or a mass is printed as, reads back the same', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 2e8 }),
        fc.integer({ min: 0, max: 4 }),
        (digits, places) => {
          const value = Number(`${digits}e-${places}`);
          expect(readNumber(plainNumber(value))).toEqual({ value });
          expect(readNumber(formatNumber(value), { grams: true })).toEqual({ value });
        }
      )
    );
  });
});

test.each([
  [ENGLISH, '1,200', '1.200', 'Type 1200 or 1.2.'],
  [GERMAN, '1.200', '1,200', 'Type 1200 or 1,2.'],
])('the thousands mark before three digits (%#)', (region, grouped, decimal, advice) => {
  setRegion(region);
  expect(readNumber(grouped, { grams: true })).toEqual({ value: 1200 });
  expect(readNumber(grouped).problem).toContain(advice);
  expect(readNumber(decimal)).toEqual({ value: 1.2 });
});
