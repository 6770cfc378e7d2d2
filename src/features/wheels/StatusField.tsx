// A wheel's status, with what changing it will do to the wheel's tasks.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/db/database';
import { endedTasksOf } from '@/db/endedTasks';
import { openTasksOf } from '@/db/tasks';
import { ChoiceField } from '@/frames/editor/fields';
import { isActive, STATUSES, type Wheel } from '@/lib/model';
import { useRead } from '@/state/queries';
import { Notice } from '@/ui/Notice';

const tasksAtStake = async (session: Session, id: string) => ({
  ending: (await openTasksOf(session, 'wheel', [id])).length,
  reopening: (await endedTasksOf(session, [id])).length,
});

export function StatusField() {
  const { t } = useTranslation();
  const { initialValues: stored, values } = useFormikContext<Wheel>();
  const { data: tasks } = useRead(tasksAtStake, stored.id, { once: true });
  const effect = isActive(values.status) ? 'reopening' : 'ending';
  const count = isActive(values.status) === isActive(stored.status) ? 0 : (tasks?.[effect] ?? 0);
  return (
    <>
      <ChoiceField name="status" options={STATUSES} labelOf={(status) => t(`statuses.${status}`)} />
      {count > 0 && <Notice message={t(`wheels.tasks.${effect}`, { count })} />}
    </>
  );
}
