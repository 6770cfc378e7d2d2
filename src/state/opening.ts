// Opening the database, and starting again when it is damaged or lost.
import { useQuery } from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';

import { connect } from '@/db/connection';
import type { Database } from '@/db/database';
import { NewerDatabaseError, openDatabase } from '@/db/open';
import { holdsRecords } from '@/db/workspace';
import { newId } from '@/device/ids';
import { becomeSoleInstance } from '@/device/soleInstance';
import { storage } from '@/device/storage';
import { adoptRegion, now } from '@/device/system';
import { isDamage } from '@/lib/problems';

import { useDatabase } from './WorkspaceProvider';

export type Opening =
  | { status: 'opening' | 'elsewhere' | 'newer' | 'damaged' | 'lost' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; database: Database };

/** Once for each launch: a browser's Back can remount even the root, which must not open it again. */
export const openOnce = memoize(
  async (onWaiting: () => void) => {
    adoptRegion();
    await becomeSoleInstance(onWaiting);
    await storage.prepare();
    const connection = await connect();
    return { connection, opened: openDatabase(connection, { now, newId }) };
  },
  () => 'database'
);

async function open(onWaiting: () => void): Promise<Opening> {
  try {
    const database = await (await openOnce(onWaiting)).opened;
    const isLost = storage.heldRecords() && !(await database.read(holdsRecords));
    return isLost ? { status: 'lost' } : { status: 'open', database };
  } catch (error) {
    if (error instanceof NewerDatabaseError) return { status: 'newer' };
    return isDamage(error) ? { status: 'damaged' } : { status: 'failed', error };
  }
}

let isFreshStart = false;

/** Runs once after starting again. Call it from within the tabs, after the redirect to Makes. */
export function useFreshStart(onFreshStart: () => void): void {
  useEffect(() => {
    if (isFreshStart) onFreshStart();
    isFreshStart = false;
  }, [onFreshStart]);
}

export function useOpening() {
  const [opening, setOpening] = useState<Opening>({ status: 'opening' });
  useEffect(() => void open(() => setOpening({ status: 'elsewhere' })).then(setOpening), []);

  async function openEmpty(): Promise<void> {
    setOpening({ status: 'opening' });
    storage.noteRecords(false);
    isFreshStart = true;
    setOpening(await open(noop));
  }

  async function startAgain(): Promise<void> {
    const { connection, opened } = await openOnce(noop);
    // Whatever is under way, such as a last export, ends first.
    await opened.then((database) => database.read(async () => {})).catch(noop);
    await connection.close();
    openOnce.cache.clear?.();
    await storage
      .setAside(String(Date.parse(now())))
      .then(openEmpty, (error: unknown) => setOpening({ status: 'failed', error }));
  }

  return { opening, openEmpty, startAgain };
}

/** Call it once, at the root. It is how a later launch can tell that records have been lost. */
export function useRecordsNoted(): void {
  const database = useDatabase();
  useQuery({
    queryKey: ['holds records'],
    async queryFn() {
      storage.noteRecords(await database.read(holdsRecords));
      return null;
    },
  });
}
