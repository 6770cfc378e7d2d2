// Screens redraw as little as they can. None may be left showing what is no longer so.
import { act } from 'expo-router/testing-library';

import * as figures from '@/lib/figures';

import {
  control,
  launch,
  press,
  resize,
  returnToForeground,
  screen,
  sees,
  settle,
  type,
} from '../phone/app';
import { phone } from '../phone/standIns';
import { IDS, sample } from '../sample';
import { synthetic } from '../synthetic';

async function addWheel() {
  await press('Add wheel');
  await type('Original mass', '1000');
  await press('Save');
}

test.each([
  ['going back', () => press('Back')],
  ['widening the window', async () => (resize({ width: 1180 }), settle())],
])('a list hidden during a save shows it after %s', async (_, reveal) => {
  await launch('/makes', { data: sample() });
  await press(/5 Sep 2026/);
  await addWheel();
  await reveal();
  const [row] = screen.getAllByRole('button', { name: /5 Sep 2026/ });
  expect(row).toHaveTextContent(/1\.60/);
});

test('a tab that was behind during a save shows it on return', async () => {
  await launch('/wheels', { data: sample() });
  await press('Makes', 'tab');
  await press(/5 Sep 2026/);
  await addWheel();
  await press('Wheels', 'tab');
  expect(sees('T1-3')).toBe(true);
});

test('a list that loads another page from behind still shows what it missed', async () => {
  const data = synthetic({ makes: 40, wheels: 1 });
  Object.assign(data.wheels[0], { makeId: data.makes.at(-1).id, status: 'aging' });
  await launch('/makes', { data });
  const list = screen.UNSAFE_getByProps({ onEndReachedThreshold: 1 });
  await press('Wheels', 'tab');
  await press(data.wheels[0].label);
  await press('Make');
  await press('Edit');
  await type('Recipe name', 'Renamed');
  await press('Save');

  await act(() => list.props.onEndReached());
  await press('Makes', 'tab');
  expect(sees('Renamed')).toBe(true);
});

test('the next editor offers the milk that the last one left', async () => {
  const data = synthetic({ lots: 1 });
  data.milkLots[0].date = '2027-01-05';
  await launch('/makes', { data });
  for (const left of [40, 30]) {
    await press('New make');
    expect(sees(`${left} L left`)).toBe(true);
    await type('Recipe name', 'Brie');
    await type('Litres used', '10');
    await press('Save');
    await press('Back');
  }
});

test('a new region reformats the rows that are showing', async () => {
  await launch('/makes', { data: sample() });
  phone.locale = { decimalSeparator: ',', digitGroupingSeparator: '.' };
  await returnToForeground();
  expect([sees('1,24'), sees('1.24')]).toEqual([true, false]);
});

test.each([
  ['list', '/makes'],
  ['detail', `/wheels/make/${IDS.tomme}`],
])('a %s that fails to draw says so, and leaves the way to a backup open', async (_, url) => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(figures, 'yieldFigure').mockImplementation(() => {
    throw new Error('injected');
  });
  await launch(url, { data: sample() });
  expect([sees('could not be shown'), sees('injected')]).toEqual([true, true]);
  expect(control('More', 'tab')).toBeEnabled();

  fault.mockRestore();
  await press('Try again');
  expect(sees('1.10')).toBe(true);
});
