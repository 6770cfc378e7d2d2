import { withUnitsAttached } from './words';

test.each([
  ['1.10 kg/10 L', '1.10~kg/10~L'],
  ['−100 g (−10.0 %)', '−100~g (−10.0~%)'],
  ['38 °C for 45 min, 2.5 mL', '38~°C for 45~min, 2.5~mL'],
  ['12 days old', '12~days old'],
  ['2 Large goats, 3 makes', '2 Large goats, 3 makes'],
])('%s is drawn as %s', (text, drawn) => {
  expect(withUnitsAttached(text)).toBe(drawn.replaceAll('~', '\u00A0'));
});
