// The make editor's values, to and from records. Each milk row carries a lot's fields too, which
// count only while its lot is new or the make's own.
import mapKeys from 'lodash/mapKeys';
import pick from 'lodash/pick';

import { isUnsaved, unsaved } from '@/actions/blank';
import { movesByDefault } from '@/actions/makeDates';
import type { MakeWithMilk } from '@/actions/makes';
import type { MakeToEdit } from '@/actions/makeToEdit';
import { newId } from '@/device/ids';
import { plainNumber } from '@/i18n/numbers';
import type { Fields } from '@/lib/entities';
import { readFormValues, toFormValues } from '@/lib/form';
import type { MilkLot } from '@/lib/model';
import type { Checked, Problems } from '@/lib/problems';

export type MilkRow = Fields & {
  id: string;
  /** Null for new milk. */
  milkLotId: string | null;
  litresUsed: string;
  volumeFollows: boolean;
  /** What new milk in this row starts as, in a make that is made again. */
  ofNewMilk: Fields | null;
};

export type MakeValues = Fields & {
  milk: MilkRow[];
  /** Null until the box has been ticked or unticked by hand. */
  movesFollowers: boolean | null;
  /** In a make that is made again, until the rennet is typed. */
  keepsDose: boolean;
};

const LOT_FIELDS = ['source', 'volumeL', 'fatPct', 'proteinPct', 'animal', 'treatment'];

/** The stored link, unless other milk has been chosen for the row. */
const storedUseOf = (row: Pick<MilkRow, 'id' | 'milkLotId'>, { uses }: MakeToEdit) =>
  uses.find(({ id, milkLotId }) => id === row.id && milkLotId === row.milkLotId);

/** The lot whose fields the row edits, if there is one. */
export function lotEditedIn(
  row: Pick<MilkRow, 'id' | 'milkLotId'>,
  start: MakeToEdit
): MilkLot | undefined {
  if (row.milkLotId === null) return start.blankLot;
  const use = storedUseOf(row, start);
  return start.followers.milkLots.find(
    (lot) => lot.id === use?.milkLotId && lot.createdAt === use.createdAt
  );
}

export function milkRow(
  start: MakeToEdit,
  milkLotId: string | null,
  { id, litresUsed, ofNewMilk }: Pick<MilkRow, 'id' | 'litresUsed' | 'ofNewMilk'> = {
    id: newId(),
    litresUsed: '',
    ofNewMilk: null,
  }
): MilkRow {
  const lot = lotEditedIn({ id, milkLotId }, start);
  const volumeFollows =
    milkLotId === null || lot?.volumeL === storedUseOf({ id, milkLotId }, start)?.litresUsed;
  return {
    ...(lot && pick(toFormValues('milkLots', lot), LOT_FIELDS)),
    ...(volumeFollows && { volumeL: litresUsed }),
    ...(milkLotId === null && ofNewMilk),
    ofNewMilk,
    id,
    milkLotId,
    litresUsed,
    volumeFollows,
  };
}

function firstMilkRows(start: MakeToEdit): MilkRow[] {
  const rowOf = (
    lotId: string | null,
    litresUsed: number,
    id: string,
    ofNewMilk: Fields | null = null
  ) => milkRow(start, lotId, { id, litresUsed: plainNumber(litresUsed), ofNewMilk });
  if (!isUnsaved(start.make))
    return start.uses.map((use) => rowOf(use.milkLotId, use.litresUsed, use.id));
  if (!start.source?.milk.length) return [milkRow(start, start.suggestedLotId)];
  return start.source.milk.map((row) => rowOf(row.lotId, row.litresUsed, newId(), row.ofNewMilk));
}

export const toMakeValues = (start: MakeToEdit): MakeValues => ({
  ...toFormValues('makes', start.make),
  milk: firstMilkRows(start),
  movesFollowers: null,
  keepsDose: start.source !== null,
});

export const movesFollowers = (values: MakeValues, start: MakeToEdit): boolean =>
  values.movesFollowers ?? movesByDefault(start.followers, String(values.date));

function readMilkRow(
  row: MilkRow,
  date: string,
  start: MakeToEdit
): Checked<MakeWithMilk['milk'][number]> {
  const storedLot =
    row.milkLotId === null ? { ...start.blankLot, id: newId(), date } : lotEditedIn(row, start);
  const stored = storedUseOf(row, start) ?? {
    ...unsaved({ newId }),
    makeId: start.make.id,
    milkLotId: row.milkLotId ?? storedLot?.id,
  };
  const use = readFormValues('makeMilks', { ...stored, litresUsed: row.litresUsed }, stored);
  if (!storedLot) return use.problems ? use : { value: { use: use.value } };

  const lot = readFormValues('milkLots', { ...storedLot, ...pick(row, LOT_FIELDS) }, storedLot);
  if (!use.problems && !lot.problems) return { value: { use: use.value, lot: lot.value } };

  const problems = { ...lot.problems, ...use.problems };
  // While the volume follows the litres used, one message covers both.
  if (problems.litresUsed && row.volumeFollows) delete problems.volumeL;
  return { problems };
}

export function readMakeValues(values: MakeValues, start: MakeToEdit): Checked<MakeWithMilk> {
  const checked = readFormValues('makes', values, start.make);
  const { date } = checked.problems ? start.make : checked.value;
  const problems: Problems = { ...checked.problems };
  const milk = values.milk.flatMap((row, index) => {
    const read = readMilkRow(row, date, start);
    Object.assign(
      problems,
      mapKeys(read.problems, (_, field) => `milk.${index}.${field}`)
    );
    return read.problems ? [] : read.value;
  });
  return checked.problems || milk.length < values.milk.length
    ? { problems }
    : { value: { make: checked.value, milk, movesFollowers: movesFollowers(values, start) } };
}
