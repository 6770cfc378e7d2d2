// Stands in for a screen that failed to draw. The tabs stay, so a backup can still be made.
import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';

import { goBack } from './navigation';

export function Crashed({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Page title={t('app.name')} onBack={goBack}>
      <EmptyState {...t('app.crashed', { returnObjects: true })} />
      <Notice kind="problem" message={String(error)} />
      <ButtonRow buttons={[{ label: t('common.retry'), onPress: retry }]} />
    </Page>
  );
}
