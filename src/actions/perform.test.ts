import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import map from 'lodash/map';
import mapValues from 'lodash/mapValues';

import { byId } from '@/lib/grouped';
import { AGREED, importFiles, testDatabase } from '@test/database';
import { anyEdits, applyEdit, edit, editLot, editWeighing } from '@test/edits';
import { IDS, sample, sampleText } from '@test/sample';
import { synthetic } from '@test/synthetic';

import { deleteCopy } from './copy';
import { deleteRecords } from './deletes';
import { recordToEdit, saveRecords } from './editable';
import { saveMakes } from './makes';
import { previewRestore, restore } from './restore';
import { closeTasks } from './tasks';

function applied(workspace, changes) {
  return mapValues(workspace, (records, name) => {
    const rows = byId(records);
    for (const { before, after } of changes.filter(({ entity }) => entity === name)) {
      const { id } = before ?? after;
      expect(before).toEqual(rows.get(id) ?? null);
      if (after) rows.set(id, after);
      else rows.delete(id);
    }
    return [...rows.values()];
  });
}

test('every change gives exactly the rows that it changed, before and after', () =>
  fc.assert(
    fc.asyncProperty(anyEdits, async (edits) => {
      const { database, dump } = await testDatabase(sample());
      for (const edit of edits) {
        const before = await dump();
        const changes = (await applyEdit(database, edit))?.changes ?? [];
        expect(applied(before, changes)).toEqual(await dump());
      }
    }),
    { numRuns: 15 }
  ));

test('a change after a restore still gives its cascades', async () => {
  const { database, read, write } = await testDatabase(sample());
  await write(deleteRecords, 'wheels', [IDS.wheel]);
  await restore(database, await read(previewRestore, await importFiles(sampleText)), AGREED);
  const { changes } = await write(deleteRecords, 'wheels', [IDS.wheel]);
  expect(countBy(changes, 'entity')).toMatchObject({ wheels: 1, weightRecords: 4, careTasks: 2 });
});

test('a save with a question keeps nothing until that is agreed to', async () => {
  const { questionsOf, dump } = await testDatabase(sample());
  expect(await questionsOf(editWeighing, { wheelId: IDS.wheel }, { massG: 9 })).toHaveLength(1);
  expect(await dump()).toEqual(sample());
});

test('an edit of a deleted record, or a new record on one, says that it is gone', async () => {
  const { read, write, dump } = await testDatabase(sample());
  const care = await read(recordToEdit, 'careEvents', { wheelId: IDS.wheel });
  await write(deleteRecords, 'makes', [IDS.tomme]);
  await write(deleteRecords, 'climateReadings', [sample().climateReadings[0].id]);
  const left = await dump();
  for (const save of [
    (session) => saveMakes(session, [{ make: sample().makes[0], milk: [] }]),
    (session) => saveRecords(session, 'climateReadings', sample().climateReadings),
    (session) => saveRecords(session, 'careEvents', [care]),
  ]) {
    await expect(write(save)).rejects.toThrow('no longer here');
  }
  expect(await dump()).toEqual(left);
});

test('a read cannot write', async () => {
  const { read } = await testDatabase(sample());
  await expect(read(deleteRecords, 'wheels', [IDS.wheel])).rejects.toThrow('cannot write');
});

test('a salt calculation is checked and worked out by its save', async () => {
  const { write, dump } = await testDatabase(sample());
  const salt = (pct) => write(edit('saltCalcs'), { wheelId: IDS.wheel }, { pct });
  await expect(salt(6)).rejects.toThrow('from 0.5 to 5');
  await salt(2);
  expect((await dump()).saltCalcs.at(-1).resultG).toBe(20);
});

const changeEach = (entity, values) => (session, data) =>
  saveRecords(
    session,
    entity,
    data[entity].map((record) => ({ ...record, ...values }))
  );

test.each(
  Object.entries({
    'editing lots': changeEach('milkLots', { volumeL: 500 }),
    'editing makes': (session, data) =>
      saveMakes(
        session,
        data.makes.map((make, index) => ({
          make: { ...make, notes: 'Edited' },
          milk: [{ use: { ...data.makeMilks[index], litresUsed: 20 } }],
        }))
      ),
    'finishing wheels': changeEach('wheels', { status: 'discarded', formedOn: '2016-01-01' }),
    'correcting weighings': changeEach('weightRecords', { massG: 900, at: '2027-01-05' }),
    'correcting care': changeEach('careEvents', { note: 'Edited' }),
    'completing tasks': (session, data) => closeTasks(session, map(data.careTasks, 'id'), 'done'),
    'deleting makes': (session, data) => deleteRecords(session, 'makes', map(data.makes, 'id')),
  })
)('%s takes as many statements for 200 as for 20', async (_, action) => {
  const statementsFor = async (count) => {
    const data = synthetic({
      lots: count,
      makes: count,
      wheels: count,
      weighings: count,
      tasks: count,
      careEvents: count,
    });
    const { connection, write } = await testDatabase(data);
    const all = jest.spyOn(connection, 'all');
    expect((await write(action, data)).changes.length).toBeGreaterThanOrEqual(count);
    return all.mock.calls.length;
  };
  expect(await statementsFor(200)).toBe(await statementsFor(20));
});

test('only a real change to the records, or to the copy, raises that one’s revision', async () => {
  const { database, read, write } = await testDatabase(sample());
  const revisions = () => read(async (session) => session.revisions);
  await write(editLot, { id: IDS.lot }, {});
  expect(await revisions()).toEqual({ records: 0, copy: 0 });
  await deleteCopy(database);
  expect(await revisions()).toEqual({ records: 0, copy: 1 });
  await write(editLot, { id: IDS.lot }, { notes: 'Edited' });
  expect(await revisions()).toEqual({ records: 1, copy: 1 });
});
