// An address that leads nowhere.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DeadEnd } from './DeadEnd';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <DeadEnd
      {...t('app.notFound', { returnObjects: true })}
      action={{ label: t('makes.goTo'), onPress: () => router.dismissTo('/makes') }}
    />
  );
}
