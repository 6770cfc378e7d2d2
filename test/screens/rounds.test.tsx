import { screen } from 'expo-router/testing-library';
import map from 'lodash/map';

import { dump, launch, press, relaunch, sees, type } from '../phone/app';
import { IDS, sample } from '../sample';
import { shelf } from '../shelf';

const labels = () =>
  screen.getAllByRole('checkbox', { name: /^W\d/ }).map(({ props }) => props.accessibilityLabel);

test('a round from Wheels takes its search, in label order, and leaves out what is unticked', async () => {
  const data = shelf(10);
  await launch('/wheels', { data });
  await type('Search', 'w1');
  expect(sees('2 wheels · 2.00 kg')).toBe(true);
  await press('Start a round');
  expect(labels()).toEqual(['W1', 'W10']);
  await press('W1', 'checkbox');
  await press('Log care');
  await press('Save');
  expect((await dump()).careEvents).toMatchObject([{ wheelId: data.wheels[9].id }]);
});

test('a weighing round outlives an error and the app, and asks about its wheels together', async () => {
  await launch('/edit/round', { data: shelf(4) });
  await press('Weigh');
  await type('Mass of W1', '95');
  await type('Mass of W3', '9,5,0');
  expect(sees('−90.5 %')).toBe(true);
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Must be a number.');

  await relaunch('/edit/round?search=W3');
  await press('Weigh');
  await type('Mass of W3', '9500');
  await press('Save');
  expect(screen.getByText(/W1 was read as 95.*W3 was read as 9,500/)).toBeOnTheScreen();
  await press('Save anyway');
  expect(map((await dump()).weightRecords, 'massG')).toEqual([95, 9500]);
});

test('turning a cave leaves its wheels’ folded row in place, ticked', async () => {
  const data = shelf(4, { dueOn: '2027-01-06' });
  Object.assign(data.careTasks[0], { targetType: 'cave', targetId: data.caves[0].id });
  await launch('/tasks', { data });
  await press('Done');
  expect(screen.getAllByText('Done · next on 8 Jan')).toHaveLength(2);
});

test('a cave says when its latest reading is off target', async () => {
  const data = sample();
  Object.assign(data.climateReadings[3], { tempC: 14.1, humidityPct: 70 });
  await launch(`/caves/${IDS.cave}`, { data });
  expect([sees('2.1 °C above its target'), sees('Humidity is below')]).toEqual([true, true]);
});
