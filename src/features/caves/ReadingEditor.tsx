import { draftReading } from '@/db/climate';
import { questionTime } from '@/db/records';
import { FieldRow } from '@/ui/form/Labelled';

import { DateField, NumberField } from '../editing/fields';
import { RecordEditor } from '../editing/RecordEditor';

export function ReadingEditor() {
  return (
    <RecordEditor entity="climateReadings" load={draftReading} question={questionTime}>
      <FieldRow>
        <NumberField name="tempC" autoFocus />
        <NumberField name="humidityPct" />
      </FieldRow>
      <DateField name="at" hasTime />
    </RecordEditor>
  );
}
