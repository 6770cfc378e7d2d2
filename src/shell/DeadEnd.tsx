// A page in place of one that cannot be shown. It may stand outside the tabs, so it keeps itself
// clear of the status bar.
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { useColours } from '@/ui/styles';

interface Props extends ComponentProps<typeof EmptyState> {
  error?: unknown;
  onBack?(): void;
}

export function DeadEnd({ error, onBack, ...explanation }: Props) {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: useColours().page }}>
      <Page title={t('app.name')} onBack={onBack}>
        <EmptyState {...explanation} />
        {error !== undefined && <Notice kind="problem" message={String(error)} />}
      </Page>
    </SafeAreaView>
  );
}
