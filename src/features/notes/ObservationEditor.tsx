import { DateField, NumberField, TextField } from '@/frames/editor/fields';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { FieldRow } from '@/ui/form/Labelled';

export function ObservationEditor() {
  return (
    <RecordEditor entity="observations">
      <TextField name="text" multiline autoFocus />
      <FieldRow>
        <NumberField name="ph" />
        <NumberField name="tempC" />
      </FieldRow>
      <DateField name="at" />
    </RecordEditor>
  );
}
