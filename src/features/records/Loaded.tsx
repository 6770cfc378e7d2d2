// A screen's three other states: still loading, failed, and a record that is not there.
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { explainFailure } from '@/lib/problems';
import { ButtonRow } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { useColours } from '@/ui/styles';

import { goBack, useBack } from '../shell/navigation';

export function ReadFailure({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Notice kind="problem" message={explainFailure(error)}>
      <ButtonRow buttons={[{ label: t('common.retry'), onPress: onRetry }]} />
    </Notice>
  );
}

/** A record that is deleted, or that a restore takes, closes its screen when that is next shown. */
function useLeaveOnceGone(data: unknown): boolean {
  const isFocused = useIsFocused();
  const [wasFound, setWasFound] = useState(false);
  if (data && !wasFound) setWasFound(true);
  const isGone = wasFound && data === null;
  useEffect(() => {
    if (isGone && isFocused) goBack();
  }, [isGone, isFocused]);
  return isGone;
}

interface Props<Data> {
  query: UseQueryResult<Data | null>;
  what: 'make' | 'wheel' | 'lot' | 'cave' | 'copy' | 'trials';
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ query, what, children }: Props<Data>) {
  const { t } = useTranslation();
  const onBack = useBack();
  const backgroundColor = useColours().page;

  const isLeaving = useLeaveOnceGone(query.data);

  if (query.data && !query.error) return children(query.data);
  if (query.isPending || isLeaving) return <View style={{ flex: 1, backgroundColor }} />;
  return (
    <Page title={t(`kinds.${what}`)} onBack={onBack}>
      {query.error ? (
        <ReadFailure error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <EmptyState
          title={t('records.missing', { kind: t(`kinds.${what}`).toLowerCase() })}
          message={t('records.missingWhy')}
        />
      )}
    </Page>
  );
}
