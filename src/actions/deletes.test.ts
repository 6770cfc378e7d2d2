import { importFiles, testDatabase } from '@test/database';
import { anyEdits, applyEdits } from '@test/edits';
import { IDS, sample } from '@test/sample';
import { backupText } from '@test/synthetic';
import * as fc from 'fast-check';
import countBy from 'lodash/countBy';
import omit from 'lodash/omit';

import { countedRecords } from '@/lib/figures';

import { deleteRecords, describeDelete } from './deletes';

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
])('deleting from %s counts exactly what can be seen to go', async (entity, id) => {
  const { read, write } = await testDatabase(withEmptiedCave());
  const said = await read(describeDelete, entity, [id]);
  const { changes } = await write(deleteRecords, entity, [id]);
  const gone = changes.filter(
    ({ before, after }) => !after && before.id !== id && before.state !== 'done'
  );
  expect(said).toContain(`deletes ${countedRecords(omit(countBy(gone, 'entity'), 'makeMilks'))}.`);
  expect(said.includes('6 finished wheels lose')).toBe(entity === 'caves');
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
