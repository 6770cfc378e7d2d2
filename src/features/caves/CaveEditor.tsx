import { useEditorRequest } from '@/state/useEditorStart';
import { FieldRow } from '@/ui/form/Labelled';

import { NumberField, TextField } from '../editing/fields';
import { RecordEditor } from '../editing/RecordEditor';
import { openFromList } from '../shell/navigation';

export function CaveEditor() {
  const isNew = !useEditorRequest().id;
  return (
    <RecordEditor
      entity="caves"
      afterSave={isNew ? ({ id }) => openFromList('/caves', id) : undefined}
    >
      <FieldRow least={240}>
        <TextField name="name" autoFocus={isNew} />
        <NumberField name="targetTempC" />
      </FieldRow>
      <FieldRow>
        <NumberField name="targetHumidityMin" />
        <NumberField name="targetHumidityMax" />
      </FieldRow>
      <TextField name="notes" multiline />
    </RecordEditor>
  );
}
