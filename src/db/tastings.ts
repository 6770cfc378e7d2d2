// Tasting notes. A tasting's age follows both its own date and its wheel's.
import type { TastingNote, Wheel } from '@/lib/model';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { columnsOf, type Owner } from './records';

export type TastingRow = TastingNote & Pick<Wheel, 'label'>;

export const listTastings = (session: Session, owner: Owner, range: RowRange) =>
  session.all<TastingRow>(
    `SELECT ${columnsOf('tastingNotes')}, label FROM tastingNotes JOIN wheels ON wheels.id = wheelId
     WHERE ${owner.kind}Id = ? ORDER BY at DESC, tastingNotes.id ${limitedTo(range)}`,
    owner.id
  );
