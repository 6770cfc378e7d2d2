// A make is edited and saved together with its milk, and with any lots first entered beside it.
import { t } from '@/i18n';
import { litres } from '@/lib/figures';
import type { Make, MakeMilk, MilkLot } from '@/lib/model';
import { RuleError } from '@/lib/problems';

import type { Session } from './database';
import { draftLot, findLot, listLotsWithMilk } from './milkLots';
import { draftOf, type DraftRequest, IN_LIST, putRecord, selectRecords } from './records';

export interface MakeWithMilk {
  make: Make;
  milk: { use: MakeMilk; newLot?: MilkLot }[];
}

export async function draftMake(session: Session, request: DraftRequest) {
  const make = await draftOf(session, 'makes', request, async () => ({
    date: session.today,
    recipeName: '',
    cultureNotes: '',
    rennetMl: null,
    setTempC: null,
    cutMinutes: null,
    cookTempC: null,
    millingPh: null,
    notes: '',
  }));
  const blankLot = await draftLot(session, {});
  if (!make || !blankLot) return null;

  const uses = await selectRecords(
    session,
    'makeMilks',
    'WHERE makeId = ? ORDER BY rowid',
    make.id
  );
  const [lotWithMilk] = await listLotsWithMilk(session, { search: '' }, { offset: 0, limit: 1 });
  return { make, uses, blankLot, suggestedLotId: lotWithMilk?.id ?? null };
}

export type MakeDraft = NonNullable<Awaited<ReturnType<typeof draftMake>>>;

export async function saveMake(session: Session, { make, milk }: MakeWithMilk): Promise<void> {
  await putRecord(session, 'makes', make);
  await session.run(
    `DELETE FROM makeMilks WHERE makeId = ? AND id NOT ${IN_LIST}`,
    make.id,
    JSON.stringify(milk.map(({ use }) => use.id))
  );
  for (const { use, newLot } of milk) {
    if (newLot) await putRecord(session, 'milkLots', newLot);
    await putRecord(session, 'makeMilks', use);
  }

  // Checked once all rows are in, so that two rows from one lot are summed.
  for (const [index, { use }] of milk.entries()) {
    const lot = await findLot(session, { id: use.milkLotId });
    if (!lot?.left.lt(0)) continue;
    const available = await findLot(session, { id: lot.id, makeId: make.id });
    const left = litres(available?.left ?? 0);
    throw new RuleError(t('milk.overdrawn', { left }), `milk.${index}.litresUsed`);
  }
}
