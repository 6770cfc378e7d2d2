// Hands the database to the app, with the cache through which screens read it.
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Database } from '@/db/database';
import { adoptRegion } from '@/device/system';
import { i18n } from '@/i18n';
import { region } from '@/i18n/region';

const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase needs a WorkspaceProvider above it.');
  return database;
}

// Only this app changes the data, so an answer holds until the next write.
const createCache = () =>
  new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });

export function WorkspaceProvider({
  database,
  children,
}: {
  database: Database;
  children: ReactNode;
}) {
  const [cache] = useState(createCache);

  // While the app was away, the clock, the region or the notification permission may have changed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      const before = { ...region };
      adoptRegion();
      // Screens watch the language, so announcing it again has them reformat their figures.
      if (!isEqual(region, before)) void i18n.changeLanguage(i18n.language);
      void cache.invalidateQueries();
    });
    return () => subscription.remove();
  }, [cache]);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={cache}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
