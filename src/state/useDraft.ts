// What an editor starts from. It is read once, past the cache, so that it is never out of date and
// never changes under the person's hands.
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Session } from '@/db/database';
import type { DraftRequest } from '@/db/records';

import { useDatabase } from './WorkspaceProvider';

export type DraftLoader<Draft> = (session: Session, request: DraftRequest) => Promise<Draft | null>;

export function useDraftRequest(): DraftRequest {
  const { id, makeId, wheelId, caveId } = useLocalSearchParams<Record<string, string>>();
  return { id, makeId, wheelId, caveId };
}

export function useDraft<Draft>(load: DraftLoader<Draft>) {
  const database = useDatabase();
  const [request, setRequest] = useState(useDraftRequest());
  const [loaded, setLoaded] = useState<{ draft: Draft | null; error?: unknown }>();

  useEffect(() => {
    database
      .read((session) => load(session, request))
      .then(
        (draft) => setLoaded({ draft }),
        (error: unknown) => setLoaded({ draft: null, error })
      );
  }, [database, load, request]);

  return { loaded, startAgain: setRequest };
}
