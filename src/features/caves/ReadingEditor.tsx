import { FieldRow } from '@/ui/form/Labelled';

import { DateField, NumberField } from '../editing/fields';
import { RecordEditor } from '../editing/RecordEditor';

export function ReadingEditor() {
  return (
    <RecordEditor entity="climateReadings">
      <FieldRow>
        <NumberField name="tempC" autoFocus />
        <NumberField name="humidityPct" />
      </FieldRow>
      <DateField name="at" />
    </RecordEditor>
  );
}
