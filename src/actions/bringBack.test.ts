import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import { canBringBack } from '@/lib/backup/lacking';
import { byEntity } from '@/lib/entities';

import { AGREED, importFiles, testDatabase } from '../../test/database';
import { anyEdits, applyEdits, correctMake, editMake, editWeighing } from '../../test/edits';
import { IDS, sample } from '../../test/sample';
import { backupText } from '../../test/synthetic';
import { bringBack } from './bringBack';
import { browseCopy } from './copyBrowsing';
import { deleteRecords } from './deletes';
import { previewRestore, restore } from './restore';
import { undo } from './undo';

async function keeping(kept, current) {
  const workspace = await testDatabase(kept);
  const { database, read } = workspace;
  await restore(
    database,
    await read(previewRestore, await importFiles(backupText(current))),
    AGREED
  );
  const families = async () => (await read(browseCopy)).families;
  const family = async (id) => (await families()).find(({ root }) => root.record.id === id);
  return { ...workspace, families, family };
}

const sorted = (workspace) => mapValues(workspace, (records) => sortBy(records, 'id'));

test('after any edits and any Bring back, the export imports and what was there is unchanged', () =>
  fc.assert(
    fc.asyncProperty(anyEdits, anyEdits, async (earlier, later) => {
      const source = await testDatabase(sample());
      await applyEdits(source.database, earlier);
      const { database, write, dump, families } = await keeping(await source.dump(), sample());
      await applyEdits(database, later);
      for (const family of (await families()).filter(canBringBack)) {
        const before = await dump();
        await write(bringBack, family).catch((error) =>
          expect(error.message).toContain('overdrawn')
        );
        const after = await dump();
        expect((await importFiles(backupText(after))).workspace).toEqual(after);
        expect(
          mapValues(after, (records, entity) => records.slice(0, before[entity].length))
        ).toEqual(before);
      }
    }),
    { numRuns: 15 }
  ));

test('every family brought into an empty workspace makes the copy again, timestamps included', async () => {
  const { write, dump, families } = await keeping(
    sample(),
    byEntity(() => [])
  );
  for (const family of await families()) await write(bringBack, family);
  expect(sorted(await dump())).toEqual(sorted(sample()));
});

test('a make that is in both gets its care and closed tasks, but no milk and no open task', async () => {
  const current = { ...sample(), careTasks: [], careEvents: [], makeMilks: [] };
  const { write, family, database, dump } = await keeping(sample(), current);
  const change = await write(bringBack, await family(IDS.tomme));
  expect(await dump()).toMatchObject({
    careTasks: [{ state: 'done' }],
    careEvents: { length: 13 },
    makeMilks: [],
  });
  await undo(database, change);
  expect(await dump()).toEqual(current);
});

test('a lot that would be overdrawn refuses it by name', async () => {
  const { write, family } = await keeping(sample(), sample());
  await write(deleteRecords, 'makes', [IDS.tomme]);
  await write(editMake, {}, [[IDS.lot, 5]]);
  await expect(write(bringBack, await family(IDS.tomme))).rejects.toThrow(
    'Hill farm, 5 Sep 2026, would be overdrawn by 5 L'
  );
});

test('makes that differ in anything come first, and say what', async () => {
  const kept = sample();
  kept.wheels.push({ ...kept.wheels[0], id: 'extra', label: 'G1-1', makeId: IDS.gouda });
  const { write, families } = await keeping(kept, sample());
  await write(correctMake, IDS.tomme, { cutMinutes: 60 });
  await write(editWeighing, { wheelId: kept.wheels[2].id }, { massG: 1300 });
  expect((await families()).map(({ mark, findings }) => [mark, ...findings])).toEqual([
    ['moreHere', 'Wheel G1-1'],
    ['different', 'Cut time: 45 min here, 60 min now'],
    ['lessHere', 'Only in the workspace now: 1 weighing'],
    [null],
    [null],
  ]);
});
