// The form for care, on one wheel or cave or on the wheels of a round.
import { useFormikContext } from 'formik';
import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';

import { isUnsaved } from '@/actions/blank';
import { saveCare } from '@/actions/care';
import { wheelTurnsFor } from '@/actions/caveTurns';
import { careOfEach } from '@/actions/rounds';
import { settlementsOf } from '@/actions/settling';
import type { Session } from '@/db/database';
import { EditorForm, type WaysOut } from '@/frames/editor/EditorForm';
import { ChoiceField, DateField, TextField } from '@/frames/editor/fields';
import { formatDay } from '@/lib/days';
import type { Fields } from '@/lib/entities';
import { readFormValues, toFormValues } from '@/lib/form';
import { CARE_TYPES, type CareEvent } from '@/lib/model';
import type { Checked } from '@/lib/problems';
import { useRead } from '@/state/queries';
import { Checkbox } from '@/ui/Checkbox';
import { Text } from '@/ui/Text';

interface Props {
  start: CareEvent;
  wheelIds?: string[];
}

const eventsOf = (session: Session, care: CareEvent, wheelIds?: string[]) =>
  wheelIds ? careOfEach(session, care, wheelIds) : [care];

async function whatFollows(session: Session, { start, wheelIds }: Props) {
  const events = eventsOf(session, start, wheelIds);
  const [early, due] = partition(await settlementsOf(session, events), 'isEarly');
  return {
    early: early.length,
    firstDue: early[0]?.task.dueOn,
    due: due.length,
    turns: (await wheelTurnsFor(session, events)).length,
  };
}

function WhatFollows({ start, wheelIds }: Props) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<Fields>();
  const typed = readFormValues('careEvents', { ...values, note: '' }, start);
  const { data } = useRead(
    whatFollows,
    { start: typed.problems ? start : typed.value, wheelIds },
    { keepPrevious: true, once: true }
  );
  if (!data) return null;
  return (
    <>
      {data.turns > 0 && <Text tone="muted">{t('tasks.alsoTurns', { count: data.turns })}</Text>}
      {data.due > 0 && <Text tone="muted">{t('tasks.completes', { count: data.due })}</Text>}
      {data.firstDue && (
        <Checkbox
          label={t('tasks.completeEarly', { count: data.early, day: formatDay(data.firstDue) })}
          isTicked={values.completesEarly === true}
          onChange={(isTicked) => void setFieldValue('completesEarly', isTicked)}
        />
      )}
    </>
  );
}

export function CareTypeField() {
  const { t } = useTranslation();
  return (
    <ChoiceField name="type" options={CARE_TYPES} labelOf={(type) => t(`careTypes.${type}`)} />
  );
}

export function CareForm({ start, wheelIds, ...waysOut }: Props & WaysOut) {
  const read = (values: Fields): Checked<{ care: CareEvent; completesEarly: boolean }> => {
    const checked = readFormValues('careEvents', values, start);
    return checked.problems
      ? checked
      : { value: { care: checked.value, completesEarly: values.completesEarly === true } };
  };
  return (
    <EditorForm<Fields, { care: CareEvent; completesEarly: boolean }>
      entity="careEvents"
      initialValues={{ ...toFormValues('careEvents', start), completesEarly: false }}
      read={read}
      save={(session, { care, ...options }) =>
        saveCare(session, eventsOf(session, care, wheelIds), options)
      }
      deletion={isUnsaved(start) ? undefined : { entity: 'careEvents', id: start.id }}
      {...waysOut}
    >
      <CareTypeField />
      <DateField name="at" />
      <TextField name="note" multiline />
      {isUnsaved(start) && <WhatFollows start={start} wheelIds={wheelIds} />}
    </EditorForm>
  );
}
