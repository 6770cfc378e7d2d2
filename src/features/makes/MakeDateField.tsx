// A make's date, and what follows from it: the milk suggested for a new make, and for a stored
// one the records that can move with it.
import { useFormikContext } from 'formik';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnsaved } from '@/actions/blank';
import { suggestLot } from '@/actions/makeMilk';
import type { MakeToEdit } from '@/actions/makeToEdit';
import { DateField } from '@/frames/editor/fields';
import { daysBetween } from '@/lib/days';
import { listed } from '@/lib/figures';
import { useDatabase } from '@/state/WorkspaceProvider';
import { Checkbox } from '@/ui/Checkbox';

import { type MakeValues, type MilkRow, milkRow, movesFollowers } from './makeForm';

export function MakeDateField({ start }: { start: MakeToEdit }) {
  const { setValues } = useFormikContext<MakeValues>();
  const database = useDatabase();
  const suggested = useRef(start.suggestedLotId);

  const suggestFor = async (day: string) => {
    if (!isUnsaved(start.make) || start.source || day === '') return;
    const after = await database.read((session) => suggestLot(session, day));
    const before = suggested.current;
    suggested.current = after;
    const isAsSuggested = (row: MilkRow, index: number) =>
      index === 0 &&
      row.milkLotId === before &&
      (before !== null || isEqual(row, milkRow(start, null, row)));
    await setValues((values) => ({
      ...values,
      milk: values.milk.map((row, index) =>
        isAsSuggested(row, index) ? milkRow(start, after, row) : row
      ),
    }));
  };
  return <DateField name="date" onChanged={(day) => void suggestFor(day).catch(console.warn)} />;
}

export function MoveFollowersField({ start }: { start: MakeToEdit }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<MakeValues>();
  const { milkLots, wheels, observations } = start.followers;
  const days = values.date ? daysBetween(start.make.date, String(values.date)) : 0;
  const records = listed(
    compact([
      milkLots.length > 0 && t('makes.itsMilk'),
      wheels.length > 0 && t('counted.wheels', { count: wheels.length }),
      observations.length > 0 && t('counted.observations', { count: observations.length }),
    ])
  );
  if (days === 0 || records === '') return null;
  return (
    <Checkbox
      label={t(days < 0 ? 'makes.moveEarlier' : 'makes.moveLater', {
        records,
        count: Math.abs(days),
      })}
      isTicked={movesFollowers(values, start)}
      onChange={(isTicked) => void setFieldValue('movesFollowers', isTicked)}
    />
  );
}
