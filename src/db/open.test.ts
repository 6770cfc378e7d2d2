import { createHash } from 'node:crypto';

import { countsOf, ENTITIES, FIELDS } from '@/lib/entities';
import { ALL, memoryConnection, testDatabase } from '@test/database';
import { sample, sampleText } from '@test/sample';
import { synthetic } from '@test/synthetic';

import { listCaves } from './caves';
import { describeCopy, readCopy, replaceCopy } from './copy';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError, openDatabase } from './open';
import { listWheels, listWheelsOf } from './wheels';
import { readWorkspace, replaceWorkspace } from './workspace';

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

test('no released step has been edited', () => {
  const digest = (step) => createHash('sha256').update(step).digest('hex').slice(0, 12);
  expect(MIGRATIONS.map(digest)).toEqual(['16da580c895d', '79bd37332f83']);
});

test('a version 1 database opens whole, with its copy', async () => {
  const connection = memoryConnection();
  const first = await openDatabase(connection, environment, MIGRATIONS.slice(0, 1));
  const current = synthetic({ makes: 3, wheels: 12, weighings: 20, tasks: 2, readings: 5 });
  await first.write((session) => replaceWorkspace(session, current));
  const [takenAt, bytes] = [environment.now(), Buffer.byteLength(sampleText)];
  await connection.all(
    `INSERT INTO workspaceSnapshots VALUES ('id', ?1, 'pre-restore', 1, ?2, ?3, ?1, ?1, ?4)`,
    [takenAt, bytes, JSON.stringify(countsOf(sample())), sampleText]
  );

  const upgraded = await openDatabase(connection, environment);
  expect(await upgraded.read(readWorkspace)).toEqual(current);
  expect((await upgraded.read(readCopy)).workspace).toEqual(sample());
  expect(await upgraded.read(describeCopy)).toEqual({
    takenAt,
    bytes,
    parts: 1,
    counts: countsOf(sample()),
  });
});

test.each([
  ['the wheels in the caves', (s) => listCaves(s, { search: '' }, ALL), 'activeWheelsByCave'],
  ['a cave’s wheels', (s) => listWheelsOf(s, { kind: 'cave', id: '' }, ALL), 'activeWheelsByCave'],
  ['a search', (s) => listWheels(s, { search: 'x', status: 'active' }, ALL), 'activeWheelsByDate'],
])('%s are read without passing over finished wheels', async (_, query, index) => {
  const { connection, read } = await testDatabase();
  const all = jest.spyOn(connection, 'all');
  await read(query);
  const [sql, params] = all.mock.calls[0];
  expect(JSON.stringify(await connection.all(`EXPLAIN QUERY PLAN ${sql}`, params))).toContain(
    index
  );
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
