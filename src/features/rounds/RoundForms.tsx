// Moving the wheels of a round, changing their status, and planning their care.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { changeStatus, moveWheels, planCare, unplanned } from '@/actions/rounds';
import { CareTypeField } from '@/features/tasks/CareForm';
import { ScheduleFields, useAskForReminder } from '@/features/tasks/ScheduleFields';
import { CaveChoice } from '@/features/wheels/MoveEditor';
import { EditorForm, type WaysOut } from '@/frames/editor/EditorForm';
import { ChoiceField } from '@/frames/editor/fields';
import { t } from '@/i18n';
import type { Fields } from '@/lib/entities';
import { readFormValues, toFormValues } from '@/lib/form';
import { type CareTask, type Status, STATUSES } from '@/lib/model';
import type { Checked } from '@/lib/problems';
import { useRead } from '@/state/queries';
import { Notice } from '@/ui/Notice';

interface Props extends WaysOut {
  wheelIds: string[];
}

/** The wheels may differ, so nothing is chosen to begin with. Null is a choice: no cave. */
const UNCHOSEN = '';

const chosen =
  <Value,>(field: string) =>
  (values: Fields): Checked<Value> =>
    values[field] === UNCHOSEN
      ? { problems: { [field]: t('rounds.chooseOne') } }
      : { value: values[field] as Value };

export function MoveForm({ wheelIds, ...waysOut }: Props) {
  return (
    <EditorForm
      entity="wheels"
      initialValues={{ caveId: UNCHOSEN }}
      read={chosen<string | null>('caveId')}
      save={(session, caveId) => moveWheels(session, wheelIds, caveId)}
      {...waysOut}
    >
      <CaveChoice wheelId={wheelIds[0]} />
    </EditorForm>
  );
}

export function StatusForm({ wheelIds, ...waysOut }: Props) {
  const { t } = useTranslation();
  return (
    <EditorForm
      entity="wheels"
      initialValues={{ status: UNCHOSEN }}
      read={chosen<Status>('status')}
      save={(session, status) => changeStatus(session, wheelIds, status)}
      {...waysOut}
    >
      <ChoiceField name="status" options={STATUSES} labelOf={(status) => t(`statuses.${status}`)} />
    </EditorForm>
  );
}

function AlreadyPlanned({ wheelIds }: Pick<Props, 'wheelIds'>) {
  const { t } = useTranslation();
  const { type } = useFormikContext<CareTask>().values;
  const { data: left = wheelIds } = useRead(
    unplanned,
    { wheelIds, type },
    { keepPrevious: true, once: true }
  );
  const count = wheelIds.length - left.length;
  return count > 0 && <Notice message={t('rounds.alreadyPlanned', { count })} />;
}

export function PlanForm({ start, wheelIds, ...waysOut }: Props & { start: CareTask }) {
  return (
    <EditorForm
      entity="careTasks"
      initialValues={toFormValues('careTasks', start)}
      read={(values) => readFormValues('careTasks', { ...values, targetId: wheelIds[0] }, start)}
      save={(session, task: CareTask) => planCare(session, task, wheelIds)}
      afterSave={useAskForReminder()}
      {...waysOut}
    >
      <CareTypeField />
      <ScheduleFields />
      <AlreadyPlanned wheelIds={wheelIds} />
    </EditorForm>
  );
}
