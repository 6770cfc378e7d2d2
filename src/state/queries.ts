// How screens read the workspace. A screen passes a query and its arguments;
// after any write, whatever is on screen is read again and the rest waits its turn.
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigationContainerRef } from 'expo-router';
import { useNavigation } from 'expo-router/react-navigation';
import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import uniqueId from 'lodash/uniqueId';
import { useEffect, useMemo } from 'react';

import type { Job, Session } from '@/db/database';
import { type PagedQuery, readRange } from '@/db/paging';
import { useIsCovered } from '@/ui/Panes';

import { useDatabase } from './WorkspaceProvider';

const FIRST_PAGE = 30;
const LARGEST_PAGE = 480;

// A function's name would not do as its key: names collide once the bundle is minified.
const keyOf = memoize((_query: unknown) => uniqueId());

/** A covered screen keeps what it has. Focus is asked for, since watching it would redraw the screen. */
function useWhileShown({ once }: ReadOptions = {}) {
  const navigation = useNavigation();
  const isCovered = useIsCovered();
  return (query: { state: { data: unknown } }) =>
    query.state.data === undefined || (!once && !isCovered && navigation.isFocused());
}

/** A read that was cancelled while it waited its turn is not run. */
const unlessCancelled =
  <Result>(signal: AbortSignal, job: Job<Result>): Job<Result> =>
  (session) =>
    signal.aborted ? Promise.reject(signal.reason) : job(session);

/**
 * Call it once, at the root. A screen that is shown again reads what it has missed, and one that has
 * just been covered stops doing so, rather than hold up the screen above it.
 */
export function useCatchUp(): void {
  const cache = useQueryClient();
  const navigator = useNavigationContainerRef();
  useEffect(
    () =>
      navigator.addListener('state', () => {
        const predicate = ({ state }: { state: { isInvalidated: boolean } }) => state.isInvalidated;
        void cache.cancelQueries({ type: 'inactive', predicate });
        void cache.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
      }),
    [cache, navigator]
  );
}

interface ReadOptions {
  /** While new arguments are being read, go on showing the last answer. */
  keepPrevious?: boolean;
  /** For an editor, whose own save closes it: the answer is never refreshed, and goes with it. */
  once?: boolean;
}

/** It must be defined at module level, since it is part of the cache key. */
type Query<Args, Result> = (session: Session, args: Args) => Promise<Result>;

export function useRead<Args, Result>(
  query: Query<Args, Result>,
  args: Args,
  { keepPrevious, once }: ReadOptions = {}
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey: [keyOf(query), args],
    queryFn: ({ signal }) =>
      database.read(unlessCancelled(signal, (session) => query(session, args))),
    enabled: useWhileShown({ once }),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...(once && { gcTime: 0 }),
  });
}

/**
 * A long list, read a page at a time, or just the few rows that fit `inCard`. `rows` is undefined
 * until the first page has come.
 */
export function usePagedRows<Args, Row>(query: PagedQuery<Args, Row>, args: Args, inCard?: number) {
  const size = inCard ?? FIRST_PAGE;
  const database = useDatabase();
  const cache = useQueryClient();
  const queryKey = [keyOf(query), args, size];
  const pages = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset, signal }) =>
      database.read(
        unlessCancelled(signal, async (session) => {
          // Pages double, so that a list scrolled a long way is soon read again after a save.
          const limit = clamp(offset, size, LARGEST_PAGE);
          const { rows, hasMore } = await readRange(session, query, args, { offset, limit });
          return { rows, next: hasMore ? offset + limit : null };
        })
      ),
    initialPageParam: 0,
    getNextPageParam: (page) => page.next,
    enabled: useWhileShown(),
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => pages.data?.pages.flatMap((page) => page.rows), [pages.data]);
  return {
    rows,
    query: pages,
    hasMore: pages.hasNextPage,
    async loadMore() {
      // A further page would pass the earlier ones off as fresh.
      if (cache.getQueryState(queryKey)?.isInvalidated)
        await pages.refetch({ cancelRefetch: false });
      await pages.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Call what it gives after any write. */
export function useRefresh(): () => void {
  const cache = useQueryClient();
  return () => {
    // What no screen holds is dropped, so that it cannot flash up out of date later.
    cache.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    void cache.invalidateQueries();
  };
}
