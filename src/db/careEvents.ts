// Care that was given. A cave's own events are those that belong to no wheel.
import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { IN_LIST, type Owner, selectRecords } from './records';

const OF_CAVE_ALONE = 'caveId = ?1 AND wheelId IS NULL';

export const listCareEvents = (session: Session, owner: Owner, range: RowRange) =>
  selectRecords(
    session,
    'careEvents',
    `WHERE ${owner.kind === 'cave' ? OF_CAVE_ALONE : 'wheelId = ?1'}
     ORDER BY at DESC, rowid DESC ${limitedTo(range)}`,
    owner.id
  );

export const careOfCavesAlone = (session: Session, caveIds: string[]) =>
  selectRecords(
    session,
    'careEvents',
    `WHERE caveId ${IN_LIST} AND wheelId IS NULL`,
    JSON.stringify(caveIds)
  );
