// The app's own storage code on real SQLite in memory.
import { Database as Sqlite } from 'node-sqlite3-wasm';

import { perform } from '@/actions/perform';
import { openDatabase } from '@/db/open';
import { readWorkspace, replaceWorkspace } from '@/db/workspace';
import { readBackupFile } from '@/lib/backup/read';
import { verifyBackup } from '@/lib/backup/verify';
import { writeBackup } from '@/lib/backup/write';

import { STAMP } from './synthetic';

/** In memory, unless it is given a file. */
export function sqliteConnection(path?) {
  const sqlite = new Sqlite(path);
  // This build turns foreign keys on by itself; a phone's does not.
  sqlite.exec('PRAGMA foreign_keys = OFF');
  return {
    exec: async (sql) => sqlite.exec(sql),
    all: async (sql, params) => sqlite.all(sql, params),
  };
}

/** Time moves on a second with each turn, and ids count up. */
export async function openTestDatabase(connection, start = '2027-01-06T12:00:00.000Z') {
  const clock = { time: Date.parse(start) };
  let ids = 0;
  const database = await openDatabase(connection, {
    now: () => new Date((clock.time += 1000)).toISOString(),
    newId: () => `id-${(ids += 1)}`,
  });
  const read = (query, ...args) => database.read((session) => query(session, ...args));
  return {
    connection,
    database,
    clock,
    read,
    dump: () => read(readWorkspace),
    /** Agrees to any question. */
    write: (action, ...args) =>
      perform(database, (session) => action(session, ...args), { isAgreed: true }),
    /** Saves only if there are none. */
    questionsOf: (action, ...args) =>
      perform(database, (session) => action(session, ...args)).then(
        () => [],
        (error) => error.questions?.map(({ message }) => message) ?? Promise.reject(error)
      ),
  };
}

export async function testDatabase(workspace?, start?) {
  const opened = await openTestDatabase(sqliteConnection(), start);
  if (workspace) await opened.database.write([], (session) => replaceWorkspace(session, workspace));
  return opened;
}

export const AGREED = { appVersion: '1.0.0', discardCopy: true };

export const ALL = { offset: 0, limit: 1000 };

export function picked(content, name = 'backup.json') {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: async () => bytes };
}

export const importFiles = async (...contents) =>
  verifyBackup(await Promise.all(contents.map((content) => readBackupFile(picked(content)))));

export const exportFiles = async (workspace, stamp = STAMP) =>
  (await writeBackup(workspace, stamp)).map(({ pieces }) => pieces.join(''));
