// The previous workspace, set beside the current one, for looking through.
import orderBy from 'lodash/orderBy';

import type { Session } from '@/db/database';
import { readWorkspace } from '@/db/workspace';
import { differenceBetween } from '@/lib/backup/difference';
import { fold } from '@/lib/fold';
import { groupedBy } from '@/lib/grouped';
import type { Make, MakeMilk, Wheel } from '@/lib/model';

import { readCopy } from './copy';

export interface CopiedMake {
  id: string;
  search: string;
  make: Make;
  milk: MakeMilk[];
  wheels: Wheel[];
  /** How it stands to the workspace now; null if it is there unchanged. */
  standing: 'onlyHere' | 'edited' | null;
}

export async function browseCopy(session: Session) {
  const copy = await readCopy(session);
  if (!copy) return null;
  const current = await readWorkspace(session);
  const difference = await differenceBetween(current, copy.workspace);

  const currentIds = new Set(current.makes.map(({ id }) => id));
  const editedIds = new Set(difference.changedMakes.map(({ id }) => id));
  const milkOf = groupedBy(copy.workspace.makeMilks, 'makeId');
  const wheelsOf = groupedBy(copy.workspace.wheels, 'makeId');
  const makes = orderBy(copy.workspace.makes, ['date', 'createdAt'], ['desc', 'desc']).map(
    (make): CopiedMake => ({
      id: make.id,
      search: fold(make.recipeName),
      make,
      milk: milkOf(make.id),
      wheels: wheelsOf(make.id),
      standing: editedIds.has(make.id) ? 'edited' : currentIds.has(make.id) ? null : 'onlyHere',
    })
  );
  return { takenAt: copy.exportedAt, size: copy.size, difference, makes };
}
