// What releases wrote must open, whole, for ever. The synthetic files in fixtures/released were
// written by the releases themselves: database-1 by eed1627, database-5 by 1.1.0, and the rest by
// 4df2168. Each database holds the records of backup-1.json, and kept-copy.json as its previous
// workspace.
import { createHash } from 'node:crypto';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readCopy } from '@/actions/copy';
import { previewRestore, restore } from '@/actions/restore';
import { countsOf } from '@/lib/entities';
import { labelOrder } from '@/lib/wheelLabels';

import { AGREED, importFiles, openTestDatabase, sqliteConnection, testDatabase } from './database';

const FOLDER = 'test/fixtures/released';
const bytesOf = (name) => readFileSync(join(FOLDER, name));
const recordsIn = (name) => JSON.parse(bytesOf(name).toString()).data;

const scratch = mkdtempSync(join(tmpdir(), 'cheese-released-'));
afterAll(() => rmSync(scratch, { recursive: true }));

test('no released file has been edited', () => {
  const digest = (name) => createHash('sha256').update(bytesOf(name)).digest('hex').slice(0, 12);
  expect(Object.fromEntries(readdirSync(FOLDER).map((name) => [name, digest(name)]))).toEqual({
    'backup-1.json': 'a4baa4b72e64',
    'database-1.sqlite': '88062eab634a',
    'database-2.sqlite': '503463e6ef19',
    'database-5.sqlite': '61abb983f03d',
    'kept-copy.json': '0192f804b226',
  });
});

// A later release may add fields, so these ask only that every released value is still there.
test.each(['database-1.sqlite', 'database-2.sqlite', 'database-5.sqlite'])(
  '%s opens, and its copy restores',
  async (name) => {
    copyFileSync(join(FOLDER, name), join(scratch, name));
    const { connection, database, read, dump } = await openTestDatabase(
      sqliteConnection(join(scratch, name))
    );
    expect(Object.values(countsOf(await dump()))).not.toContain(0);
    for (const wheel of await connection.all('SELECT * FROM wheels', []))
      expect(wheel.labelOrder).toBe(labelOrder(wheel.label));
    expect(await dump()).toMatchObject(recordsIn('backup-1.json'));

    await restore(database, await read(previewRestore, 'copy'), AGREED);
    expect(await dump()).toMatchObject(recordsIn('kept-copy.json'));
    expect((await read(readCopy)).workspace).toMatchObject(recordsIn('backup-1.json'));
  }
);

test('a schema 1 backup restores', async () => {
  const { database, read, dump } = await testDatabase();
  const backup = await importFiles(bytesOf('backup-1.json'));
  await restore(database, await read(previewRestore, backup), AGREED);
  expect(await dump()).toMatchObject(recordsIn('backup-1.json'));
});
