// The database file, through expo-sqlite. Only its async calls work on every platform.
import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection, SqlValue } from './database';

export async function connect(): Promise<Connection> {
  const sqlite = await openDatabaseAsync('cheese-log.db');
  return {
    exec: (sql) => sqlite.execAsync(sql),
    async all<Row>(sql: string, params: SqlValue[]) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        return await (await statement.executeAsync<Row>(params)).getAllAsync();
      } finally {
        // After a failure this throws too, and on web its error would hide the real one.
        await statement.finalizeAsync().catch(() => {});
      }
    },
  };
}
