// Drafts, each under the name of its editor and of the record or owner that it was opened for.
import { forgetStateUnder, readState, writeState } from '@/db/appState';
import type { Database, Session } from '@/db/database';
import type { Draft } from '@/lib/drafts';

const PREFIX = 'draft ';

export const readDraft = (session: Session, name: string) =>
  readState<Draft>(session, PREFIX + name);

export const forgetDraft = (session: Session, name: string) =>
  writeState(session, PREFIX + name, null);

export const forgetAllDrafts = (session: Session) => forgetStateUnder(session, PREFIX);

/**
 * Gives a way to keep a draft, or with null to forget it. Keystrokes that come while a write is
 * waiting its turn share that write.
 */
export function draftKeeper(database: Database, name: string) {
  let latest: Draft | null = null;
  let isWaiting = false;
  return async (draft: Draft | null): Promise<void> => {
    latest = draft;
    if (isWaiting) return;
    isWaiting = true;
    void database.read(async () => (isWaiting = false));
    await database.write([], (session) => writeState(session, PREFIX + name, latest));
  };
}
