import { useTranslation } from 'react-i18next';

import { DateField, NumberField } from '@/frames/editor/fields';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { formatDay } from '@/lib/days';
import { grams } from '@/lib/figures';
import { FieldRow } from '@/ui/form/Labelled';

export function WeighingEditor() {
  const { t } = useTranslation();
  return (
    <RecordEditor
      entity="weightRecords"
      another={({ massG, at, wheelId }) => ({
        note: t('wheels.savedOne', { label: formatDay(at), mass: grams(massG) }),
        request: { wheelId, day: at },
      })}
    >
      <FieldRow>
        <NumberField name="massG" autoFocus />
        <DateField name="at" label={t('fields.date')} />
      </FieldRow>
    </RecordEditor>
  );
}
