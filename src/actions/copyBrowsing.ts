// The previous workspace, set beside the current one.
import flatMap from 'lodash/flatMap';

import type { Session } from '@/db/database';
import { readWorkspace } from '@/db/workspace';
import { foundOnlyIn, type Loss } from '@/lib/backup/difference';
import { familiesOf } from '@/lib/backup/families';
import { Refusal } from '@/lib/backup/format';
import { countLocated } from '@/lib/backup/lineage';
import type { Workspace } from '@/lib/entities';
import type { OnProgress } from '@/lib/pace';

import { readCopy } from './copy';

export async function browseCopy(session: Session) {
  const copy = await readCopy(session);
  if (!copy) return null;
  const families = await familiesOf(copy.workspace, await readWorkspace(session));
  return {
    takenAt: copy.exportedAt,
    families,
    onlyHere: countLocated(flatMap(families, 'missing')),
  };
}

export type CopyLoss = Loss | 'unreadable' | null;

/** What would go for good with the copy, if only these workspaces were left; null if nothing would. */
export async function lossWithCopy(
  session: Session,
  survivors: Workspace[],
  onProgress?: OnProgress
): Promise<CopyLoss> {
  try {
    const copy = await readCopy(session, onProgress);
    return copy && (await foundOnlyIn(copy.workspace, survivors));
  } catch (error) {
    if (error instanceof Refusal) return 'unreadable';
    throw error;
  }
}
