// Stands in for a screen that failed to draw. The tabs stay, so a backup can still be made.
import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/frames/navigation';

import { DeadEnd } from './DeadEnd';

export function Crashed({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <DeadEnd
      {...t('app.crashed', { returnObjects: true })}
      error={error}
      action={{ label: t('common.retry'), onPress: retry }}
      onBack={goBack}
    />
  );
}
