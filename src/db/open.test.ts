import { createHash } from 'node:crypto';

import { ALL, sqliteConnection, testDatabase } from '@test/database';
import { IDS, sample } from '@test/sample';
import without from 'lodash/without';

import { readCopy, replaceCopy } from '@/actions/copy';
import { deleteRecords } from '@/actions/deletes';
import { ENTITIES, FIELDS, REFERENCES } from '@/lib/entities';

import { listCaves } from './caves';
import { keyColumnOf } from './dependants';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError, openDatabase } from './open';
import { listWheels, listWheelsOf } from './wheels';
import { readWorkspace } from './workspace';

const environment = { now: () => '2027-01-06T12:00:00.000Z', newId: () => 'id' };

test('there is a table for each entity, with a column for every field', async () => {
  const { connection } = await testDatabase();
  const names = async (sql) => (await connection.all(sql, [])).map((row) => row.name);
  expect(await names(`SELECT name FROM sqlite_schema WHERE type = 'table'`)).toEqual([
    ...ENTITIES,
    'workspaceSnapshots',
    'appState',
    'endedTasks',
  ]);
  for (const entity of ENTITIES) {
    const columns = await names(`PRAGMA table_info(${entity})`);
    expect(without(columns, 'search', 'labelOrder').sort()).toEqual([...FIELDS[entity]].sort());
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

test('the foreign keys are those of the list of references', async () => {
  const { connection } = await testDatabase();
  for (const entity of ENTITIES) {
    const keys = await connection.all(`PRAGMA foreign_key_list(${entity})`, []);
    expect(keys.map((key) => [key.from, key.table, key.on_delete]).sort()).toEqual(
      REFERENCES[entity].map((each) => [keyColumnOf(each), each.to, each.onDelete]).sort()
    );
  }
});

describe('a step that rebuilds makes', () => {
  const rebuilding = (condition) => [
    ...MIGRATIONS,
    `CREATE TABLE newMakes (id TEXT PRIMARY KEY, ${FIELDS.makes.slice(1)}, search);
     INSERT INTO newMakes SELECT ${FIELDS.makes}, search FROM makes WHERE ${condition};
     DROP TABLE makes;
     ALTER TABLE newMakes RENAME TO makes;`,
  ];

  test('keeps their children, and the cascades still work', async () => {
    const { connection, write, dump } = await testDatabase(sample());
    await openDatabase(connection, environment, rebuilding('true'));
    expect(await dump()).toEqual(sample());
    await write(deleteRecords, 'makes', [IDS.tomme]);
    expect((await dump()).wheels).toHaveLength(6);
  });

  test('is rolled back if it loses one that has children', async () => {
    const { connection, dump } = await testDatabase(sample());
    const steps = rebuilding(`id != '${IDS.tomme}'`);
    await expect(openDatabase(connection, environment, steps)).rejects.toThrow('foreign_key_check');
    expect(await dump()).toEqual(sample());
  });
});

test('a later migration keeps the workspace, and the copy still opens', async () => {
  const { connection, database } = await testDatabase(sample());
  await database.write(['copy'], (session) => replaceCopy(session, sample(), '1.0.0'));
  const later = await openDatabase(connection, environment, [
    ...MIGRATIONS,
    'ALTER TABLE wheels ADD rind TEXT',
  ]);
  expect(await later.read(readWorkspace)).toEqual(sample());
  expect((await later.read(readCopy)).workspace).toEqual(sample());
});

test('no released step has been edited', () => {
  const digest = (step) => createHash('sha256').update(step).digest('hex').slice(0, 12);
  expect(MIGRATIONS.slice(0, 4).map(digest)).toEqual([
    '16da580c895d',
    '79bd37332f83',
    '30f788aa8170',
    '4baef0fde168',
  ]);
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
  const connection = sqliteConnection();
  await connection.exec(
    'CREATE TABLE future (x); INSERT INTO future VALUES (1); PRAGMA user_version = 99'
  );
  await expect(openDatabase(connection, environment)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await connection.all('SELECT * FROM future', [])).toEqual([{ x: 1 }]);
});
