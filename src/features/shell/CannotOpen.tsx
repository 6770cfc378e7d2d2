// Shown in place of the app when its records cannot be opened. Nothing is ever wiped to get past it.
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Opening } from '@/state/WorkspaceProvider';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';

export function CannotOpen({ opening }: { opening: Exclude<Opening, { status: 'open' }> }) {
  const { t } = useTranslation();
  if (opening.status === 'opening') return null;
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <Page title={t('app.name')}>
        <EmptyState
          title={t(`app.${opening.status}.title`)}
          message={t(`app.${opening.status}.message`)}
        />
        {opening.status === 'failed' && <Notice kind="problem" message={String(opening.error)} />}
      </Page>
    </SafeAreaView>
  );
}
