// The make editor's values, to and from records. Each milk row carries the fields of a new lot too,
// which are used only while no existing lot is chosen.
import mapKeys from 'lodash/mapKeys';

import type { MakeDraft, MakeWithMilk } from '@/db/makeEditing';
import { newId } from '@/device/ids';
import type { Fields } from '@/lib/entities';
import { readFormValues, toFormValues } from '@/lib/form';
import { make, makeMilk, milkLot } from '@/lib/model';
import type { Checked, Problems } from '@/lib/problems';

export type MilkRow = Fields & { id: string; milkLotId: string | null; newLotId: string };
export type MakeValues = Fields & { milk: MilkRow[] };

export const newMilkRow = ({ blankLot }: MakeDraft, milkLotId: string | null): MilkRow => ({
  ...toFormValues(blankLot),
  id: newId(),
  newLotId: newId(),
  milkLotId,
  litresUsed: '',
});

export function toMakeValues(draft: MakeDraft, isNew: boolean): MakeValues {
  const milk = isNew
    ? [newMilkRow(draft, draft.suggestedLotId)]
    : draft.uses.map((use) => ({
        ...newMilkRow(draft, null),
        // Should the row be switched to new milk, that lot starts as large as the litres used.
        ...toFormValues({ ...use, volumeL: use.litresUsed }),
      }));
  return { ...toFormValues(draft.make), milk };
}

function readMilkRow(
  row: MilkRow,
  date: unknown,
  draft: MakeDraft
): Checked<MakeWithMilk['milk'][number]> {
  const stored = draft.uses.find(({ id }) => id === row.id) ?? {};
  const links = { makeId: draft.make.id, milkLotId: row.milkLotId ?? row.newLotId };
  const use = readFormValues(makeMilk, { ...row, ...links }, stored);
  if (row.milkLotId !== null) return use.problems ? use : { value: { use: use.value } };

  const lot = readFormValues(milkLot, { ...row, id: row.newLotId, date }, draft.blankLot);
  if (!use.problems && !lot.problems) return { value: { use: use.value, newLot: lot.value } };

  const problems = { ...lot.problems, ...use.problems };
  // While the volume follows the litres used, one message covers both.
  if (problems.litresUsed && row.volumeL === row.litresUsed) delete problems.volumeL;
  return { problems };
}

export function readMakeValues(
  { milk, ...values }: MakeValues,
  draft: MakeDraft
): Checked<MakeWithMilk> {
  const checked = readFormValues(make, values, draft.make);
  const problems: Problems = { ...checked.problems };
  const rows = milk.flatMap((row, index) => {
    const read = readMilkRow(row, values.date, draft);
    Object.assign(
      problems,
      mapKeys(read.problems, (_, field) => `milk.${index}.${field}`)
    );
    return read.problems ? [] : read.value;
  });
  return checked.problems || rows.length < milk.length
    ? { problems }
    : { value: { make: checked.value, milk: rows } };
}
