import { domainFor, roundTicks } from './scale';

test('a small wobble keeps its proportion, and an axis stays within its limits', () => {
  expect(roundTicks(domainFor([12, 12.3], { leastSpan: 4 }), 4)).toEqual([10, 11, 12, 13, 14, 15]);
  expect(roundTicks(domainFor([100, 100], { leastSpan: 10, limits: [0, 100] }), 4)).toEqual([
    90, 95, 100,
  ]);
});
