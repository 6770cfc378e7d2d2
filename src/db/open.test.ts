import { ENTITIES, FIELDS } from '@/lib/entities';
import { memoryConnection, testDatabase } from '@test/database';
import { sample } from '@test/sample';

import { readCopy, replaceCopy } from './copy';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError, openDatabase } from './open';
import { readWorkspace } from './workspace';

const environment = { now: () => '2027-01-06T12:00:00.000Z', newId: () => 'id' };

test('there are thirteen tables, with a column for every field', async () => {
  const { connection } = await testDatabase();
  const names = async (sql) => (await connection.all(sql, [])).map((row) => row.name);
  expect(await names(`SELECT name FROM sqlite_schema WHERE type = 'table'`)).toEqual([
    ...ENTITIES,
    'workspaceSnapshots',
  ]);
  for (const entity of ENTITIES) {
    const columns = await names(`PRAGMA table_info(${entity})`);
    expect(columns.filter((name) => name !== 'search').sort()).toEqual([...FIELDS[entity]].sort());
  }
});

test('every foreign key leads an index', async () => {
  const { connection } = await testDatabase();
  const keys = await connection.all(
    `SELECT t.name, k."from", EXISTS (
       SELECT 1 FROM pragma_index_list(t.name) i, pragma_index_info(i.name) c
       WHERE c.seqno = 0 AND c.name = k."from"
     ) AS isIndexed FROM sqlite_schema t, pragma_foreign_key_list(t.name) k WHERE t.type = 'table'`,
    []
  );
  expect(keys).toHaveLength(16);
  expect(keys.filter((key) => !key.isIndexed)).toEqual([]);
});

test('a later migration keeps the workspace, and the copy still opens', async () => {
  const { connection, write } = await testDatabase(sample());
  await write(replaceCopy, sample(), '1.0.0');
  const later = await openDatabase(connection, environment, [
    ...MIGRATIONS,
    'ALTER TABLE wheels ADD rind TEXT',
  ]);
  expect(await later.read(readWorkspace)).toEqual(sample());
  expect((await later.read(readCopy)).workspace).toEqual(sample());
});

test('a migration that fails changes nothing', async () => {
  const { connection, dump } = await testDatabase(sample());
  const broken = [...MIGRATIONS, 'DELETE FROM weightRecords', 'NOT SQL'];
  await expect(openDatabase(connection, environment, broken)).rejects.toThrow('syntax error');
  expect(await dump()).toEqual(sample());
});

test('a database from a newer version is refused and left alone', async () => {
  const connection = memoryConnection();
  await connection.exec(
    'CREATE TABLE future (x); INSERT INTO future VALUES (1); PRAGMA user_version = 99'
  );
  await expect(openDatabase(connection, environment)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await connection.all('SELECT * FROM future', [])).toEqual([{ x: 1 }]);
});
