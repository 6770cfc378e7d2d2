// The copy of the previous workspace. It is kept as the very files that an export would have given,
// so it outlives any migration, and needs no reader or writer of its own.
import isEqual from 'lodash/isEqual';

import { clearCopy, describeCopy, eachCopyFile, storeCopy } from '@/db/copy';
import type { Database, Session } from '@/db/database';
import { t } from '@/i18n';
import { Refusal } from '@/lib/backup/format';
import { type BackupFile, readBackupText } from '@/lib/backup/read';
import { type Backup, verifyBackup } from '@/lib/backup/verify';
import { writeBackup } from '@/lib/backup/write';
import { countsOf, type Workspace } from '@/lib/entities';
import type { OnProgress } from '@/lib/pace';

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

export const deleteCopy = (database: Database) => database.write(['copy'], clearCopy);

export async function replaceCopy(
  session: Session,
  workspace: Workspace,
  appVersion: string,
  onProgress?: OnProgress
): Promise<void> {
  const files = await writeBackup(workspace, { exportedAt: session.now, appVersion }, onProgress);
  await storeCopy(session, files, countsOf(workspace));
}
