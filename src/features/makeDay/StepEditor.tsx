// An observation, with its first line set apart as the step's name.
import compact from 'lodash/compact';
import isMatch from 'lodash/isMatch';
import map from 'lodash/map';
import mapKeys from 'lodash/mapKeys';
import uniqBy from 'lodash/uniqBy';

import { saveStep, stepToEdit } from '@/actions/steps';
import { findMakeDay } from '@/db/makeDay';
import { now } from '@/device/system';
import { EditorForm } from '@/frames/editor/EditorForm';
import { EditorSheet } from '@/frames/editor/EditorSheet';
import { DateField, NumberField, TextField, useFormField } from '@/frames/editor/fields';
import { t } from '@/i18n';
import { wallTime } from '@/lib/days';
import type { Fields } from '@/lib/entities';
import { fold } from '@/lib/fold';
import { readFormValues, toFormValues } from '@/lib/form';
import { entryOf, isStepName } from '@/lib/makeDay/steps';
import { measured } from '@/lib/makeDay/wording';
import type { Observation } from '@/lib/model';
import type { Checked } from '@/lib/problems';
import { useRead } from '@/state/queries';
import { useEditorRequest } from '@/state/useEditorStart';
import { Chip, ChipRow, ChipStrip } from '@/ui/Chip';
import { FieldRow } from '@/ui/form/Labelled';

function toStepValues(observation: Observation): Fields {
  const { name, note } = entryOf(observation);
  return { ...toFormValues('observations', observation), step: name ?? '', note };
}

function readStep({ step, note, ...values }: Fields, start: Observation): Checked<Observation> {
  const isUntouched = isMatch(toStepValues(start), { step, note });
  const text = isUntouched ? start.text : `${String(step).trim()}\n${String(note)}`;
  const checked = readFormValues('observations', { ...values, text }, start);
  if (checked.problems)
    return {
      problems: mapKeys(checked.problems, (_, field) => (field === 'text' ? 'note' : field)),
    };
  return checked.value.text || measured(checked.value)
    ? checked
    : { problems: { step: t('problems.missing') } };
}

/** The steps that have been logged, and so have no button any more. */
function Repeats({ onChoose }: { onChoose(name: string): void }) {
  const { data: day } = useRead(findMakeDay, useEditorRequest().makeId ?? '', { once: true });
  const names = uniqBy(compact(map(day?.timeline, 'name')).reverse(), fold);
  return (
    names.length > 0 && (
      <ChipStrip>
        {names.map((name) => (
          <Chip key={name} label={name} onPress={() => onChoose(name)} />
        ))}
      </ChipStrip>
    )
  );
}

function NameField({ isBlank }: { isBlank: boolean }) {
  const { value, setValue } = useFormField({ name: 'step' });
  const name = value.trim();
  return (
    <>
      <TextField
        name="step"
        autoFocus={isBlank}
        hint={name && !isStepName(name) ? t('makeDay.notAName') : undefined}
      />
      {isBlank && <Repeats onChoose={setValue} />}
    </>
  );
}

function NowButton() {
  const { setValue } = useFormField({ name: 'at' });
  return (
    <ChipRow>
      <Chip label={t('makeDay.now')} icon="clock" onPress={() => setValue(wallTime(now()))} />
    </ChipRow>
  );
}

export function StepEditor() {
  const { id } = useEditorRequest();
  return (
    <EditorSheet title={t(id ? 'makeDay.editStep' : 'makeDay.newStep')} load={stepToEdit}>
      {(start) => (
        <EditorForm
          entity="observations"
          initialValues={toStepValues(start)}
          read={(values) => readStep(values, start)}
          save={saveStep}
          deletion={id ? { entity: 'observations', id } : undefined}
        >
          <NameField isBlank={!id && start.text === ''} />
          <FieldRow>
            <NumberField name="ph" />
            <NumberField name="tempC" />
          </FieldRow>
          <DateField name="at" />
          <NowButton />
          <TextField name="note" multiline />
        </EditorForm>
      )}
    </EditorSheet>
  );
}
