import { act, fireEvent } from 'expo-router/testing-library';

import { formatInstant } from '@/lib/days';

import {
  control,
  dump,
  field,
  launch,
  pickDay,
  press,
  returnToForeground,
  screen,
  sees,
  settle,
  type,
} from '../phone/app';
import { phone } from '../phone/standIns';
import { IDS, sample } from '../sample';
import { synthetic } from '../synthetic';

const withoutTasks = () => ({ ...sample(), careTasks: [], careEvents: [] });
const heading = (name) => screen.queryByRole('heading', { name });

async function startTask() {
  await press('New task');
  await press(/T1-1/, 'radio');
}

test('acceptance check 6: a repeating task logs its care and comes round again', async () => {
  await launch('/tasks', { data: withoutTasks() });
  await startTask();
  await type('Repeat every (days)', '2');
  await press('Save');
  expect(heading('Today')).toBeOnTheScreen();

  // The second tap comes after the next task has taken the first one's place.
  for (const timeStamp of [0, 200]) {
    fireEvent.press(control('Done'), { timeStamp, nativeEvent: { pageX: 300, pageY: 200 } });
    await settle();
  }
  expect(sees('Tomme · Cellar · 8 Jan')).toBe(true);
  expect((await dump()).careEvents).toMatchObject([{ type: 'turn', wheelId: IDS.wheel }]);
  expect(phone.haptics).toBe(1);
});

test('Show all opens the entries that a card has no room for', async () => {
  const data = synthetic({ readings: 6 });
  const oldest = formatInstant(data.climateReadings[0].at);
  await launch(`/caves/${data.caves[0].id}`, { data });
  expect(sees(oldest)).toBe(false);
  await press('Show all readings');
  await press(oldest);
  expect(field('Temperature')).toHaveDisplayValue(String(data.climateReadings[0].tempC));
});

test('Log care records care that had no task', async () => {
  await launch(`/wheels/${IDS.wheel}`, { data: withoutTasks() });
  await press('Log care');
  await press('Wash', 'radio');
  await type('Note', 'Cider');
  await press('Save');
  expect(sees('6 Jan 2027, 09:00 · Cider')).toBe(true);
  expect((await dump()).careEvents).toMatchObject([{ type: 'wash', wheelId: IDS.wheel }]);
});

test('today moves on at midnight', async () => {
  await launch('/tasks', { data: sample(), now: '2027-01-19T23:59:30.000Z' });
  expect(heading('Today')).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await settle();
  expect(heading('Today')).toBeOnTheScreen();
});

test('acceptance check 7: brine for 10,000 g of water at 20 % takes 2,500 g', async () => {
  await launch(`/makes/${IDS.tommes[1]}`, { data: sample() });
  await press('Salt calculator');
  expect(field('Cheese mass')).toHaveDisplayValue('2790');
  await press('Brine', 'radio');
  expect(field('Water')).toHaveDisplayValue('');
  await type('Water', '10,000');
  await type('Brine strength', '27');
  expect(sees('Must be from 1 to 26')).toBe(true);
  await type('Brine strength', '20');
  expect(screen.getByText('2,500 g')).toBeOnTheScreen();
  await press('Save');
  expect(sees('20 % with 10,000 g of water')).toBe(true);
});

test('acceptance check 8: temperature and humidity have separate charts', async () => {
  await launch(`/caves/${IDS.cave}`, { data: sample() });
  expect(screen.getByRole('img', { name: /^Temperature.*lowest 11.8 °C/ })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Humidity.*highest 90 %/ })).toBeOnTheScreen();
  await press('7 days', 'radio');
  expect(screen.getAllByText('Not enough readings')).toHaveLength(2);
});

test('acceptance check 12: with permission denied the task saves, under a banner', async () => {
  phone.answerToPrompt = false;
  await launch('/tasks', { data: withoutTasks() });
  await startTask();
  await press(/Reminder/, 'checkbox');
  expect(phone.notificationCalls).toEqual([]);
  await press('Save');
  expect(phone.notificationCalls.at(-1)).toBe('prompt');
  expect([sees('Turn · T1-1'), sees('Reminders are off')]).toEqual([true, true]);

  phone.permission = { granted: true, canAskAgain: true };
  await returnToForeground();
  expect(sees('Reminders are off')).toBe(false);
});

test('a tasting added on a make asks which wheel, is listed with its age, and can be moved', async () => {
  await launch(`/makes/${IDS.tommes[2]}`, { data: sample() });
  await press('Add tasting');
  await type('Flavour', 'Buttery');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('A value is needed.');
  await press(/T3-2/, 'radio');
  await press('Save');
  await press(/T3-2 · 6 Jan 2027 · 60 days old/);
  await press(/^Wheel: T3-2/);
  await press(/T3-1/, 'radio');
  await press('Save');
  expect(sees('T3-1 · 6 Jan 2027 · 60 days old')).toBe(true);
});

test('a blank observation is refused, and a reading dated in the future asks first', async () => {
  const data = sample();
  data.climateReadings[0].at = '2072-01-06T08:00:00.000Z';
  await launch(`/makes/${IDS.gouda}`, { data });
  await press('Add observation');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Write what you saw/);
  await press('Close');

  await press('Caves', 'tab');
  await press(/Cellar/);
  await press(/6 Jan 2072/);
  await pickDay('2073-01-06', 'Time');
  await press('Save');
  expect(sees('6 Jan 2073, 08:00, is in the future')).toBe(true);
});
