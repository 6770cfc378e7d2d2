// The copy of the previous workspace. It is stored as the very files that an export would have
// given, so it outlives any migration, and needs no reader or writer of its own.
//
// A large value is copied many times on its way to SQLite, so a file runs over several rows, in
// the order of `part`. Its first row gives its size in `bytes`, and the others give 0.
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';

import { t } from '@/i18n';
import { Refusal } from '@/lib/backup/format';
import { type BackupFile, readBackupText } from '@/lib/backup/read';
import { type Backup, verifyBackup } from '@/lib/backup/verify';
import { writeBackup } from '@/lib/backup/write';
import { type Counts, countsOf, type Workspace } from '@/lib/entities';
import type { OnProgress } from '@/lib/pace';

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

/** Checked as an import would be. Throws a Refusal if the copy is damaged. */
export async function readCopy(session: Session, onProgress?: OnProgress): Promise<Backup | null> {
  const summary = await describeCopy(session);
  if (!summary) return null;
  try {
    const files: BackupFile[] = [];
    await eachCopyFile(session, (text, _, bytes) =>
      files.push(readBackupText(text, t('backup.copy.title'), bytes))
    );
    const copy = await verifyBackup(files, onProgress);
    if (!isEqual(countsOf(copy.workspace), summary.counts)) throw new Refusal('');
    return copy;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(t('backup.copy.damaged'), error.problems, error.hasMore);
  }
}

export const deleteCopy = (session: Session) => session.run('DELETE FROM workspaceSnapshots');

export async function replaceCopy(
  session: Session,
  workspace: Workspace,
  appVersion: string,
  onProgress?: OnProgress
): Promise<void> {
  const files = await writeBackup(workspace, { exportedAt: session.now, appVersion }, onProgress);
  await deleteCopy(session);
  const counts = JSON.stringify(countsOf(workspace));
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
      counts,
      ofRow.join('')
    );
  }
}
