// What an editor starts from. It is read once, past the cache, so that it is never out of date and
// never changes under the person's hands.
import { useLocalSearchParams, useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { EditorRequest } from '@/actions/blank';
import { readDraft } from '@/actions/drafts';
import type { Session } from '@/db/database';
import type { Draft } from '@/lib/drafts';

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
  const opened = useEditorRequest();
  const [request, setRequest] = useState(opened);
  const draftName = `${useRoute().name} ${JSON.stringify(opened)}`;
  const [loaded, setLoaded] = useState<{
    start: Start | null;
    draft: Draft | null;
    error?: unknown;
  }>();
  const read = useEffectEvent((asked: EditorRequest) =>
    database.read(async (session) => ({
      start: await load(session, asked),
      draft: await readDraft(session, draftName),
    }))
  );

  useEffect(() => {
    read(request).then(setLoaded, (error: unknown) =>
      setLoaded({ start: null, draft: null, error })
    );
  }, [request]);

  return { loaded, draftName, startAgain: setRequest };
}
