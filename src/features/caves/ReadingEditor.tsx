import { DateField, NumberField } from '@/frames/editor/fields';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { FieldRow } from '@/ui/form/Labelled';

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
