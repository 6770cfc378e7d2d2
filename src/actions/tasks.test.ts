import { testDatabase } from '@test/database';
import { editTask, editWheel } from '@test/edits';
import { IDS, sample } from '@test/sample';

import { closeTasks } from './tasks';

// Due on 24 December, and repeating every 14 days.
const overdue = sample().careTasks[1];

test('completing logs the care once, and counts the next from today', async () => {
  const { write, dump } = await testDatabase(sample());
  await Promise.all([
    write(closeTasks, [overdue.id], 'done'),
    write(closeTasks, [overdue.id], 'done'),
  ]);
  const { careEvents, careTasks } = await dump();
  expect(careEvents.slice(30)).toMatchObject([
    { type: 'brush', wheelId: IDS.wheel, taskId: overdue.id },
  ]);
  expect(careTasks.slice(3)).toMatchObject([{ dueOn: '2027-01-20', state: 'open', notify: true }]);
});

test('skipping logs nothing, and schedules the next', async () => {
  const { write, dump } = await testDatabase(sample());
  expect(await write(closeTasks, [overdue.id], 'skipped')).toMatchObject({
    summary: 'Skipped Brush · T1-1 · next on 20 Jan 2027',
  });
  expect((await dump()).careEvents).toHaveLength(30);
});

test('a cave’s task that does not repeat logs the cave’s own event and ends', async () => {
  const { write, dump } = await testDatabase(sample());
  expect(await write(closeTasks, [sample().careTasks[2].id], 'done')).toMatchObject({
    summary: 'Inspected Cellar',
  });
  expect((await dump()).careEvents.at(-1)).toMatchObject({ caveId: IDS.cave, wheelId: null });
});

test('a finished wheel takes no new task', async () => {
  const { write } = await testDatabase(sample());
  await write(editWheel, { id: IDS.wheel }, { status: 'consumed' });
  await expect(write(editTask, { wheelId: IDS.wheel }, {})).rejects.toThrow(
    'consumed or discarded'
  );
});
