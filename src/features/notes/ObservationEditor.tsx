import { FieldRow } from '@/ui/form/Labelled';

import { DateField, NumberField, TextField } from '../editing/fields';
import { RecordEditor } from '../editing/RecordEditor';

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
