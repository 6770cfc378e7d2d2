// The copy of the previous workspace, stored as backup files.
//
// A large value is copied many times on its way to SQLite, so a file runs over several rows, in
// the order of `part`. Its first row gives its size in `bytes`, and the others give 0.
import chunk from 'lodash/chunk';

import type { BackupText } from '@/lib/backup/write';
import type { Counts } from '@/lib/entities';

import type { Session } from './database';

/** Some thousands of records, or about a megabyte. */
const PIECES_TO_A_ROW = 16;

export interface CopySummary {
  takenAt: string;
  bytes: number;
  parts: number;
  counts: Counts;
}

export async function describeCopy(session: Session): Promise<CopySummary | null> {
  const row = await session.first<Omit<CopySummary, 'counts'> & { counts: string }>(
    `SELECT takenAt, sum(bytes) AS bytes, sum(bytes > 0) AS parts, counts FROM workspaceSnapshots
     HAVING count(*) > 0`
  );
  return row && { ...row, counts: JSON.parse(row.counts) as Counts };
}

/** Each stored file in turn, counted from 1. Only one is held in memory at a time. */
export async function eachCopyFile(
  session: Session,
  visit: (text: string, index: number, bytes: number) => void
): Promise<void> {
  const starts = await session.all<{ part: number; bytes: number }>(
    'SELECT part, bytes FROM workspaceSnapshots WHERE bytes > 0 ORDER BY part'
  );
  for (const [position, { part, bytes }] of starts.entries()) {
    const rows = await session.all<{ payload: string }>(
      'SELECT payload FROM workspaceSnapshots WHERE part >= ? AND part < coalesce(?, part + 1) ORDER BY part',
      part,
      starts[position + 1]?.part ?? null
    );
    visit(rows.map(({ payload }) => payload).join(''), position + 1, bytes);
  }
}

export const clearCopy = (session: Session) => session.run('DELETE FROM workspaceSnapshots');

export async function storeCopy(
  session: Session,
  files: BackupText[],
  counts: Counts
): Promise<void> {
  await clearCopy(session);
  const rows = files.flatMap(({ pieces, bytes }) =>
    chunk(pieces, PIECES_TO_A_ROW).map((ofRow, index) => ({
      ofRow,
      bytes: index === 0 ? bytes : 0,
    }))
  );
  for (const [position, { ofRow, bytes }] of rows.entries()) {
    await session.run(
      `INSERT INTO workspaceSnapshots
         (id, takenAt, createdAt, updatedAt, reason, part, bytes, counts, payload)
       VALUES (?1, ?2, ?2, ?2, 'pre-restore', ?3, ?4, ?5, ?6)`,
      session.newId(),
      session.now,
      position + 1,
      bytes,
      JSON.stringify(counts),
      ofRow.join('')
    );
  }
}
