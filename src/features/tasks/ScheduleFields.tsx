// When a task is due, for one wheel or cave or for the wheels of a round.
import { useTranslation } from 'react-i18next';

import { DateField, NumberField, useFormField } from '@/frames/editor/fields';
import type { CareTask } from '@/lib/model';
import { useReminderPermission } from '@/state/reminders';
import { Checkbox } from '@/ui/Checkbox';
import { FieldRow } from '@/ui/form/Labelled';

export function ScheduleFields() {
  const { t } = useTranslation();
  const notify = useFormField<boolean>({ name: 'notify' });
  return (
    <>
      <FieldRow>
        <DateField name="dueOn" />
        <NumberField name="repeatDays" hint={t('tasks.repeatHint')} />
      </FieldRow>
      <Checkbox label={notify.label} isTicked={notify.value} onChange={notify.setValue} />
    </>
  );
}

/** For after a save: the first task that wants a reminder asks to be allowed to give it. */
export function useAskForReminder() {
  const { permission, ask } = useReminderPermission();
  return (task: CareTask) => void (task.notify && permission === 'askable' && ask());
}
