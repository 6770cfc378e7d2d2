// A restore has two steps. The preview finds everything that it would cost; the restore then runs
// only if that preview still holds, so nothing can be lost that the person was not told of.
import isEqual from 'lodash/isEqual';

import { Database, type Revisions, type Session } from '@/db/database';
import { forgetEndedTasks } from '@/db/endedTasks';
import { noteUnexported } from '@/db/exportState';
import { readWorkspace, replaceWorkspace } from '@/db/workspace';
import { t } from '@/i18n';
import { type Difference, differenceBetween } from '@/lib/backup/difference';
import { Refusal } from '@/lib/backup/format';
import { type Backup, fitsModel } from '@/lib/backup/verify';
import type { Workspace } from '@/lib/entities';
import { type OnProgress, progressBetween } from '@/lib/pace';
import { DamageError, RuleError } from '@/lib/problems';

import { readCopy, replaceCopy } from './copy';
import { type CopyLoss, lossWithCopy } from './copyBrowsing';
import { forgetAllDrafts } from './drafts';

export interface RestorePreview {
  backup: Backup;
  isCopy: boolean;
  current: Workspace;
  revisions: Revisions;
  difference: Difference;
  /** What would go for good with the copy that this restore drops; null if nothing would. */
  lostWithCopy: CopyLoss;
}

export class StalePreviewError extends Error {}

export async function previewRestore(
  session: Session,
  source: Backup | 'copy',
  onProgress?: OnProgress
): Promise<RestorePreview> {
  const isCopy = source === 'copy';
  const readingCopy = progressBetween(onProgress, 0.6, 1);
  const current = await readWorkspace(session, progressBetween(onProgress, 0, 0.6));
  if (!(await fitsModel(current))) throw new DamageError();
  const backup = isCopy ? await readCopy(session, readingCopy) : source;
  if (!backup) throw new Refusal(t('backup.copy.none'));

  return {
    backup,
    isCopy,
    current,
    revisions: session.revisions,
    difference: await differenceBetween(current, backup.workspace),
    lostWithCopy: isCopy
      ? null
      : await lossWithCopy(session, [current, backup.workspace], readingCopy),
  };
}

/** One transaction: it saves the copy, deletes all and inserts all. */
export const restore = (
  database: Database,
  preview: RestorePreview,
  { appVersion, discardCopy }: { appVersion: string; discardCopy: boolean },
  onProgress?: OnProgress
) =>
  database.write(['records', 'copy'], async (session) => {
    if (!isEqual(session.revisions, preview.revisions)) throw new StalePreviewError();
    if (preview.lostWithCopy && !discardCopy) throw new RuleError(t('backup.drop.required'));

    await noteUnexported(session);
    await forgetAllDrafts(session);
    await forgetEndedTasks(session);
    await replaceCopy(session, preview.current, appVersion, progressBetween(onProgress, 0, 0.2));
    await replaceWorkspace(session, preview.backup.workspace, progressBetween(onProgress, 0.2, 1));
  });
