import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveMakes } from '@/actions/makes';
import { type MakeToEdit, makeToEdit } from '@/actions/makeToEdit';
import { suggestRecipes } from '@/db/makes';
import { EditorForm } from '@/frames/editor/EditorForm';
import { EditorSheet } from '@/frames/editor/EditorSheet';
import { NumberField, TextField, useFormField } from '@/frames/editor/fields';
import { openFromList } from '@/frames/navigation';
import { useRead } from '@/state/queries';
import { useEditorRequest } from '@/state/useEditorStart';
import { Chip, ChipStrip } from '@/ui/Chip';
import { FieldRow } from '@/ui/form/Labelled';

import { MakeDateField, MoveFollowersField } from './MakeDateField';
import { readMakeValues, toMakeValues } from './makeForm';
import { MilkRows } from './MilkRows';

function RecipeSuggestions() {
  const { value, setValue } = useFormField({ name: 'recipeName' });
  const { data: names = [] } = useRead(suggestRecipes, value, { keepPrevious: true, once: true });
  const others = names.filter((name) => name !== value);
  return (
    others.length > 0 && (
      <ChipStrip>
        {others.map((name) => (
          <Chip key={name} label={name} onPress={() => setValue(name)} />
        ))}
      </ChipStrip>
    )
  );
}

function MakeForm({ start, isNew }: { start: MakeToEdit; isNew: boolean }) {
  const [initialValues] = useState(() => toMakeValues(start));
  return (
    <EditorForm
      initialValues={initialValues}
      read={(values) => readMakeValues(values, start)}
      entity="makes"
      save={(session, entry) => saveMakes(session, [entry])}
      afterSave={isNew ? ({ make }) => openFromList('/makes', make.id) : undefined}
    >
      <FieldRow least={240}>
        <>
          <TextField name="recipeName" autoFocus={isNew} />
          <RecipeSuggestions />
        </>
        <MakeDateField start={start} />
      </FieldRow>
      <MoveFollowersField start={start} />
      <MilkRows start={start} />
      <FieldRow>
        <TextField name="cultureNotes" />
        <NumberField name="rennetMl" />
      </FieldRow>
      <FieldRow>
        <NumberField name="setTempC" />
        <NumberField name="cutMinutes" />
      </FieldRow>
      <FieldRow>
        <NumberField name="cookTempC" />
        <NumberField name="millingPh" />
      </FieldRow>
      <TextField name="notes" multiline />
    </EditorForm>
  );
}

export function MakeEditor() {
  const { t } = useTranslation();
  const isNew = !useEditorRequest().id;
  return (
    <EditorSheet
      title={t(isNew ? 'editor.new' : 'editor.edit', { kind: t('singular.makes') })}
      load={makeToEdit}
    >
      {(start) => <MakeForm start={start} isNew={isNew} />}
    </EditorSheet>
  );
}
