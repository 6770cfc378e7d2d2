// What describes a milk lot, in its own editor and inside a make's.
import { useTranslation } from 'react-i18next';

import { ChoiceField, NumberField, TextField } from '@/frames/editor/fields';
import { ANIMALS, TREATMENTS } from '@/lib/model';
import { FieldRow } from '@/ui/form/Labelled';

export function LotFields({
  group,
  onVolumeTyped,
}: {
  group?: string;
  onVolumeTyped?(text: string): void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow least={130}>
        <TextField name="source" group={group} />
        <NumberField name="volumeL" group={group} onChanged={onVolumeTyped} />
      </FieldRow>
      <FieldRow least={110}>
        <NumberField name="fatPct" group={group} />
        <NumberField name="proteinPct" group={group} />
      </FieldRow>
      <ChoiceField
        name="animal"
        group={group}
        options={ANIMALS}
        labelOf={(animal) => t(`animals.${animal}`)}
      />
      <ChoiceField
        name="treatment"
        group={group}
        options={TREATMENTS}
        labelOf={(treatment) => t(`treatments.${treatment}`)}
      />
    </>
  );
}
