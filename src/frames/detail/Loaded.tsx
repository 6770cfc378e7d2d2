// A screen's three other states: still loading, failed, and a record that is not there.
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';
import { useColours } from '@/ui/styles';

import { goBack, useBack } from '../navigation';
import { ReadFailure } from '../ReadFailure';

function Blank() {
  return <View style={{ flex: 1, backgroundColor: useColours().page }} />;
}

/** A record that is deleted, or that a restore takes, closes its screen when that is next shown. */
function Gone() {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) goBack();
  }, [isFocused]);
  return <Blank />;
}

interface Props<Data> {
  query: UseQueryResult<Data | null>;
  what: 'make' | 'wheel' | 'lot' | 'cave' | 'copy' | 'trials';
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ query, what, children }: Props<Data>) {
  const { t } = useTranslation();
  const onBack = useBack();
  const [wasFound, setWasFound] = useState(false);
  if (query.data && !wasFound) setWasFound(true);

  if (query.data && !query.error) return children(query.data);
  if (query.isPending) return <Blank />;
  if (wasFound && query.data === null) return <Gone />;
  return (
    <Page title={t(`kinds.${what}`)} onBack={onBack}>
      {query.error ? (
        <ReadFailure query={query} />
      ) : (
        <EmptyState
          title={t('records.missing', { kind: t(`kinds.${what}`).toLowerCase() })}
          message={t('records.missingWhy')}
        />
      )}
    </Page>
  );
}
