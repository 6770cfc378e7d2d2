// A lot is a make's own when it was created in the same save as its link, and no other make uses it.
import map from 'lodash/map';

import { groupedBy } from '@/lib/grouped';

import type { Session } from './database';
import { findLots, type LotRow } from './milkLots';
import { IN_LIST } from './records';

export type OwnLot = LotRow & { makeId: string };

export async function ownLotsOf(session: Session, makeIds: string[]): Promise<OwnLot[]> {
  const links = await session.all<{ id: string; makeId: string }>(
    `SELECT DISTINCT lot.id, link.makeId
     FROM makeMilks AS link JOIN milkLots AS lot ON lot.id = link.milkLotId
     WHERE link.makeId ${IN_LIST} AND link.createdAt = lot.createdAt
       AND NOT EXISTS (SELECT 1 FROM makeMilks WHERE milkLotId = lot.id AND makeId != link.makeId)`,
    JSON.stringify(makeIds)
  );
  const linksOf = groupedBy(links, 'id');
  const lots = await findLots(session, map(links, 'id'));
  return lots.flatMap((lot) => linksOf(lot.id).map((link) => ({ ...lot, ...link })));
}

/** These go when their make does, since no milk of them ever existed apart from it. */
export const whollyUsedLotsOf = async (session: Session, makeIds: string[]) =>
  (await ownLotsOf(session, makeIds)).filter((lot) => lot.left.eq(0));
