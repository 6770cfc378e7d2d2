// The word that must be typed before a workspace is replaced, and the button that it lets work.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonColumn } from '@/ui/Button';
import { Labelled } from '@/ui/form/Labelled';
import { TextBox } from '@/ui/form/TextBox';

interface Props {
  label: string;
  /** Absent while something else is still needed. */
  onConfirm?(): void;
}

export function DangerButton({ label, onConfirm }: Props) {
  return (
    <ButtonColumn
      buttons={[{ label, look: 'danger', disabled: !onConfirm, onPress: () => onConfirm?.() }]}
    />
  );
}

export function TypedConfirmation({ label, onConfirm }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const word = t('backup.word');
  const prompt = t('backup.typeWord', { word });
  return (
    <>
      <Labelled label={prompt}>
        <TextBox
          aria-label={prompt}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Labelled>
      <DangerButton
        label={label}
        onConfirm={typed.trim().toUpperCase() === word ? onConfirm : undefined}
      />
    </>
  );
}
