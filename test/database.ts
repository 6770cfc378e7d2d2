// The app's own storage code on real SQLite in memory.
import { Database as Sqlite } from 'node-sqlite3-wasm';

import { openDatabase } from '@/db/open';
import { readWorkspace, replaceWorkspace } from '@/db/workspace';
import { readBackupFile } from '@/lib/backup/read';
import { verifyBackup } from '@/lib/backup/verify';
import { writeBackup } from '@/lib/backup/write';

import { STAMP } from './synthetic';

export function memoryConnection() {
  const sqlite = new Sqlite();
  // This build turns foreign keys on by itself; a phone's does not.
  sqlite.exec('PRAGMA foreign_keys = OFF');
  return {
    exec: async (sql) => sqlite.exec(sql),
    all: async (sql, params) => sqlite.all(sql, params),
  };
}

/** Time moves on a second with each turn, and ids count up. */
export async function testDatabase(workspace?, start = '2027-01-06T12:00:00.000Z') {
  let time = Date.parse(start);
  let ids = 0;
  const connection = memoryConnection();
  const database = await openDatabase(connection, {
    now: () => new Date((time += 1000)).toISOString(),
    newId: () => `id-${(ids += 1)}`,
  });
  if (workspace) await database.write((session) => replaceWorkspace(session, workspace));

  const read = (query, ...args) => database.read((session) => query(session, ...args));
  const write = (change, ...args) => database.write((session) => change(session, ...args));
  return { connection, database, read, write, dump: () => read(readWorkspace) };
}

export const ALL = { offset: 0, limit: 1000 };

export function picked(content, name = 'backup.json') {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: async () => bytes };
}

export const importFiles = async (...contents) =>
  verifyBackup(await Promise.all(contents.map((content) => readBackupFile(picked(content)))));

export const exportFiles = async (workspace, stamp = STAMP) =>
  (await writeBackup(workspace, stamp)).map(({ pieces }) => pieces.join(''));
