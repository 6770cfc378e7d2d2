// How screens read and change the workspace. A screen passes a repository function and its
// arguments; after any write, whatever is on screen is read again and the rest waits its turn.
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import { useMemo } from 'react';

import type { Job, Session } from '@/db/database';
import type { PagedQuery } from '@/db/records';

import { useDatabase } from './WorkspaceProvider';

const PAGE_SIZE = 30;

// A function's name would not do as its key: names collide once the bundle is minified.
const keyOf = memoize((_query: unknown) => uniqueId());

/** A covered screen keeps what it has, and catches up when it is shown again. */
function useWhileShown() {
  const isFocused = useIsFocused();
  return (query: { state: { data: unknown } }) => isFocused || query.state.data === undefined;
}

interface ReadOptions {
  /** While new arguments are being read, go on showing the last answer. */
  keepPrevious?: boolean;
}

/** `query` must be defined at module level, since it is part of the cache key. */
export function useRead<Args, Result>(
  query: (session: Session, args: Args) => Promise<Result>,
  args: Args,
  { keepPrevious }: ReadOptions = {}
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: [keyOf(query), args],
    queryFn: () => database.read((session) => query(session, args)),
    enabled: useWhileShown(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** A long list, read a page at a time. `rows` is undefined until the first page has come. */
export function usePages<Args, Row>(query: PagedQuery<Args, Row>, args: Args, size = PAGE_SIZE) {
  const database = useDatabase();
  const pages = useInfiniteQuery({
    queryKey: [keyOf(query), args, size],
    queryFn: ({ pageParam: offset }) =>
      database.read(async (session) => {
        const rows = await query(session, args, { offset, limit: size + 1 });
        return { rows: rows.slice(0, size), next: rows.length > size ? offset + size : null };
      }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next,
    enabled: useWhileShown(),
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => pages.data?.pages.flatMap((page) => page.rows), [pages.data]);
  return {
    rows,
    error: pages.error,
    hasMore: pages.hasNextPage,
    retry: () => void pages.refetch(),
    loadMore: () => void pages.fetchNextPage({ cancelRefetch: false }),
  };
}

/** Runs a job as one transaction. */
export function useWrite() {
  const database = useDatabase();
  const cache = useQueryClient();
  return async <Result>(job: Job<Result>): Promise<Result> => {
    const result = await database.write(job);
    // What no screen holds is dropped, so that it cannot flash up out of date later.
    cache.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    void cache.invalidateQueries();
    return result;
  };
}
