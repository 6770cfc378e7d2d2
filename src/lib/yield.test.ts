import { kilograms, yieldFigure } from './figures';
import { yieldOf } from './yield';

const yieldFrom = (litres, masses) =>
  yieldOf(
    litres.map((litresUsed) => ({ litresUsed })),
    masses.map((originalMassG) => ({ originalMassG }))
  );

test('1,000 g and 1,200 g from 20 L are 2.20 kg and 1.10 kg/10 L', () => {
  const result = yieldFrom([20], [1000, 1200]);
  expect(kilograms(result.massKg)).toBe('2.20 kg');
  expect(yieldFigure(result)).toBe('1.10');
});

test('2,010 g from 20 L is 1.01, where floats would give 1.00', () => {
  expect(yieldFigure(yieldFrom([20], [2010]))).toBe('1.01');
});

test('litres from several lots add exactly', () => {
  expect(yieldFrom([1.1, 2.2], [330]).litres.toString()).toBe('3.3');
});

test.each([
  [[20], [], 'no wheels'],
  [[], [1000], 'no milk recorded'],
  [[], [], 'no milk recorded'],
])('%j L and %j g give the reason "%s"', (litres, masses, reason) => {
  expect(yieldFigure(yieldFrom(litres, masses))).toBe(reason);
});

// The makers' own milk and mass, converted to metric.
test.each([
  ['Gouda, madgnomes.blogspot.com', 7.6, 1400, '1.84'],
  ['Caerphilly, madgnomes.blogspot.com', 7.6, 1750, '2.30'],
  ['Gouda, cheeseforum.org', 17.034, 2608, '1.53'],
  ['Colby, rickandlynne.com', 15.142, 2585, '1.71'],
])('published make: %s', (_, litres, massG, figure) => {
  expect(yieldFigure(yieldFrom([litres], [massG]))).toBe(figure);
});
