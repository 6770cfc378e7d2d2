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
    ['۹۳۵', 935],
    ['٧٫٦', 7.6],
    ['१२.५', 12.5],
    ['１２．５', 12.5],
    ['1’250', 1250],
  ])('"%s" is %p', (typed, value) => {
    expect(readNumber(typed)).toEqual({ value });
  });

  test.each(['1.2.3', '1e3', '-', '.', '0x10', 'Infinity', '1,20,0', '9'.repeat(400)])(
    '"%s" is refused',
    (typed) => {
      expect(readNumber(typed, 'g').problem).toBe('Must be a number.');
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
          expect(readNumber(formatNumber(value), 'g')).toEqual({ value });
        }
      )
    );
  });
});

test.each([
  ['935 g', 'g', 935],
  ['1,200g', 'g', 1200],
  ['1.2 kg', 'g', 1200],
  ['1,1 Kilos', 'g', 1100],
  ['20 litres', 'L', 20],
  ['5ml', 'mL', 5],
  ['-2°C', '°C', -2],
  ['85 %', '%', 85],
  ['45 min.', 'min', 45],
  ['7 days', 'days', 7],
])('"%s" in a field of %s is %p', (typed, unit, value) => {
  expect(readNumber(typed, unit)).toEqual({ value });
});

test.each([
  ['2 lb', 'g', 'lb'],
  ['2 kg', 'L', 'kg'],
  ['88 °F', '°C', '°F'],
  ['12abc', '', 'abc'],
])('"%s" in a field of "%s" names its unit', (typed, unit, named) => {
  expect(readNumber(typed, unit).problem).toContain(`“${named}”`);
});

test('in Austria, which groups with a space, a point can still mean thousands', () => {
  setRegion({ decimalMark: ',', groupMark: '\u00A0' });
  expect(readNumber('1.250', 'g')).toEqual({ value: 1250 });
  expect(readNumber('1.250 kg', 'g').problem).toContain('two ways');
});

test.each([
  [ENGLISH, '1,200', '1.200', 'Type 1200 or 1.2.'],
  [GERMAN, '1.200', '1,200', 'Type 1200 or 1,2.'],
])('the thousands mark before three digits (%#)', (region, grouped, decimal, advice) => {
  setRegion(region);
  expect(readNumber(grouped, 'g')).toEqual({ value: 1200 });
  expect(readNumber(grouped).problem).toContain(advice);
  expect(readNumber(decimal)).toEqual({ value: 1.2 });
});
