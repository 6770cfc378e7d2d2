// What the app remembers that is not a record, such as drafts. It is no part of a backup or an Undo.
import type { Session } from './database';

export async function readState<Value>(session: Session, key: string): Promise<Value | null> {
  const row = await session.first<{ json: string }>('SELECT json FROM appState WHERE key = ?', key);
  return row && (JSON.parse(row.json) as Value);
}

/** Null forgets it. */
export const writeState = (session: Session, key: string, value: unknown) =>
  value === null
    ? session.run('DELETE FROM appState WHERE key = ?', key)
    : session.run('REPLACE INTO appState VALUES (?, ?)', key, JSON.stringify(value));

export const forgetStateUnder = (session: Session, prefix: string) =>
  session.run('DELETE FROM appState WHERE instr(key, ?) = 1', prefix);
