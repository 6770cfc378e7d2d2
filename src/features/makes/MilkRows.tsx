// The milk that goes into a make. New milk is entered right here, with no trip to More.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import type { MakeToEdit } from '@/actions/makeToEdit';
import { NumberField } from '@/frames/editor/fields';
import { LookupField } from '@/frames/editor/LookupField';
import { lotLookup, ownLotLookup } from '@/frames/editor/lookups';
import { Card } from '@/ui/Card';
import { Chip, ChipRow } from '@/ui/Chip';

import { LotFields } from '../milk/LotFields';
import { lotEditedIn, type MakeValues, type MilkRow, milkRow } from './makeForm';

export function MilkRows({ start }: { start: MakeToEdit }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<MakeValues>();
  const setRows = (rows: MakeValues['milk']) => void setFieldValue('milk', rows);

  return (
    <>
      {values.milk.map((row, index) => {
        const group = `milk.${index}`;
        const setRow = (next: MilkRow) => void setFieldValue(group, next);
        const followWithVolume = (typed: string) => {
          if (row.volumeFollows) setRow({ ...row, litresUsed: typed, volumeL: typed });
        };
        const takeMilk = (lotId: string | null) => {
          if (lotId !== row.milkLotId) setRow(milkRow(start, lotId, row));
        };
        return (
          <Card key={row.id} title={t(row.milkLotId === null ? 'makes.newMilk' : 'milk.title')}>
            {(start.hasLotsToOffer || row.milkLotId !== null) && (
              <LookupField
                name="milkLotId"
                group={group}
                lookup={lotEditedIn(row, start) ? ownLotLookup : lotLookup}
                makeId={start.make.id}
                none={t('makes.newMilk')}
                onChanged={takeMilk}
              />
            )}
            <NumberField name="litresUsed" group={group} onChanged={followWithVolume} />
            {lotEditedIn(row, start) && (
              <LotFields
                group={group}
                onVolumeTyped={(volumeL) => setRow({ ...row, volumeL, volumeFollows: false })}
              />
            )}
            {values.milk.length > 1 && (
              <ChipRow>
                <Chip
                  label={t('makes.removeMilk')}
                  icon="x"
                  onPress={() => setRows(values.milk.filter((other) => other !== row))}
                />
              </ChipRow>
            )}
          </Card>
        );
      })}
      <ChipRow>
        <Chip
          label={t('makes.addMilk')}
          icon="plus"
          onPress={() => setRows([...values.milk, milkRow(start, null)])}
        />
      </ChipRow>
    </>
  );
}
