import { DateField, TextField } from '@/frames/editor/fields';
import { RecordEditor } from '@/frames/editor/RecordEditor';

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
