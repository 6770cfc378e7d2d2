import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

import { countsOf } from '@/lib/entities';
import { importFiles, testDatabase } from '@test/database';
import { anyEdits, applyEdits } from '@test/edits';
import { IDS, sample } from '@test/sample';
import { backupText } from '@test/synthetic';

import { deleteRecords, planDelete } from './deletes';

function withEmptiedCave() {
  const data = sample();
  data.wheels.forEach((wheel) => (wheel.status = 'consumed'));
  data.careEvents[0].caveId = IDS.cave;
  return data;
}

test.each([
  ['makes', IDS.tomme],
  ['wheels', IDS.wheel],
  ['caves', IDS.cave],
])('deleting from %s takes exactly what the confirmation counts', async (entity, id) => {
  const { read, write, dump } = await testDatabase(withEmptiedCave());
  const planned = await read(planDelete, entity, [id]);
  await write(deleteRecords, entity, [id]);

  const left = await dump();
  const gone = mapValues(countsOf(sample()), (count, name) => count - left[name].length);
  expect(pickBy(gone)).toEqual({ ...pickBy(planned), [entity]: 1 });
});

test('care on a wheel outlives its cave and its task', async () => {
  const { write, dump } = await testDatabase(withEmptiedCave());
  await write(deleteRecords, 'caves', [IDS.cave]);
  await write(deleteRecords, 'careTasks', [sample().careTasks[0].id]);
  const { careEvents, wheels } = await dump();
  expect(careEvents).toHaveLength(29);
  expect([...careEvents, ...wheels].filter((record) => record.caveId || record.taskId)).toEqual([]);
});

test.each([
  ['milkLots', IDS.lot, 'A make uses this lot'],
  ['caves', IDS.cave, 'This cave holds 6 wheels'],
])('a record of %s that is in use stays', async (entity, id, reason) => {
  const { write, dump } = await testDatabase(sample());
  await expect(write(deleteRecords, entity, [id])).rejects.toThrow(reason);
  expect(await dump()).toEqual(sample());
});

test('no sequence of edits and deletes overdraws a lot or breaks a reference', () =>
  fc.assert(
    fc.asyncProperty(anyEdits, async (edits) => {
      const { database, connection, dump } = await testDatabase(sample());
      await applyEdits(database, edits);
      const workspace = await dump();
      expect(await connection.all('PRAGMA foreign_key_check', [])).toEqual([]);
      // The importer checks milk use and references afresh, without SQLite.
      expect((await importFiles(backupText(workspace))).workspace).toEqual(workspace);
    }),
    { numRuns: 40 }
  ));
