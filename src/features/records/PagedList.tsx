// A list screen fed from the database. Only the pages that have been reached are read.
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/db/records';
import { usePages } from '@/state/queries';
import { EmptyState } from '@/ui/EmptyState';

import { ListScreen, type ListScreenProps } from './ListScreen';
import { ReadFailure } from './Loaded';

interface Props<Args, Row> extends Omit<ListScreenProps<Row>, 'rows' | 'onEndReached'> {
  query: PagedQuery<Args, Row>;
  args: Args;
}

export function PagedList<Args, Row extends { id: string }>({
  query,
  args,
  controls,
  ...list
}: Props<Args, Row>) {
  const { rows, error, hasMore, retry, loadMore } = usePages(query, args);
  return (
    <ListScreen
      {...list}
      rows={rows}
      onEndReached={hasMore ? loadMore : undefined}
      controls={
        <>
          {controls}
          {error && <ReadFailure error={error} onRetry={retry} />}
        </>
      }
    />
  );
}

export function NoMatches() {
  const { t } = useTranslation();
  return <EmptyState {...t('records.noMatches', { returnObjects: true })} />;
}
