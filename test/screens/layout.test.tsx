import { StyleSheet } from 'react-native';

import { control, field, launch, press, resize, screen, sees, settle, type } from '../phone/app';
import { IDS, sample } from '../sample';

test('crossing the breakpoint keeps the open record and a half-filled editor', async () => {
  await launch(`/makes/${IDS.tomme}`, { data: sample() });
  expect(sees('Gouda')).toBe(false);
  await press('Add wheel');
  await type('Original mass', '98');

  resize({ width: 1180, height: 820 });
  await settle();
  expect(field('Original mass')).toHaveDisplayValue('98');
  await press('Save');
  expect([sees('Gouda'), sees('T1-3 · 98 g')]).toEqual([true, true]);
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/5 Sep 2026/);
});

test.each([
  [599, 960, false],
  [600, 960, true],
  [712, 1138, true],
])('at %i×%i, the list is beside the detail: %s', async (width, height, isBeside) => {
  await launch(`/makes/${IDS.tomme}`, { data: sample(), window: { width, height } });
  expect(sees('Gouda')).toBe(isBeside);
});

test('a status line counts what is listed', async () => {
  await launch('/wheels', { data: sample() });
  expect(screen.getByText('6 wheels · 6.72 kg')).toBeVisible();
  await press('All', 'radio');
  expect(screen.getByText('8 wheels · 6.72 kg active')).toBeVisible();
  await type('Search', 'T1-1');
  expect(screen.getByText('1 wheel · 0.90 kg active')).toBeVisible();

  await press('Makes', 'tab');
  expect(screen.getByText('5 makes')).toBeVisible();
  await type('Search', 'tomme');
  expect(screen.getByText('3 makes')).toBeVisible();
});

test('at font scale 2, a comparison still shows the edge of its second make', async () => {
  await launch(`/more/trials?makes=${IDS.tommes}`, { data: sample(), window: { fontScale: 2 } });
  const widthOf = (element) => StyleSheet.flatten(element.props.style).width;
  const column = widthOf(screen.getAllByRole('link')[0]);
  expect(column).toBeLessThan(390 - 60);
});

test.each([
  ['/makes', '1.24', 'New make'],
  [`/makes/${IDS.tomme}`, '1.10 kg/10 L', 'Add wheel'],
  ['/wheels', '−10.0 %', 'New wheel'],
  [`/wheels/${IDS.wheel}`, '−100 g (−10.0 %)', 'Add weighing'],
  [`/caves/${IDS.cave}`, '12.4 °C', 'Add reading'],
  ['/tasks', 'Brush · T1-1', 'New task'],
  [`/more/trials?makes=${IDS.tommes}`, '1.16', 'Export report'],
  ['/more/backup', 'Previous workspace', 'Export backup'],
  ['/edit/make', 'Litres used', 'Save'],
])('at font scale 2, %s shows %s with no line limit, and %s', async (url, text, action) => {
  await launch(url, { data: sample(), window: { width: 320, height: 568, fontScale: 2 } });
  const [shown] = screen.getAllByText(text);
  expect(shown.props).not.toHaveProperty('numberOfLines', expect.any(Number));
  expect(shown.props.allowFontScaling).not.toBe(false);
  expect(control(action)).toBeEnabled();
});
