// When a backup was last exported, and since when there have been changes that are in none.
import { writeState } from './appState';
import type { Session } from './database';
import { IN_LIST } from './records';

export const noteUnexported = (session: Session) =>
  session.run(
    `INSERT OR IGNORE INTO appState VALUES ('unexportedSince', json_quote(?))`,
    session.now
  );

/** `revision` is that of the records that went out. */
export async function noteExported(session: Session, exportedAt: string, revision: number) {
  await writeState(session, 'exportedAt', exportedAt);
  await writeState(
    session,
    'unexportedSince',
    revision === session.revisions.records ? null : exportedAt
  );
}

export const notePutOff = (session: Session) => writeState(session, 'putOffAt', session.now);

export async function readExportState(session: Session) {
  const keys = ['exportedAt', 'unexportedSince', 'putOffAt'] as const;
  const rows = await session.all<{ key: string; at: string }>(
    `SELECT key, json ->> '$' AS at FROM appState WHERE key ${IN_LIST}`,
    JSON.stringify(keys)
  );
  return Object.fromEntries(rows.map(({ key, at }) => [key, at])) as Partial<
    Record<(typeof keys)[number], string>
  >;
}
