// Writing the workspace, or its kept copy, out as backup files. Every file is written from one
// read, before any is shared.
import { describeCopy, eachCopyFile } from '@/db/copy';
import type { Database } from '@/db/database';
import { readWorkspace } from '@/db/workspace';
import { files } from '@/device/files';
import type { OutgoingFile } from '@/device/files.types';
import { appVersion } from '@/device/system';
import { t } from '@/i18n';
import { backupFileName, writeBackup } from '@/lib/backup/write';
import { type OnProgress, pacer, progressBetween } from '@/lib/pace';
import { RuleError } from '@/lib/problems';

export type Exporter = (database: Database, onProgress: OnProgress) => Promise<OutgoingFile[]>;

export const exportWorkspace: Exporter = async (database, onProgress) => {
  const { workspace, exportedAt } = await database.read(async (session) => ({
    exportedAt: session.now,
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
  return written;
};

export const exportCopy: Exporter = (database, onProgress) =>
  database.read(async (session) => {
    const copy = await describeCopy(session);
    if (!copy) throw new RuleError(t('backup.copy.none'));
    const written: OutgoingFile[] = [];
    await eachCopyFile(session, (text, index) => {
      written.push(
        files.write(backupFileName(copy.takenAt, { index, of: copy.parts }), 'json', text)
      );
      onProgress(index / copy.parts);
    });
    return written;
  });
