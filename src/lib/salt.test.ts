import { saltGrams } from './figures';
import { check } from './problems';
import { saltFor, saltInput } from './salt';

test.each([
  ['brine', 10_000, 20, '2,500 g'],
  ['brine', 10_000, 18, '2,195.1 g'],
  ['dry', 1250, 2.5, '31.3 g'],
])('%s: %d g at %d %% needs %s', (mode, baseMassG, pct, salt) => {
  expect(saltGrams(saltFor({ mode, baseMassG, pct }))).toBe(salt);
});

// DeeJay's Smoke Pit, brining solutions table, converted from pounds per gallon.
test.each([
  [1.056, 10.7],
  [3.959, 41.2],
  [6.599, 70.6],
  [9.238, 101.8],
  [11.086, 124.6],
  [13.198, 152],
])('a %d %% brine is within 0.2 g of the published %d g per kg', (pct, published) => {
  const salt = saltFor({ mode: 'brine', baseMassG: 1000, pct });
  expect(salt.minus(published).abs().toNumber()).toBeLessThanOrEqual(0.2);
});

test.each([
  ['dry', 5.1, 'Must be from 0.5 to 5.'],
  ['brine', 0.9, 'Must be from 1 to 26.'],
])('%s at %d %% says what the range is', (mode, pct, problem) => {
  expect(check(saltInput, { mode, baseMassG: 1000, pct }).problems).toEqual({ pct: problem });
});
