// The ways on from a damaged database, at launch or later. None of them deletes anything.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunOnce } from '@/frames/useRunOnce';
import { explainFailure } from '@/lib/problems';
import { ButtonColumn } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { saveDamagedFile } from './exports';
import { TypedConfirmation } from './TypedConfirmation';

interface Props {
  onRetry(): Promise<void>;
  onStartAgain(): Promise<void>;
}

export function DamageChoices({ onRetry, onStartAgain }: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [failure, setFailure] = useState<string>();
  const runOnce = useRunOnce();
  const attempt = (work: () => Promise<unknown>) => () => {
    setFailure(undefined);
    void runOnce(() => work().catch((error: unknown) => setFailure(explainFailure(error))));
  };

  return (
    <>
      <Text>{t(isConfirming ? 'damage.startWhy' : 'damage.message')}</Text>
      {failure && <Notice kind="problem" message={failure} />}
      {isConfirming && (
        <TypedConfirmation label={t('damage.startAgain')} onConfirm={attempt(onStartAgain)} />
      )}
      <ButtonColumn
        buttons={[
          { label: t('common.retry'), onPress: attempt(onRetry) },
          { label: t('damage.save'), onPress: attempt(() => saveDamagedFile()) },
          !isConfirming && {
            label: t('damage.startAgain'),
            look: 'caution',
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
    </>
  );
}
