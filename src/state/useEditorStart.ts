// What an editor starts from. It is read once, past the cache, so that it is never out of date and
// never changes under the person's hands.
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { EditorRequest } from '@/actions/blank';
import type { Session } from '@/db/database';

import { useDatabase } from './WorkspaceProvider';

export type StartLoader<Start> = (
  session: Session,
  request: EditorRequest
) => Promise<Start | null>;

export function useEditorRequest(): EditorRequest {
  const { id, makeId, wheelId, caveId } = useLocalSearchParams<Record<string, string>>();
  return { id, makeId, wheelId, caveId };
}

export function useEditorStart<Start>(load: StartLoader<Start>) {
  const database = useDatabase();
  const [request, setRequest] = useState(useEditorRequest());
  const [loaded, setLoaded] = useState<{ start: Start | null; error?: unknown }>();
  const read = useEffectEvent((asked: EditorRequest) =>
    database.read((session) => load(session, asked))
  );

  useEffect(() => {
    read(request).then(
      (start) => setLoaded({ start }),
      (error: unknown) => setLoaded({ start: null, error })
    );
  }, [request]);

  return { loaded, startAgain: setRequest };
}
