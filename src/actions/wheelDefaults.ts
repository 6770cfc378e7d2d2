// A new wheel takes after its make's last one, or else goes where the last wheel went.
import { listCaves } from '@/db/caves';
import type { Session } from '@/db/database';
import { newestMake } from '@/db/makes';
import { findRecord } from '@/db/records';
import { highestLabelNumber, lastAddedWheel, newestWheel } from '@/db/wheels';
import { isActive, type Make } from '@/lib/model';
import { firstLabel, labelAfter, recipeInitial } from '@/lib/wheelLabels';

import type { Defaults } from './blank';

async function labelForFirstWheel(session: Session, make: Make): Promise<string> {
  const initial = recipeInitial(make.recipeName);
  return firstLabel(initial, (await highestLabelNumber(session, initial)) + 1);
}

async function usualCave(session: Session): Promise<string | null> {
  const newest = await newestWheel(session);
  if (newest?.caveId) return newest.caveId;
  const [only, second] = await listCaves(session, { search: '' }, { offset: 0, limit: 2 });
  return only && !second ? only.id : null;
}

export const wheelDefaults: Defaults<'wheels'> = async (session, { makeId }) => {
  const make = await (makeId ? findRecord(session, 'makes', makeId) : newestMake(session));
  if (!make) return null;
  const sibling = await lastAddedWheel(session, make.id);
  return {
    makeId: make.id,
    caveId: sibling ? sibling.caveId : await usualCave(session),
    label: sibling ? labelAfter(sibling.label) : await labelForFirstWheel(session, make),
    shape: sibling?.shape ?? null,
    originalMassG: null,
    formedOn: sibling?.formedOn ?? make.date,
    status: sibling && isActive(sibling.status) ? sibling.status : 'aging',
  };
};
