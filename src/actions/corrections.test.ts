import map from 'lodash/map';

import { findWheel } from '@/db/wheels';
import { setRegion } from '@/i18n/region';
import { DAY_MS } from '@/lib/days';

import { AGREED, importFiles, testDatabase } from '../../test/database';
import {
  addMakeWithOwnMilk,
  correctMake,
  edit,
  editLot,
  editMake,
  editTask,
  editTasting,
  editWeighing,
  editWheel,
} from '../../test/edits';
import { IDS, sample } from '../../test/sample';
import { backupText } from '../../test/synthetic';
import { deleteRecords, describeDelete } from './deletes';
import { suggestLot } from './makeMilk';
import { previewRestore, restore } from './restore';
import { closeTasks } from './tasks';

describe('a make’s date', () => {
  async function madeOnThe15th() {
    const workspace = await testDatabase();
    const { id } = await workspace.write(addMakeWithOwnMilk, { date: '2026-12-15' });
    const wheels = [];
    for (const formedOn of ['2026-12-15', '2026-12-18', '2026-12-19']) {
      wheels.push(
        (await workspace.write(editWheel, { makeId: id }, { originalMassG: 900, formedOn })).id
      );
    }
    return { ...workspace, id, wheels };
  }

  test('moves its milk and what came within three days, and ages follow', async () => {
    const { write, dump, id, wheels } = await madeOnThe15th();
    await write(editTasting, { wheelId: wheels[0] }, { score: 7, at: '2026-12-25T12:00:00.000Z' });
    await write(correctMake, id, { date: '2026-12-05' });
    expect(await dump()).toMatchObject({
      milkLots: [{ date: '2026-12-05' }],
      wheels: [{ formedOn: '2026-12-05' }, { formedOn: '2026-12-08' }, { formedOn: '2026-12-19' }],
      tastingNotes: [{ ageDays: 20 }],
    });
  });

  test('keeps an observation’s time of day across a clock change', async () => {
    setRegion({ timeZone: 'Europe/Berlin' });
    const { write, dump, id } = await madeOnThe15th();
    await write(
      edit('observations'),
      { makeId: id },
      { text: 'Cut', at: '2026-12-15T08:00:30.000Z' }
    );
    await write(correctMake, id, { date: '2026-10-15' });
    expect((await dump()).observations[0].at).toBe('2026-10-15T07:00:30.000Z');
  });

  test('moves nothing if a wheel would pass its weighing, and names the wheel', async () => {
    const { write, dump, id, wheels } = await madeOnThe15th();
    await write(editWeighing, { wheelId: wheels[1] }, { massG: 880, at: '2026-12-20' });
    const before = await dump();
    await expect(write(correctMake, id, { date: '2026-12-18' })).rejects.toThrow(
      'T1-2 was weighed'
    );
    expect(await dump()).toEqual(before);
  });

  test('asks about what is left behind', async () => {
    const { questionsOf, id } = await madeOnThe15th();
    const alone = (date) => questionsOf(correctMake, id, { date }, { movesFollowers: false });
    expect(await alone('2026-12-16')).toEqual([expect.stringContaining('T1-1 would be formed')]);
    expect(await alone('2026-12-14')).toEqual([expect.stringContaining('after its make')]);
  });
});

describe('a make’s own milk', () => {
  test('goes with the make or the row if it was wholly used', async () => {
    const { write, read, dump, questionsOf } = await testDatabase();
    const [first, second] = [
      await write(addMakeWithOwnMilk, {}),
      await write(addMakeWithOwnMilk, {}),
    ];
    expect(await read(describeDelete, 'makes', [first.id])).toBe('This also deletes its milk.');
    await write(deleteRecords, 'makes', [first.id]);
    expect(await questionsOf(editMake, { id: second.id }, [])).toEqual([
      expect.stringContaining('deletes the milk'),
    ]);
    await write(editMake, { id: second.id }, []);
    expect((await dump()).milkLots).toEqual([]);
  });

  test('stays if some is left, or another make has used it', async () => {
    const { write, dump } = await testDatabase();
    const [part, shared] = [
      await write(addMakeWithOwnMilk, {}, 20, 15),
      await write(addMakeWithOwnMilk, {}, 20, 15),
    ];
    await write(editMake, {}, [[shared.lotId, 5]]);
    await write(correctMake, shared.id, { date: '2027-01-01' });
    await write(deleteRecords, 'makes', [part.id, shared.id]);
    expect(map((await dump()).milkLots, 'date')).toEqual(['2027-01-06', '2027-01-06']);
  });
});

test('a lot is suggested only while it is fresh, or on the day it was added', async () => {
  const { write, read, clock } = await testDatabase();
  const { id } = await write(editLot, {}, { volumeL: 9, date: '2027-01-01' });
  expect(await read(suggestLot, '2027-01-06')).toBe(id);
  clock.time += DAY_MS;
  const days = ['2026-12-31', '2027-01-01', '2027-01-04', '2027-01-05'];
  expect(await Promise.all(days.map((day) => read(suggestLot, day)))).toEqual([null, id, id, null]);
});

describe('a wheel that returns to its cave', () => {
  const openTasks = async ({ dump }) =>
    (await dump()).careTasks.filter((task) => task.targetId === IDS.wheel && task.state === 'open');

  test('reopens only the tasks that ended with it, due no earlier than today', async () => {
    const workspace = await testDatabase(sample());
    const { id } = await workspace.write(editTask, { wheelId: IDS.wheel }, {});
    await workspace.write(closeTasks, [id], 'skipped');
    for (const status of ['consumed', 'discarded', 'aging'])
      await workspace.write(editWheel, { id: IDS.wheel }, { status });
    expect(await openTasks(workspace)).toMatchObject([{ type: 'brush', dueOn: '2027-01-06' }]);
  });

  test('reopens none after a restore', async () => {
    const workspace = await testDatabase(sample());
    const { database, read, write, dump } = workspace;
    await write(editWheel, { id: IDS.wheel }, { status: 'consumed' });
    await restore(
      database,
      await read(previewRestore, await importFiles(backupText(await dump()))),
      AGREED
    );
    await write(editWheel, { id: IDS.wheel }, { status: 'aging' });
    expect(await openTasks(workspace)).toEqual([]);
  });
});

test('the weighing entered last is the latest, even if the clock was set back', async () => {
  const { write, read, clock } = await testDatabase(sample());
  await write(editWeighing, { wheelId: IDS.wheel }, { massG: 890 });
  clock.time -= 3_600_000;
  await write(editWeighing, { wheelId: IDS.wheel }, { massG: 880 });
  expect((await read(findWheel, IDS.wheel)).change.grams.toNumber()).toBe(-120);
});
