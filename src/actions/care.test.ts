import filter from 'lodash/filter';
import find from 'lodash/find';
import map from 'lodash/map';

import { testDatabase } from '../../test/database';
import { editWheel } from '../../test/edits';
import { shelf } from '../../test/shelf';
import { saveCare } from './care';
import { deleteRecords } from './deletes';
import { recordToEdit } from './editable';
import { planCare } from './rounds';
import { closeTasks } from './tasks';

async function withTurnsDue(dueOn, count = 1) {
  const data = shelf(count, { dueOn });
  const workspace = await testDatabase(data);
  const dueDates = async () =>
    map(filter((await workspace.dump()).careTasks, { state: 'open' }), 'dueOn');
  const log = (request, typed, options) =>
    workspace.write(async (session) =>
      saveCare(
        session,
        [{ ...(await recordToEdit(session, 'careEvents', request)), ...typed }],
        options
      )
    );
  return { ...workspace, dueDates, log, ids: map(data.wheels, 'id'), caveId: data.caves[0].id };
}

test.each([
  ['skipped', '2027-01-08', '2027-01-10'],
  ['skipped', '2027-01-01', '2027-01-08'],
  ['done', '2027-02-01', '2027-01-08'],
])('a task %s on 6 Jan and due on %s is next due on %s', async (ending, dueOn, next) => {
  const { write, ids, dueDates } = await withTurnsDue(dueOn);
  await write(closeTasks, ids, ending);
  expect(await dueDates()).toEqual([next]);
});

test.each([
  ['2027-01-02', { at: '2027-01-03T12:00:00.000Z' }, false, '2027-01-05'],
  ['2027-01-09', {}, false, '2027-01-09'],
  ['2027-01-09', {}, true, '2027-01-08'],
  ['2027-01-10', {}, true, '2027-01-10'],
  ['2027-01-06', { type: 'wash' }, true, '2027-01-06'],
  ['2027-01-06', { at: '2027-01-07T12:00:00.000Z' }, true, '2027-01-06'],
])(
  'a turn due on %s, after care of %j (early: %p), is due on %s',
  async (dueOn, typed, completesEarly, next) => {
    const { log, ids, dueDates } = await withTurnsDue(dueOn);
    await log({ wheelId: ids[0] }, typed, { completesEarly });
    expect(await dueDates()).toEqual([next]);
  }
);

test('an edit settles nothing', async () => {
  const { log, ids, dump, dueDates } = await withTurnsDue('2027-01-06');
  await log({ wheelId: ids[0] }, { type: 'wash' });
  await log({ id: (await dump()).careEvents[0].id }, { type: 'turn' });
  expect(await dueDates()).toEqual(['2027-01-06']);
});

test('turning a cave turns its aging wheels once a day, and they follow its edit and delete', async () => {
  const { write, log, ids, caveId, dump, dueDates } = await withTurnsDue('2027-01-06', 4);
  await write(editWheel, { id: ids[0] }, { status: 'brining' });
  await log({ wheelId: ids[1] }, {});
  await log({ caveId }, { type: 'turn' });
  expect(await dueDates()).toEqual(['2027-01-06', '2027-01-08', '2027-01-08', '2027-01-08']);

  const { id } = find((await dump()).careEvents, { wheelId: null });
  await log({ id }, { note: 'All', at: '2027-01-05T08:00:00.000Z' });
  expect(map((await dump()).careEvents, 'note')).toEqual(['', 'All', 'All', 'All']);
  await write(deleteRecords, 'careEvents', [id]);
  expect((await dump()).careEvents).toMatchObject([{ wheelId: ids[1] }]);
});

test('Plan care skips the wheels that already have such a task', async () => {
  const { write, read, ids, dueDates } = await withTurnsDue('2027-01-09', 3);
  await write(deleteRecords, 'careTasks', ids.slice(1));
  const { summary } = await write(planCare, await read(recordToEdit, 'careTasks', {}), ids);
  expect(summary).toMatch(/for 2 wheels · 1 wheel already has/);
  expect(await dueDates()).toHaveLength(3);
});
