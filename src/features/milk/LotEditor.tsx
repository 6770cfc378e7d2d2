import { draftLot, saveLot } from '@/db/milkLots';

import { DateField, TextField } from '../editing/fields';
import { RecordEditor } from '../editing/RecordEditor';
import { LotFields } from './LotFields';

export function LotEditor() {
  return (
    <RecordEditor entity="milkLots" load={draftLot} save={saveLot}>
      <DateField name="date" />
      <LotFields />
      <TextField name="notes" multiline />
    </RecordEditor>
  );
}
