import * as fc from 'fast-check';

import { testDatabase } from '../../test/database';
import { anyEdits, applyEdit, editLot } from '../../test/edits';
import { IDS, sample } from '../../test/sample';
import { draftKeeper } from './drafts';
import { logStepNow } from './steps';
import { undo } from './undo';

test('Undo puts every row back exactly, after every kind of change', () =>
  fc.assert(
    fc.asyncProperty(anyEdits, async (edits) => {
      const { database, dump } = await testDatabase(sample());
      for (const edit of edits) {
        const before = await dump();
        const change = await applyEdit(database, edit);
        if (change) await undo(database, change);
        expect(await dump()).toEqual(before);
        await applyEdit(database, edit);
      }
    }),
    { numRuns: 20 }
  ));

test('the second half of a double tap on a step changes nothing, and leaves the Undo', async () => {
  const { database, write, dump } = await testDatabase(sample(), '2026-12-19T09:00:00.000Z');
  const first = await write(logStepNow, IDS.gouda, 'Cut');
  await write(logStepNow, IDS.gouda, 'Cut');
  await undo(database, first);
  expect(await dump()).toEqual(sample());
});

test('a later change withdraws it, and a draft does not', async () => {
  const { database, write, dump } = await testDatabase(sample());
  const first = await write(editLot, { id: IDS.lot }, { notes: 'First' });
  const second = await write(editLot, { id: IDS.lot }, { notes: 'Second' });
  await expect(undo(database, first)).rejects.toThrow('changed since');
  await draftKeeper(database, 'make')({ startedOn: '2027-01-06', base: {}, values: {} });
  await undo(database, second);
  expect((await dump()).milkLots[0].notes).toBe('First');
});
