// Brings a database up to this version's schema. One that cannot be is left exactly as it was.
import { type Connection, Database, type Environment, inTransaction } from './database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {}

/** The benchmark's yardstick runs under these too. */
export const SETTINGS = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA synchronous = FULL',
  'PRAGMA temp_store = MEMORY',
  'PRAGMA cache_size = -16000',
];

export async function openDatabase(
  connection: Connection,
  environment: Environment,
  migrations = MIGRATIONS
): Promise<Database> {
  await connection.exec(SETTINGS.join(';'));
  const [header] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
  const version = header?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError();

  if (version < migrations.length) {
    await inTransaction(connection, async () => {
      for (const migration of migrations.slice(version)) await connection.exec(migration);
      await connection.exec(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return new Database(connection, environment);
}
