// The make editor's values, to and from records. Each milk row carries the fields of a new lot too,
// which are used only while no existing lot is chosen.
import mapKeys from 'lodash/mapKeys';

import { unsaved } from '@/actions/blank';
import type { MakeToEdit, MakeWithMilk } from '@/actions/makes';
import { newId } from '@/device/ids';
import { plainNumber } from '@/i18n/numbers';
import type { Fields } from '@/lib/entities';
import { readFormValues, toFormValues } from '@/lib/form';
import type { Checked, Problems } from '@/lib/problems';

export type MilkRow = Fields & { id: string; milkLotId: string | null; newLotId: string };
export type MakeValues = Fields & { milk: MilkRow[] };

export const newMilkRow = ({ blankLot }: MakeToEdit, milkLotId: string | null): MilkRow => ({
  ...toFormValues('milkLots', blankLot),
  id: newId(),
  newLotId: newId(),
  milkLotId,
  litresUsed: '',
});

export function toMakeValues(start: MakeToEdit, isNew: boolean): MakeValues {
  const milk = isNew
    ? [newMilkRow(start, start.suggestedLotId)]
    : start.uses.map((use) => ({
        ...newMilkRow(start, null),
        // Should the row be switched to new milk, that lot starts as large as the litres used.
        volumeL: plainNumber(use.litresUsed),
        ...toFormValues('makeMilks', use),
      }));
  return { ...toFormValues('makes', start.make), milk };
}

function readMilkRow(
  row: MilkRow,
  date: unknown,
  start: MakeToEdit
): Checked<MakeWithMilk['milk'][number]> {
  const stored = start.uses.find(({ id }) => id === row.id) ?? {};
  const links = { makeId: start.make.id, milkLotId: row.milkLotId ?? row.newLotId };
  const use = readFormValues('makeMilks', { ...row, ...links }, stored);
  if (row.milkLotId !== null) return use.problems ? use : { value: { use: use.value } };

  const lot = readFormValues(
    'milkLots',
    { ...row, ...unsaved({ newId: () => row.newLotId }), date },
    start.blankLot
  );
  if (!use.problems && !lot.problems) return { value: { use: use.value, newLot: lot.value } };

  const problems = { ...lot.problems, ...use.problems };
  // While the volume follows the litres used, one message covers both.
  if (problems.litresUsed && row.volumeL === row.litresUsed) delete problems.volumeL;
  return { problems };
}

export function readMakeValues(
  { milk, ...values }: MakeValues,
  start: MakeToEdit
): Checked<MakeWithMilk> {
  const checked = readFormValues('makes', values, start.make);
  const problems: Problems = { ...checked.problems };
  const rows = milk.flatMap((row, index) => {
    const read = readMilkRow(row, values.date, start);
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
