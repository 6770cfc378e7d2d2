import { DateField, TextField } from '../editing/fields';
import { RecordEditor } from '../editing/RecordEditor';
import { LotFields } from './LotFields';

export function LotEditor() {
  return (
    <RecordEditor entity="milkLots">
      <DateField name="date" />
      <LotFields />
      <TextField name="notes" multiline />
    </RecordEditor>
  );
}
