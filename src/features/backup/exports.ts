// Writing the workspace, or its kept copy, out as backup files. Every file is written from one
// read, before any is shared.
import { recordExport } from '@/actions/lastExport';
import { describeCopy, eachCopyFile } from '@/db/copy';
import type { Database } from '@/db/database';
import { readWorkspace } from '@/db/workspace';
import { files } from '@/device/files';
import type { OutgoingFile } from '@/device/files.types';
import { storage } from '@/device/storage';
import { appVersion, now } from '@/device/system';
import { t } from '@/i18n';
import { APP } from '@/lib/backup/format';
import { fitsModel } from '@/lib/backup/verify';
import { backupFileName, fileTime, writeBackup } from '@/lib/backup/write';
import { type OnProgress, pacer, progressBetween } from '@/lib/pace';
import { RuleError } from '@/lib/problems';

export interface Export {
  parts: OutgoingFile[];
  /** That of the records in it. The copy, which no change makes old, has none. */
  revision?: number;
  isDamaged?: boolean;
  /** Once every part has gone out. */
  onSent?(): Promise<void>;
}

export type Exporter = (database: Database, onProgress: OnProgress) => Promise<Export>;

export const exportWorkspace: Exporter = async (database, onProgress) => {
  const { workspace, exportedAt, revision } = await database.read(async (session) => ({
    exportedAt: session.now,
    revision: session.revisions.records,
    workspace: await readWorkspace(session, progressBetween(onProgress, 0, 0.7)),
  }));
  const stamp = { exportedAt, appVersion: appVersion() };
  const parts = await writeBackup(workspace, stamp, progressBetween(onProgress, 0.7, 0.9));

  const written: OutgoingFile[] = [];
  const advance = pacer(parts.length, progressBetween(onProgress, 0.9, 1));
  for (const [position, { pieces }] of parts.entries()) {
    const name = backupFileName(exportedAt, { index: position + 1, of: parts.length });
    written.push(files.write(name, 'json', pieces.join('')));
    await advance(1);
  }
  // Damaged records still go out, since the file can be mended by hand, but are no good backup.
  if (!(await fitsModel(workspace))) return { parts: written, revision, isDamaged: true };
  return { parts: written, revision, onSent: () => recordExport(database, exportedAt, revision) };
};

export const exportCopy: Exporter = (database, onProgress) =>
  database.read(async (session) => {
    const copy = await describeCopy(session);
    if (!copy) throw new RuleError(t('backup.copy.none'));
    const written: OutgoingFile[] = [];
    await eachCopyFile(session, (text, index) => {
      written.push(
        files.write(
          backupFileName(copy.takenAt, { index, of: copy.parts }, 'previous'),
          'json',
          text
        )
      );
      onProgress(index / copy.parts);
    });
    return { parts: written };
  });

/** One that was set aside or, with no name, the database in use. */
export async function saveDamagedFile(name?: string): Promise<void> {
  const file = files.write(`${APP}-damaged-${fileTime(now())}.db`, 'db', await storage.read(name));
  await (files.saveToFolder ? files.saveToFolder([file]) : files.share(file));
}
