import { useFormikContext } from 'formik';

import { findWheel } from '@/db/wheels';
import { DateField, NumberField, TextField } from '@/frames/editor/fields';
import { LookupField } from '@/frames/editor/LookupField';
import { wheelLookup } from '@/frames/editor/lookups';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { useRead } from '@/state/queries';
import { useEditorRequest } from '@/state/useEditorStart';
import { FieldRow } from '@/ui/form/Labelled';

/** A saved tasting can move to another wheel of the same make. */
function SavedWheelField() {
  const { wheelId } = useFormikContext<{ wheelId: string }>().initialValues;
  const { data: wheel } = useRead(findWheel, wheelId, { once: true });
  return <LookupField name="wheelId" lookup={wheelLookup} makeId={wheel?.makeId} />;
}

export function TastingEditor() {
  const { id, makeId, wheelId } = useEditorRequest();
  return (
    <RecordEditor entity="tastingNotes">
      {id && <SavedWheelField />}
      {!id && !wheelId && <LookupField name="wheelId" lookup={wheelLookup} makeId={makeId} />}
      <FieldRow least={240}>
        <TextField name="texture" />
        <TextField name="flavour" />
      </FieldRow>
      <FieldRow>
        <TextField name="aroma" />
        <NumberField name="score" />
      </FieldRow>
      <DateField name="at" />
    </RecordEditor>
  );
}
