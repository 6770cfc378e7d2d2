import { bestCoveredAge, weighingNear } from './sameAge';

const wheel = (...ages) => ages.map((age, index) => ({ age, massG: index }));

test.each([
  [[27, 33], 30, 33],
  [[28, 33], 30, 28],
  [[26, 34], 30, undefined],
  [[90], 100, 90],
  [[89, 111], 100, undefined],
  [[], 30, undefined],
])('of %j, the weighing near day %d is day %p', (ages, day, found) => {
  expect(weighingNear(wheel(...ages), day)?.age).toBe(found);
});

test('of two weighings on one day, the later is used', () => {
  expect(weighingNear(wheel(31, 31), 30).massG).toBe(1);
  expect(weighingNear(wheel(29, 29), 30).massG).toBe(1);
});

test.each([
  ['covers the most makes', [[wheel(10, 60)], [wheel(61)], [wheel(30, 59)]], 60],
  ['may lie between weighings', [[wheel(10)], [wheel(16)]], 13],
  ['is then the closest', [[wheel(14, 29)], [wheel(14, 31)]], 14],
  ['is then the greater', [[wheel(14, 30)], [wheel(14, 30)]], 30],
  ['gains nothing by leaving a wheel out', [[wheel(30), wheel(33)], [wheel(30)]], 30],
  ['does not exist without weighings', [[wheel()], []], null],
])('the default age %s', (_, makes, day) => {
  expect(bestCoveredAge(makes)).toBe(day);
});
