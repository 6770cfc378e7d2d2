import { AGREED, exportFiles, importFiles, testDatabase } from '@test/database';
import { anyEdits, applyEdits, editLot, editWheel } from '@test/edits';
import { IDS, sample, sampleText } from '@test/sample';
import { backupText, synthetic } from '@test/synthetic';
import * as fc from 'fast-check';
import pickBy from 'lodash/pickBy';

import { describeCopy, eachCopyFile } from '@/db/copy';
import { countsOf } from '@/lib/entities';
import { DamageError, explainFailure } from '@/lib/problems';

import { deleteCopy, readCopy } from './copy';
import { deleteRecords } from './deletes';
import { describeLastExport, recordExport } from './lastExport';
import { previewRestore, restore, StalePreviewError } from './restore';

const other = () => synthetic({ makes: 3, wheels: 4, weighings: 4, tasks: 1 });

const schemaOf = (connection) => connection.all('SELECT sql FROM sqlite_schema ORDER BY name', []);

async function workspaceWith(data) {
  const workspace = await testDatabase(data);
  const preview = async (source) =>
    workspace.read(
      previewRestore,
      source === 'copy' ? source : await importFiles(...(await exportFiles(source)))
    );
  return {
    ...workspace,
    preview,
    restoreFrom: async (source) => restore(workspace.database, await preview(source), AGREED),
    copy: async () => (await workspace.read(readCopy)).workspace,
  };
}

test('the sample imports, and exports again with every value the same', async () => {
  const { read, database, dump } = await testDatabase();
  await restore(database, await read(previewRestore, await importFiles(sampleText)), AGREED);
  expect(JSON.parse((await exportFiles(await dump()))[0])).toMatchObject(JSON.parse(sampleText));
});

test('any workspace that the app can build comes back identical, and two swaps change nothing', () =>
  fc.assert(
    fc.asyncProperty(anyEdits, async (edits) => {
      const source = await testDatabase(sample());
      await applyEdits(source.database, edits);
      const built = await source.dump();

      const { restoreFrom, dump, copy } = await workspaceWith(other());
      await restoreFrom(built);
      expect([await dump(), await copy()]).toEqual([built, other()]);
      await restoreFrom('copy');
      expect([await dump(), await copy()]).toEqual([other(), built]);
      await restoreFrom('copy');
      expect([await dump(), await copy()]).toEqual([built, other()]);
    }),
    { numRuns: 25 }
  ));

test('every digit of a number is exported', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.double({ min: 1e-50, max: 1e50, noNaN: true }), {
        minLength: 200,
        maxLength: 200,
      }),
      async (masses) => {
        const data = synthetic({ makes: 1, wheels: 1, weighings: masses.length });
        data.weightRecords.forEach((weighing, index) => (weighing.massG = masses[index]));
        const { dump } = await testDatabase(data);
        expect((await dump()).weightRecords.map(({ massG }) => massG)).toEqual(masses);
      }
    ),
    { numRuns: 10 }
  ));

test('a copy that spans many rows is the very file that an export gives', async () => {
  const large = synthetic({ readings: 12_000 });
  large.caves[0].name = 'Crèmerie 🧀';
  const { restoreFrom, read } = await workspaceWith(large);
  await restoreFrom(sample());
  const { takenAt, bytes, parts } = await read(describeCopy);
  const [exported] = await exportFiles(large, { exportedAt: takenAt, appVersion: '1.0.0' });

  const stored = [];
  await read(eachCopyFile, (text) => stored.push(text === exported));
  expect([stored, parts, bytes]).toEqual([[true], 1, Buffer.byteLength(exported)]);
});

test('a restore leaves every table, index and cascade in place', async () => {
  const { restoreFrom, connection, write, dump } = await workspaceWith(other());
  await restoreFrom(sample());
  expect(await schemaOf(connection)).toEqual(await schemaOf((await testDatabase()).connection));
  await write(deleteRecords, 'makes', [IDS.tomme]);
  expect((await dump()).wheels.filter(({ makeId }) => makeId === IDS.tomme)).toEqual([]);
});

test('a workspace over the import limits is still kept, and comes back whole', async () => {
  const large = synthetic({ lots: 2001 });
  const { restoreFrom, read, dump } = await workspaceWith(large);
  await restoreFrom(sample());
  expect(await read(describeCopy)).toMatchObject({ parts: 2, counts: countsOf(large) });
  await restoreFrom('copy');
  expect(await dump()).toEqual(large);
});

describe('the preview', () => {
  test('counts what would be removed, changed and added', async () => {
    const { write, preview } = await workspaceWith(sample());
    await write(editLot, {}, { volumeL: 5 });
    await write(editWheel, { id: IDS.wheel }, { label: 'Renamed' });
    await write(deleteRecords, 'makes', [IDS.gouda]);

    const { difference } = await preview(sample());
    expect(pickBy(difference.removed)).toEqual({ milkLots: 1 });
    expect(pickBy(difference.changed)).toEqual({ wheels: 1 });
    expect(pickBy(difference.added)).toEqual({ makes: 1, makeMilks: 2 });
    expect(difference.lastSavedAt).toMatch(/^2027-01-06T12/);
  });

  test('no longer holds once the workspace has changed', async () => {
    const { database, write, preview, dump } = await workspaceWith(sample());
    const seen = await preview(other());
    await write(editLot, {}, { volumeL: 5 });
    await expect(restore(database, seen, AGREED)).rejects.toBeInstanceOf(StalePreviewError);
    expect((await dump()).milkLots).toHaveLength(7);
  });
});

