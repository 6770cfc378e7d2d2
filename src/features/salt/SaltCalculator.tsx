// Salt for a cheese or a brine, worked out as one types.
import { useFormikContext } from 'formik';
import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';

import { recordToEdit, saveRecords } from '@/actions/editable';
import { EditorForm } from '@/frames/editor/EditorForm';
import { EditorSheet } from '@/frames/editor/EditorSheet';
import { ChoiceField, NumberField } from '@/frames/editor/fields';
import { formatNumber, rounded } from '@/i18n/numbers';
import type { Fields } from '@/lib/entities';
import { PLACES } from '@/lib/figures';
import { readFormValues, toFormValues } from '@/lib/form';
import { SALT_MODES, type SaltCalc } from '@/lib/model';
import type { Checked } from '@/lib/problems';
import { saltFor, saltInput } from '@/lib/salt';
import { useEditorRequest } from '@/state/useEditorStart';
import { FigureCard } from '@/ui/FigureCard';
import { FieldRow } from '@/ui/form/Labelled';

function readCalculation(values: Fields, start: SaltCalc): Checked<SaltCalc> {
  const input = readFormValues('saltCalcs', values, start, saltInput);
  return input.problems ? input : { value: { ...start, ...input.value } };
}

function SaltFields({ start }: { start: SaltCalc }) {
  const { t } = useTranslation();
  const { values, errors, setValues } = useFormikContext<Fields>();
  const mode = values.mode as SaltCalc['mode'];
  const result = readCalculation(values, start);

  // A mass of cheese must not pass for water, so each mode keeps its own figures.
  const swapFigures = (next: string) => {
    if (next === mode) return;
    const ofOtherMode = pick(values, 'baseMassG', 'pct');
    void setValues({ ...values, ...(values.ofOtherMode as Fields), mode: next, ofOtherMode });
  };
  const liveProblem = (['baseMassG', 'pct'] as const).flatMap((field) => {
    const problem = values[field] !== '' && !errors[field] && result.problems?.[field];
    return problem ? `${t(`salt.${mode}.${field}`)}: ${problem}` : [];
  })[0];

  return (
    <>
      <ChoiceField
        name="mode"
        options={SALT_MODES}
        labelOf={(option) => t(`salt.${option}.name`)}
        hint={t(`salt.${mode}.meaning`)}
        onChanged={swapFigures}
      />
      <FieldRow>
        <NumberField name="baseMassG" label={t(`salt.${mode}.baseMassG`)} />
        <NumberField name="pct" label={t(`salt.${mode}.pct`)} />
      </FieldRow>
      <FigureCard
        title={t('salt.result')}
        figure={result.problems ? null : formatNumber(rounded(saltFor(result.value), PLACES.salt))}
        unit="g"
        reason={liveProblem ?? t('salt.waiting')}
      />
    </>
  );
}

export function SaltCalculator() {
  const { t } = useTranslation();
  const { id } = useEditorRequest();
  return (
    <EditorSheet
      title={t('salt.title')}
      load={(session, request) => recordToEdit(session, 'saltCalcs', request)}
    >
      {(start) => (
        <EditorForm
          entity="saltCalcs"
          initialValues={{
            ...toFormValues('saltCalcs', start),
            ofOtherMode: { baseMassG: '', pct: '' },
          }}
          read={(values) => readCalculation(values, start)}
          save={(session, calculation) => saveRecords(session, 'saltCalcs', [calculation])}
          deletion={id ? { entity: 'saltCalcs', id } : undefined}
        >
          <SaltFields start={start} />
        </EditorForm>
      )}
    </EditorSheet>
  );
}
