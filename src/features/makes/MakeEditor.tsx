import isNil from 'lodash/isNil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveMakes } from '@/actions/makes';
import { type MakeToEdit, makeToEdit } from '@/actions/makeToEdit';
import { suggestRecipes } from '@/db/makes';
import { EditorForm } from '@/frames/editor/EditorForm';
import { EditorSheet } from '@/frames/editor/EditorSheet';
import { NumberField, TextField, useFormField } from '@/frames/editor/fields';
import { openFromList } from '@/frames/navigation';
import { UNITS } from '@/lib/entities';
import { measure } from '@/lib/figures';
import { makeName } from '@/lib/recordNames';
import { useRead } from '@/state/queries';
import { useEditorRequest } from '@/state/useEditorStart';
import { Chip, ChipStrip } from '@/ui/Chip';
import { FieldRow } from '@/ui/form/Labelled';
import { Notice } from '@/ui/Notice';

import { MakeDateField, MoveFollowersField } from './MakeDateField';
import { readMakeValues, toMakeValues } from './makeForm';
import { MilkRows } from './MilkRows';
import { RennetField } from './RennetField';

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
  const { t } = useTranslation();
  const [initialValues] = useState(() => toMakeValues(start));
  const { source } = start;
  const lastTime = (field: 'cutMinutes' | 'millingPh') => {
    const value = source?.[field];
    return isNil(value)
      ? undefined
      : t('makeDay.lastTime', { recorded: measure(value, UNITS[field]) });
  };
  return (
    <EditorForm
      initialValues={initialValues}
      read={(values) => readMakeValues(values, start)}
      entity="makes"
      save={(session, entry) => saveMakes(session, [entry])}
      afterSave={isNew ? ({ make }) => openFromList('/makes', make.id) : undefined}
    >
      {source && <Notice message={t('makes.copied', { make: makeName(source) })} />}
      <FieldRow least={240}>
        <>
          <TextField name="recipeName" autoFocus={isNew && !source} />
          <RecipeSuggestions />
        </>
        <MakeDateField start={start} />
      </FieldRow>
      <MoveFollowersField start={start} />
      <MilkRows start={start} />
      <FieldRow>
        <TextField name="cultureNotes" />
        <RennetField source={source} />
      </FieldRow>
      <FieldRow>
        <NumberField name="setTempC" />
        <NumberField name="cutMinutes" hint={lastTime('cutMinutes')} />
      </FieldRow>
      <FieldRow>
        <NumberField name="cookTempC" />
        <NumberField name="millingPh" hint={lastTime('millingPh')} />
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
