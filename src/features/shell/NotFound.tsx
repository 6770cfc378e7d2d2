// An address that leads nowhere.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <Page title={t('app.name')}>
      <EmptyState
        {...t('app.notFound', { returnObjects: true })}
        action={{ label: t('makes.goTo'), onPress: () => router.dismissTo('/makes') }}
      />
    </Page>
  );
}
