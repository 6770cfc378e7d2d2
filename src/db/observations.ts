// Observations of a make or a wheel. A make's list takes in those of its wheels.
import type { Observation } from '@/lib/model';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { columnsOf, type Owner } from './records';

export type ObservationRow = Observation & { label: string | null };

export const OF_MAKE_OR_ITS_WHEELS =
  'makeId = ?1 OR wheelId IN (SELECT id FROM wheels WHERE wheels.makeId = ?1)';

export const listObservations = (session: Session, owner: Owner, range: RowRange) =>
  session.all<ObservationRow>(
    `SELECT ${columnsOf('observations')}, (SELECT label FROM wheels WHERE id = wheelId) AS label
     FROM observations WHERE ${owner.kind === 'make' ? OF_MAKE_OR_ITS_WHEELS : 'wheelId = ?1'}
     ORDER BY at DESC, id ${limitedTo(range)}`,
    owner.id
  );
