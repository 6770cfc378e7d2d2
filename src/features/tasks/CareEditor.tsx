// Care that was given without a task, or a correction to any that was logged.
import { useTranslation } from 'react-i18next';

import { ChoiceField, DateField, TextField } from '@/frames/editor/fields';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { CARE_TYPES } from '@/lib/model';

export function CareTypeField() {
  const { t } = useTranslation();
  return (
    <ChoiceField name="type" options={CARE_TYPES} labelOf={(type) => t(`careTypes.${type}`)} />
  );
}

export function CareEditor() {
  return (
    <RecordEditor entity="careEvents">
      <CareTypeField />
      <DateField name="at" />
      <TextField name="note" multiline />
    </RecordEditor>
  );
}
