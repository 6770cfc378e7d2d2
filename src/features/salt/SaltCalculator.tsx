// Salt for a cheese or a brine, worked out as one types.
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { putRecord } from '@/db/records';
import { draftSaltCalc } from '@/db/saltCalcs';
import { formatNumber, rounded } from '@/i18n/numbers';
import type { Fields } from '@/lib/entities';
import { PLACES } from '@/lib/figures';
import { readFormValues, toFormValues } from '@/lib/form';
import { SALT_MODES, type SaltCalc } from '@/lib/model';
import type { Checked } from '@/lib/problems';
import { saltFor, saltInput } from '@/lib/salt';
import { useDraftRequest } from '@/state/useDraft';
import { FigureCard } from '@/ui/FigureCard';
import { FieldRow } from '@/ui/form/Labelled';

import { EditorForm } from '../editing/EditorForm';
import { EditorSheet } from '../editing/EditorSheet';
import { ChoiceField, NumberField } from '../editing/fields';

function calculate(values: Fields, draft: SaltCalc): Checked<SaltCalc> {
  const input = readFormValues(saltInput, values, draft);
  if (input.problems) return input;
  const { mode, baseMassG, pct } = input.value;
  const isAsStored = mode === draft.mode && baseMassG === draft.baseMassG && pct === draft.pct;
  return {
    value: isAsStored
      ? draft
      : { ...draft, ...input.value, resultG: saltFor(input.value).toNumber() },
  };
}

function SaltFields({ draft }: { draft: SaltCalc }) {
  const { t } = useTranslation();
  const { values, initialValues, errors, setValues } = useFormikContext<Fields>();
  const mode = values.mode as SaltCalc['mode'];
  const result = calculate(values, draft);

  // The filled-in mass is of cheese, and must not pass for water, or the other way round.
  const swapMass = (next: string) => {
    const filledIn = (of: unknown) => (of === draft.mode ? initialValues.baseMassG : '');
    if (values.baseMassG === filledIn(mode))
      void setValues({ ...values, mode: next, baseMassG: filledIn(next) });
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
        onChanged={swapMass}
      />
      <FieldRow>
        <NumberField name="baseMassG" label={t(`salt.${mode}.baseMassG`)} />
        <NumberField name="pct" label={t(`salt.${mode}.pct`)} />
      </FieldRow>
      <FigureCard
        title={t('salt.result')}
        figure={result.problems ? null : formatNumber(rounded(result.value.resultG, PLACES.salt))}
        unit="g"
        reason={liveProblem ?? t('salt.waiting')}
      />
    </>
  );
}

export function SaltCalculator() {
  const { t } = useTranslation();
  const { id } = useDraftRequest();
  return (
    <EditorSheet title={t('salt.title')} load={draftSaltCalc}>
      {(draft) => (
        <EditorForm
          initialValues={toFormValues(draft)}
          read={(values) => calculate(values, draft)}
          save={(session, calculation) => putRecord(session, 'saltCalcs', calculation)}
          deletion={id ? { entity: 'saltCalcs', id } : undefined}
        >
          <SaltFields draft={draft} />
        </EditorForm>
      )}
    </EditorSheet>
  );
}
