// A restore has two steps. The preview finds everything that it would cost; the restore then runs
// only if that preview still holds, so nothing can be lost that the person was not told of.
import { t } from '@/i18n';
import { type Difference, differenceBetween, foundOnlyIn } from '@/lib/backup/difference';
import { Refusal } from '@/lib/backup/format';
import type { Backup } from '@/lib/backup/verify';
import { type Counts, totalOf, type Workspace } from '@/lib/entities';
import { type OnProgress, within } from '@/lib/pace';
import { RuleError } from '@/lib/problems';

import { readCopy, replaceCopy } from './copy';
import type { Session } from './database';
import { readWorkspace, replaceWorkspace } from './workspace';

export interface RestorePreview {
  backup: Backup;
  isCopy: boolean;
  current: Workspace;
  revision: number;
  difference: Difference;
  /** What would go for good with the copy that this restore drops; null if nothing would. */
  lostWithCopy: Counts | 'unreadable' | null;
}

export class StalePreviewError extends Error {}

async function lossWithCopy(session: Session, survivors: Workspace[], onProgress: OnProgress) {
  try {
    const copy = await readCopy(session, onProgress);
    const counts = copy && (await foundOnlyIn(copy.workspace, survivors));
    return counts && totalOf(counts) > 0 ? counts : null;
  } catch (error) {
    if (error instanceof Refusal) return 'unreadable';
    throw error;
  }
}

export async function previewRestore(
  session: Session,
  source: Backup | 'copy',
  onProgress?: OnProgress
): Promise<RestorePreview> {
  const isCopy = source === 'copy';
  const readingCopy = within(onProgress, 0.6, 1);
  const current = await readWorkspace(session, within(onProgress, 0, 0.6));
  const backup = isCopy ? await readCopy(session, readingCopy) : source;
  if (!backup) throw new Refusal(t('backup.copy.none'));

  return {
    backup,
    isCopy,
    current,
    revision: session.revision,
    difference: await differenceBetween(current, backup.workspace),
    lostWithCopy: isCopy
      ? null
      : await lossWithCopy(session, [current, backup.workspace], readingCopy),
  };
}

/** Run it as one write: it saves the copy, deletes all and inserts all. */
export async function restore(
  session: Session,
  preview: RestorePreview,
  { appVersion, discardCopy }: { appVersion: string; discardCopy: boolean },
  onProgress?: OnProgress
): Promise<void> {
  if (session.revision !== preview.revision) throw new StalePreviewError();
  if (preview.lostWithCopy && !discardCopy) throw new RuleError(t('backup.drop.required'));

  await replaceCopy(session, preview.current, appVersion, within(onProgress, 0, 0.2));
  await replaceWorkspace(session, preview.backup.workspace, within(onProgress, 0.2, 1));
}
