import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { daysAfter } from '@/lib/days';

import {
  confirmReplace,
  dump,
  importBackup,
  launch,
  press,
  returnToForeground,
  screen,
  sees,
  settle,
} from '../phone/app';
import { phone } from '../phone/standIns';
import { sample } from '../sample';
import { backupText } from '../synthetic';

function withTasksOn(...days) {
  const data = sample();
  const task = { ...data.careTasks[1], repeatDays: null };
  return {
    ...data,
    careEvents: [],
    careTasks: days.map((dueOn, index) => ({ ...task, id: `task-${index}`, dueOn })),
  };
}

const pending = () => [...phone.pending.values()];

beforeEach(() => {
  phone.permission = { granted: true, canAskAgain: true };
});

test('300 tasks leave 60 reminders, one for each date, naming its tasks', async () => {
  const days = Array.from({ length: 300 }, (_, index) => daysAfter('2027-01-07', index % 150));
  await launch('/', { data: withTasksOn(...days) });
  expect(pending()).toHaveLength(60);
  expect(pending()[0].content).toEqual({
    title: '2 cheese tasks are due today',
    body: 'Brush · T1-1, Brush · T1-1',
  });
});

test.each([
  ['07:00', 1],
  ['09:00', 0],
])('at %s a task due today has %d reminder', async (time, count) => {
  await launch('/', {
    data: withTasksOn('2027-01-05', '2027-01-06'),
    now: `2027-01-06T${time}:00.000Z`,
  });
  expect(pending()).toHaveLength(count);
});

test('reminders stay at 08:00 across a daylight-saving change', async () => {
  phone.timeZone = 'Europe/Berlin';
  await launch('/', { data: withTasksOn('2027-03-27', '2027-03-28') });
  expect(pending().map(({ trigger }) => trigger)).toMatchObject(
    Platform.OS === 'ios'
      ? [27, 28].map((day) => ({ type: 'calendar', year: 2027, month: 3, day, hour: 8, minute: 0 }))
      : ['2027-03-27T07:00Z', '2027-03-28T06:00Z'].map((time) => ({
          type: 'date',
          date: new Date(time),
        }))
  );
});

test.each([[['Done']], [['Skip']], [[/ · T1-1/, 'Delete', 'Delete']]])(
  '%j leaves no reminder behind',
  async (taps) => {
    await launch('/tasks', { data: withTasksOn('2027-01-10') });
    expect(pending()).toHaveLength(1);
    for (const name of taps) await press(name);
    expect(pending()).toEqual([]);
  }
);

test('a restore cancels every reminder and rebuilds them', async () => {
  await launch('/more/backup', { data: withTasksOn('2027-01-10', '2027-01-11') });
  phone.notificationCalls.length = 0;
  await importBackup(backupText(withTasksOn('2027-01-11')));
  await confirmReplace();
  expect(phone.notificationCalls.filter((call) => call !== 'channel')).toEqual([
    'cancel',
    'cancel',
    'schedule',
  ]);
  expect([...phone.pending.keys()]).toEqual(['care-2027-01-11T08:00:00.000Z']);
});

test('a launch after a force stop sets the alarms again, and only once', async () => {
  await launch('/', { data: withTasksOn('2027-01-10') });
  screen.unmount();
  phone.alarms.clear();
  await launch();
  expect([...phone.alarms]).toEqual(['care-2027-01-10T08:00:00.000Z']);
  phone.notificationCalls.length = 0;
  await returnToForeground();
  expect(phone.notificationCalls).toEqual([]);
});

test('a reminder that is running late is left alone until its task is done', async () => {
  await launch('/', { data: withTasksOn('2027-01-07') });
  screen.unmount();
  phone.notificationCalls.length = 0;
  await launch('/tasks', { now: '2027-01-07T08:02:00.000Z' });
  expect([pending().length, phone.notificationCalls]).toEqual([1, []]);
  await press('Done');
  expect(pending()).toEqual([]);
});

describe('a repeating task that is left open', () => {
  function withRepeatOn8January(...otherDays) {
    const data = withTasksOn('2027-01-08', ...otherDays);
    data.careTasks[0].repeatDays = 2;
    return data;
  }
  const titles = () =>
    Object.fromEntries(
      pending().map((each) => [each.identifier.slice(10, 15), each.content.title])
    );

  test('reminds three more times, as overdue', async () => {
    await launch('/', { data: withRepeatOn8January('2027-01-12') });
    expect(titles()).toEqual({
      '01-08': 'A cheese task is due today',
      '01-10': 'A cheese task is overdue',
      '01-12': 'A cheese task is due today, and 1 is overdue',
      '01-14': 'A cheese task is overdue',
    });
  });

  test('gets no more for the app being opened meanwhile', async () => {
    await launch('/', { data: withRepeatOn8January(), now: '2027-01-14T07:00:00.000Z' });
    expect(Object.keys(titles())).toEqual(['01-14']);
  });

  test('never crowds out a real due date', async () => {
    const later = Array.from({ length: 58 }, (_, index) => daysAfter('2027-02-01', index));
    await launch('/', { data: withRepeatOn8January(...later) });
    expect(Object.keys(titles())).toEqual(['01-08', ...later.map((day) => day.slice(5)), '01-10']);
  });
});

test('a failure to schedule does not fail a save, and the banner says so', async () => {
  phone.failsToSchedule = true;
  await launch('/tasks', { data: withTasksOn(), now: '2027-01-06T07:00:00.000Z' });
  await press('New task');
  await press(/T1-2/, 'radio');
  await press(/^Reminder/, 'checkbox');
  await press('Save');
  expect((await dump()).careTasks).toMatchObject([{ notify: true }]);
  expect(sees('could not be scheduled')).toBe(true);

  phone.failsToSchedule = false;
  await press('Try again');
  expect([pending().length, sees('could not be scheduled')]).toEqual([1, false]);
});

test('tapping a reminder opens Tasks', async () => {
  const app = await launch();
  act(() => phone.tapListeners.forEach((listener) => listener()));
  await settle();
  expect(app.getPathname()).toBe('/tasks');
});

test('a reminder that launches the app opens Tasks, with Makes behind it', async () => {
  phone.launchedBy = { actionIdentifier: 'default' };
  const app = await launch();
  expect(app.getPathname()).toBe('/tasks');
  act(() => router.back());
  await settle();
  expect([app.getPathname(), router.canGoBack()]).toEqual(['/makes', false]);
});