test('a preview no longer holds once the copy has been deleted', async () => {
  const { database, restoreFrom, preview } = await workspaceWith(sample());
  await restoreFrom(other());
  const seen = await preview('copy');
  await deleteCopy(database);
  await expect(restore(database, seen, AGREED)).rejects.toBeInstanceOf(StalePreviewError);
});

describe('dropping the earlier copy', () => {
  test('needs agreement when it holds records found nowhere else', async () => {
    const { restoreFrom, preview, database, copy } = await workspaceWith(sample());
    await restoreFrom(other());
    const incoming = sample();
    incoming.wheels[0].originalMassG = 999;
    const seen = await preview(incoming);
    expect(seen.lostWithCopy).toMatchObject({
      missing: { names: '' },
      different: { names: 'Wheel T1-1 of Tomme, 5 Sep 2026' },
    });
    await expect(restore(database, seen, { ...AGREED, discardCopy: false })).rejects.toThrow(
      'Discard that copy'
    );
    expect(await copy()).toEqual(sample());
  });

  test('asks nothing when only timestamps differ, or for a swap', async () => {
    const { restoreFrom, preview } = await workspaceWith(sample());
    await restoreFrom(other());
    const incoming = sample();
    incoming.wheels[0].updatedAt = '2027-01-01T00:00:00.000Z';
    expect((await preview(incoming)).lostWithCopy).toBeNull();
    expect((await preview('copy')).lostWithCopy).toBeNull();
  });
});

test.each([
  ['cut short', sampleText.slice(0, 900)],
  ['missing records', backupText({ ...sample(), observations: [] })],
])('a copy that is %s says so, and is not dropped unasked', async (_, payload) => {
  const { restoreFrom, preview, connection, dump } = await workspaceWith(sample());
  await restoreFrom(other());
  await connection.all(`UPDATE workspaceSnapshots SET payload = iif(part = 1, ?, '')`, [payload]);
  await expect(preview('copy')).rejects.toThrow('damaged');
  expect((await preview(sample())).lostWithCopy).toBe('unreadable');
  expect(await dump()).toEqual(other());
});

describe('a restore that fails', () => {
  test('at any statement leaves the workspace and the earlier copy as they were', async () => {
    const { restoreFrom, preview, connection, database, dump, copy } =
      await workspaceWith(sample());
    await restoreFrom(other());
    const seen = await preview(sample());
    const working = { ...connection };
    const schema = await schemaOf(connection);

    let failures = 0;
    for (; ; failures += 1) {
      let statements = 0;
      for (const call of ['exec', 'all']) {
        connection[call] = (...args) =>
          statements++ === failures
            ? Promise.reject(new Error('injected'))
            : working[call](...args);
      }
      const error = await restore(database, seen, AGREED).catch((thrown) => thrown);
      Object.assign(connection, working);
      if (!error) break;
      expect(explainFailure(error)).toContain('injected');
      expect([await dump(), await copy()]).toEqual([other(), sample()]);
      expect(await schemaOf(connection)).toEqual(schema);
    }
    // Each of twelve tables is dropped, made and filled, and then come its indexes.
    expect(failures).toBeGreaterThan(4 * 12);
  });

  test.each([
    ['the copy', synthetic({ readings: 3000 }), sample()],
    ['the new records', other(), synthetic({ readings: 3000 })],
  ])('for want of disk for %s changes nothing, and says why', async (_, current, incoming) => {
    const { restoreFrom, connection, dump, copy } = await workspaceWith(sample());
    await restoreFrom(current);
    const [{ page_count: pages }] = await connection.all('PRAGMA page_count', []);
    await connection.exec(`PRAGMA max_page_count = ${pages + 5}`);

    expect(explainFailure(await restoreFrom(incoming).catch((error) => error))).toContain(
      'storage is full'
    );
    expect([await dump(), await copy()]).toEqual([current, sample()]);
  });
});

test('a workspace whose copy could not be read back is not replaced', async () => {
  const { connection, preview } = await workspaceWith(sample());
  await connection.exec(`UPDATE milkLots SET animal = 'xxx'`);
  await expect(preview(other())).rejects.toBeInstanceOf(DamageError);
});

test('a restore is a change since the last export', async () => {
  const { database, restoreFrom, read } = await workspaceWith(sample());
  await recordExport(database, '2027-01-06T08:00:00.000Z', 0);
  await restoreFrom(other());
  expect(await read(describeLastExport)).toContain('Records have changed since');
});

test('nothing lands in the middle of a restore', async () => {
  const { preview, database, write, dump } = await workspaceWith(sample());
  const seen = await preview(other());
  const [, during] = await Promise.all([
    restore(database, seen, AGREED),
    dump(),
    write(editLot, {}, { volumeL: 5 }),
  ]);
  expect(during).toEqual(other());
  expect((await dump()).milkLots).toMatchObject([...other().milkLots, { volumeL: 5 }]);
});
