// A list screen fed from the database. Only the pages that have been reached are read.
import { useTranslation } from 'react-i18next';

import type { PagedQuery } from '@/db/paging';
import { usePagedRows } from '@/state/queries';
import { EmptyState } from '@/ui/EmptyState';

import { ReadFailure } from '../ReadFailure';
import { ListScreen, type ListScreenProps } from './ListScreen';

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
  const pages = usePagedRows(query, args);
  return (
    <ListScreen
      {...list}
      rows={pages.rows}
      onEndReached={pages.hasMore ? pages.loadMore : undefined}
      controls={
        <>
          {controls}
          <ReadFailure query={pages.query} />
        </>
      }
    />
  );
}

export function NoMatches() {
  const { t } = useTranslation();
  return <EmptyState {...t('records.noMatches', { returnObjects: true })} />;
}
