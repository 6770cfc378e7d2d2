// The milk that goes into a make. New milk is entered right here, with no trip to More.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import type { MakeToEdit } from '@/actions/makes';
import { NumberField } from '@/frames/editor/fields';
import { LookupField } from '@/frames/editor/LookupField';
import { lotLookup } from '@/frames/editor/lookups';
import { Card } from '@/ui/Card';
import { Chip, ChipRow } from '@/ui/Chip';

import { LotFields } from '../milk/LotFields';
import { type MakeValues, newMilkRow } from './makeForm';

export function MilkRows({ start }: { start: MakeToEdit }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<MakeValues>();
  const hasLotsToOffer = start.suggestedLotId !== null || start.uses.length > 0;
  const setRows = (rows: MakeValues['milk']) => void setFieldValue('milk', rows);

  return (
    <>
      {values.milk.map((row, index) => {
        const group = `milk.${index}`;
        // Until it is given a figure of its own, a new lot is as large as the litres used.
        const followWithVolume = (typed: string, previous: string) => {
          if (row.volumeL !== previous) return;
          void setFieldValue(group, { ...row, litresUsed: typed, volumeL: typed });
        };
        return (
          <Card key={row.id} title={t(row.milkLotId === null ? 'makes.newMilk' : 'milk.title')}>
            {hasLotsToOffer && (
              <LookupField
                name="milkLotId"
                group={group}
                lookup={lotLookup}
                makeId={start.make.id}
                none={t('makes.newMilk')}
              />
            )}
            <NumberField name="litresUsed" group={group} onChanged={followWithVolume} />
            {row.milkLotId === null && <LotFields group={group} />}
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
          onPress={() => setRows([...values.milk, newMilkRow(start, null)])}
        />
      </ChipRow>
    </>
  );
}
