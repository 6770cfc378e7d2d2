// Observations and salt calculations of a make or a wheel. A make's take in those of its wheels.
import type { RecordOf } from '@/lib/entities';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { columnsOf, type Owner } from './records';

const OF_MAKE_OR_ITS_WHEELS =
  'makeId = ?1 OR wheelId IN (SELECT id FROM wheels WHERE wheels.makeId = ?1)';

const newestBy =
  <E extends 'observations' | 'saltCalcs'>(entity: E, column: 'at' | 'createdAt') =>
  (session: Session, owner: Owner, range: RowRange) =>
    session.all<RecordOf<E> & { label: string | null }>(
      `SELECT ${columnsOf(entity)}, (SELECT label FROM wheels WHERE id = wheelId) AS label
       FROM ${entity} WHERE ${owner.kind === 'make' ? OF_MAKE_OR_ITS_WHEELS : 'wheelId = ?1'}
       ORDER BY ${column} DESC, id ${limitedTo(range)}`,
      owner.id
    );

export const listObservations = newestBy('observations', 'at');
export const listSaltCalcs = newestBy('saltCalcs', 'createdAt');
