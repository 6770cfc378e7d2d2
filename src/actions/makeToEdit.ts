// Everything that the make editor starts from.
import type { Session } from '@/db/database';
import { listLotsWithMilk } from '@/db/milkLots';
import { FIRST_ROW } from '@/db/paging';
import { findRecord, recordsWith } from '@/db/records';
import type { Make } from '@/lib/model';

import { type EditorRequest, unsaved } from './blank';
import { recordToEdit } from './editable';
import { repeatedFields, repeatedMilk } from './makeAgain';
import { followersOf } from './makeDates';
import { suggestLot } from './makeMilk';

const blankMake = (session: Session): Make => ({
  ...unsaved(session),
  date: session.today,
  recipeName: '',
  cultureNotes: '',
  rennetMl: null,
  setTempC: null,
  cutMinutes: null,
  cookTempC: null,
  millingPh: null,
  notes: '',
});

/** With a `makeId`, it is that make made again. */
export async function makeToEdit(session: Session, { id, makeId }: EditorRequest) {
  const source = makeId ? await findRecord(session, 'makes', makeId) : null;
  const make = id
    ? await findRecord(session, 'makes', id)
    : { ...blankMake(session), ...(source && repeatedFields(source)) };
  const blankLot = await recordToEdit(session, 'milkLots', {});
  if (!make || !blankLot) return null;
  const choices = await listLotsWithMilk(session, { search: '', makeId: make.id }, FIRST_ROW);
  return {
    make,
    blankLot,
    source: source && { ...source, milk: await repeatedMilk(session, source) },
    uses: await recordsWith(session, 'makeMilks', 'makeId', [make.id]),
    followers: (await followersOf(session, [make.id]))(make),
    hasLotsToOffer: choices.length > 0,
    suggestedLotId: id ? null : await suggestLot(session, make.date),
  };
}

export type MakeToEdit = NonNullable<Awaited<ReturnType<typeof makeToEdit>>>;
