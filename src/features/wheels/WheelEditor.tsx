// The mass comes first and takes the focus: everything else has a default.
import { useTranslation } from 'react-i18next';

import { DateField, NumberField, TextField } from '@/frames/editor/fields';
import { LookupField } from '@/frames/editor/LookupField';
import { caveLookup, makeLookup } from '@/frames/editor/lookups';
import { RecordEditor } from '@/frames/editor/RecordEditor';
import { grams } from '@/lib/figures';
import { useEditorRequest } from '@/state/useEditorStart';
import { FieldRow } from '@/ui/form/Labelled';

import { MakeField } from './MakeField';
import { StatusField } from './StatusField';

export function WheelEditor() {
  const { t } = useTranslation();
  const isNew = !useEditorRequest().id;
  return (
    <RecordEditor
      entity="wheels"
      another={({ label, originalMassG, makeId }) => ({
        note: t('wheels.savedOne', { label, mass: grams(originalMassG) }),
        request: { makeId },
      })}
    >
      <FieldRow>
        <NumberField name="originalMassG" autoFocus={isNew} />
        <TextField name="label" />
      </FieldRow>
      <FieldRow>
        <DateField name="formedOn" />
        <TextField name="shape" />
      </FieldRow>
      <StatusField />
      <FieldRow least={240}>
        <LookupField name="caveId" lookup={caveLookup} none={t('wheels.noCave')} />
        {isNew ? <MakeField /> : <LookupField name="makeId" lookup={makeLookup} />}
      </FieldRow>
    </RecordEditor>
  );
}
