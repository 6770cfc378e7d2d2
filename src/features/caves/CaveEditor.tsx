import { NumberField, TextField } from '@/frames/editor/fields';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { openFromList } from '@/frames/navigation';
import { useEditorRequest } from '@/state/useEditorStart';
import { FieldRow } from '@/ui/form/Labelled';

export function CaveEditor() {
  const request = useEditorRequest();
  const isNew = !request.id;
  // A cave that is added in order to move a wheel leads back to that move.
  const opensAfterwards = isNew && !request.wheelId;
  return (
    <RecordEditor
      entity="caves"
      afterSave={opensAfterwards ? ({ id }) => openFromList('/caves', id) : undefined}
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
