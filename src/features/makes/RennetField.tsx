// In a make that is made again, the rennet keeps its dose as the litres change, until it is typed.
import { useFormikContext } from 'formik';
import get from 'lodash/get';
import map from 'lodash/map';
import { useEffect } from 'react';

import type { MakeToEdit } from '@/actions/makeToEdit';
import { NumberField } from '@/frames/editor/fields';
import { plainNumber, rounded } from '@/i18n/numbers';
import { sum } from '@/lib/decimal';
import { PLACES } from '@/lib/figures';
import { readNumber } from '@/lib/typedNumber';

import type { MakeValues, MilkRow } from './makeForm';

function atSameDose(source: NonNullable<MakeToEdit['source']>, rows: MilkRow[]): string | null {
  const before = sum(map(source.milk, 'litresUsed'));
  const after = sum(rows.map((row) => get(readNumber(row.litresUsed, 'L'), 'value') ?? 0));
  if (source.rennetMl === null || before.eq(0) || after.lte(0)) return null;
  return plainNumber(
    after.eq(before)
      ? source.rennetMl
      : rounded(after.times(source.rennetMl).div(before), PLACES.rennet)
  );
}

export function RennetField({ source }: Pick<MakeToEdit, 'source'>) {
  const { values, setFieldValue } = useFormikContext<MakeValues>();
  const dosed = source && values.keepsDose ? atSameDose(source, values.milk) : null;
  const isBehind = dosed !== null && dosed !== values.rennetMl;
  useEffect(() => {
    if (isBehind) void setFieldValue('rennetMl', dosed);
  }, [dosed, isBehind, setFieldValue]);
  return (
    <NumberField name="rennetMl" onChanged={() => void setFieldValue('keepsDose', false, false)} />
  );
}
