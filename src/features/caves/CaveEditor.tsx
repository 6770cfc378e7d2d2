import { NumberField, TextField } from '@/frames/editor/fields';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { openFromList } from '@/frames/navigation';
import { useEditorRequest } from '@/state/useEditorStart';
import { FieldRow } from '@/ui/form/Labelled';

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
