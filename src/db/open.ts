// Brings a database up to this version's schema. One that cannot be is left exactly as it was.
import inRange from 'lodash/inRange';
import isString from 'lodash/isString';

import { DamageError } from '@/lib/problems';

import { type Connection, Database, type Environment, inTransaction } from './database';
import { type Migration, MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {}

const BEYOND_ANY_VERSION = 100_000;

/** The benchmark's yardstick runs under these too. */
export const SETTINGS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA synchronous = FULL',
  'PRAGMA temp_store = MEMORY',
  'PRAGMA cache_size = -16000',
];

/**
 * As https://sqlite.org/lang_altertable.html sets out. With foreign keys on, rebuilding a table would
 * delete its children, and they can be turned off only outside a transaction.
 */
async function migrate(connection: Connection, steps: Migration[], version: number): Promise<void> {
  await connection.exec('PRAGMA foreign_keys = OFF');
  try {
    await inTransaction(connection, async () => {
      for (const step of steps) await (isString(step) ? connection.exec(step) : step(connection));
      const [broken] = await connection.all<{ table: string }>('PRAGMA foreign_key_check', []);
      if (broken) throw new Error(`foreign_key_check failed in ${broken.table}`);
      await connection.exec(`PRAGMA user_version = ${version}`);
    });
  } finally {
    await connection.exec('PRAGMA foreign_keys = ON');
  }
}

export async function openDatabase(
  connection: Connection,
  environment: Environment,
  migrations = MIGRATIONS
): Promise<Database> {
  await connection.exec(SETTINGS.join(';'));
  const [header] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = header?.user_version ?? 0;
  if (!inRange(version, BEYOND_ANY_VERSION)) throw new DamageError();
  if (version > migrations.length) throw new NewerDatabaseError();

  if (version < migrations.length) {
    await migrate(connection, migrations.slice(version), migrations.length);
  }
  return new Database(connection, environment);
}
