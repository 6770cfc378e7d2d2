// A make is edited and saved together with its milk, and with any lots first entered beside it.
import differenceBy from 'lodash/differenceBy';
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { findLot, findLots, listLotsWithMilk } from '@/db/milkLots';
import { FIRST_ROW } from '@/db/paging';
import { findRecord, recordsWith } from '@/db/records';
import { deleteRows } from '@/db/rowWrites';
import { t } from '@/i18n';
import { litres } from '@/lib/figures';
import { byId } from '@/lib/grouped';
import type { Make, MakeMilk, MilkLot } from '@/lib/model';
import { RuleError } from '@/lib/problems';

import type { Outcome } from './action';
import { type EditorRequest, unsaved } from './blank';
import { recordToEdit } from './editable';
import { putRecords } from './put';

export interface MakeWithMilk {
  make: Make;
  milk: { use: MakeMilk; newLot?: MilkLot }[];
}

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

export async function makeToEdit(session: Session, { id }: EditorRequest) {
  const make = id ? await findRecord(session, 'makes', id) : blankMake(session);
  const blankLot = await recordToEdit(session, 'milkLots', {});
  if (!make || !blankLot) return null;
  const uses = await recordsWith(session, 'makeMilks', 'makeId', [make.id]);
  const [lotWithMilk] = await listLotsWithMilk(session, { search: '' }, FIRST_ROW);
  return { make, uses, blankLot, suggestedLotId: lotWithMilk?.id ?? null };
}

export type MakeToEdit = NonNullable<Awaited<ReturnType<typeof makeToEdit>>>;

/** Run once all rows are in, so that two rows from one lot are summed. */
async function refuseOverdrawn(session: Session, entries: MakeWithMilk[]): Promise<void> {
  const lotIds = entries.flatMap(({ milk }) => milk.map(({ use }) => use.milkLotId));
  const overdrawn = byId((await findLots(session, lotIds)).filter((lot) => lot.left.lt(0)));
  for (const { make, milk } of entries) {
    for (const [index, { use }] of milk.entries()) {
      if (!overdrawn.has(use.milkLotId)) continue;
      const available = await findLot(session, { id: use.milkLotId, makeId: make.id });
      const left = litres(available?.left ?? 0);
      throw new RuleError(t('milk.overdrawn', { left }), `milk.${index}.litresUsed`);
    }
  }
}

export async function saveMakes(session: Session, entries: MakeWithMilk[]): Promise<Outcome> {
  const makes = map(entries, 'make');
  const rows = entries.flatMap(({ milk }) => milk);
  const uses = map(rows, 'use');
  await putRecords(session, 'makes', makes);

  const stored = await recordsWith(session, 'makeMilks', 'makeId', map(makes, 'id'));
  await deleteRows(session, 'makeMilks', map(differenceBy(stored, uses, 'id'), 'id'));
  await putRecords(
    session,
    'milkLots',
    rows.flatMap(({ newLot }) => newLot ?? [])
  );
  await putRecords(session, 'makeMilks', uses);
  await refuseOverdrawn(session, entries);
  return {};
}
