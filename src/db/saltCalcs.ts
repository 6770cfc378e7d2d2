// Saved salt calculations.
import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { type Owner, selectRecords } from './records';

export const listSaltCalcs = (session: Session, owner: Owner, range: RowRange) =>
  selectRecords(
    session,
    'saltCalcs',
    `WHERE ${owner.kind}Id = ? ORDER BY createdAt DESC, id ${limitedTo(range)}`,
    owner.id
  );
