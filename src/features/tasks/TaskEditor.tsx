import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { ChoiceField, DateField, NumberField, useFormField } from '@/frames/editor/fields';
import { LookupField } from '@/frames/editor/LookupField';
import { caveLookup, wheelLookup } from '@/frames/editor/lookups';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { type CareTask, TARGET_TYPES } from '@/lib/model';
import { useReminderPermission } from '@/state/reminders';
import { Checkbox } from '@/ui/Checkbox';
import { FieldRow } from '@/ui/form/Labelled';

import { CareTypeField } from './CareEditor';

function TargetFields() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<{ targetType: string; targetId: string | null }>();
  const kind = values.targetType as CareTask['targetType'];
  const clearTarget = (targetType: string, previous: string) => {
    if (targetType !== previous) void setValues({ ...values, targetType, targetId: null });
  };
  return (
    <>
      <ChoiceField
        name="targetType"
        options={TARGET_TYPES}
        labelOf={(option) => t(`kinds.${option}`)}
        onChanged={clearTarget}
      />
      <LookupField
        key={kind}
        name="targetId"
        label={t(`kinds.${kind}`)}
        lookup={kind === 'cave' ? caveLookup : wheelLookup}
      />
    </>
  );
}

function NotifyField() {
  const { value, label, setValue } = useFormField<boolean>({ name: 'notify' });
  return <Checkbox label={label} isTicked={value} onChange={setValue} />;
}

export function TaskEditor() {
  const { t } = useTranslation();
  const { permission, ask } = useReminderPermission();
  return (
    <RecordEditor
      entity="careTasks"
      afterSave={(task) => task.notify && permission === 'askable' && void ask()}
    >
      <CareTypeField />
      <TargetFields />
      <FieldRow>
        <DateField name="dueOn" />
        <NumberField name="repeatDays" hint={t('tasks.repeatHint')} />
      </FieldRow>
      <NotifyField />
    </RecordEditor>
  );
}
