import { draftTasting, saveTasting } from '@/db/tastings';
import { useDraftRequest } from '@/state/useDraft';
import { FieldRow } from '@/ui/form/Labelled';

import { DateField, NumberField, TextField } from '../editing/fields';
import { LookupField } from '../editing/LookupField';
import { wheelLookup } from '../editing/lookups';
import { RecordEditor } from '../editing/RecordEditor';

export function TastingEditor() {
  const { id, makeId, wheelId } = useDraftRequest();
  return (
    <RecordEditor entity="tastingNotes" load={draftTasting} save={saveTasting}>
      {!id && !wheelId && <LookupField name="wheelId" lookup={wheelLookup} makeId={makeId} />}
      <FieldRow least={240}>
        <TextField name="texture" />
        <TextField name="flavour" />
      </FieldRow>
      <FieldRow>
        <TextField name="aroma" />
        <NumberField name="score" />
      </FieldRow>
      <DateField name="at" hasTime />
    </RecordEditor>
  );
}
