// The database file, through expo-sqlite. Only its async calls work on every platform.
import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '@/device/storage.types';

import type { Connection, SqlValue } from './database';

export async function connect(): Promise<Connection & { close(): Promise<void> }> {
  const sqlite = await openDatabaseAsync(DATABASE_NAME);
  return {
    close: () => sqlite.closeAsync(),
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
