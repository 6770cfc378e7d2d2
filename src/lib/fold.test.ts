import { fold } from './fold';

test.each([
  ['CHÈVRE', 'chevre'],
  ['Che\u0300vre', 'chevre'],
  ['Bergkäse ', 'bergkase'],
  ['Nøkkelost', 'nokkelost'],
  ['熟成', '熟成'],
])('%s folds to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});
