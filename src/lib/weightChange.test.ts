import { setRegion } from '@/i18n/region';
import { GERMAN } from '@test/regions';

import { changeFigure } from './figures';
import { changeOf, totalChange } from './weightChange';

test.each([
  [1000, 900, '−100 g (−10.0 %)'],
  [1000, 1025, '+25 g (+2.5 %)'],
  [1000, 1000, '0 g (0.0 %)'],
  [10_000, 9999, '−1 g (0.0 %)'],
  [2000, 1999, '−1 g (−0.1 %)'],
  [1000.3, 900.1, '−100.2 g (−10.0 %)'],
  [31_751, 30_000, '−1,751 g (−5.5 %)'],
])('%d g to %d g reads %s', (originalMassG, massG, text) => {
  expect(changeFigure(changeOf({ originalMassG, massG }))).toBe(text);
});

test('marks follow the region', () => {
  setRegion(GERMAN);
  expect(changeFigure(changeOf({ originalMassG: 31_751, massG: 30_000 }))).toBe(
    '−1.751 g (−5,5 %)'
  );
});

test('a total weighs each wheel by its mass', () => {
  const wheels = [
    { originalMassG: 1000, massG: 900 },
    { originalMassG: 3000, massG: 3000 },
  ];
  expect(changeFigure(totalChange(wheels))).toBe('−100 g (−2.5 %)');
});

test('with nothing weighed there is no figure', () => {
  expect(changeFigure(totalChange([]))).toBe('not weighed');
});
