// What an editor starts from. It is read once, past the cache, so that it is never out of date and
// never changes under the person's hands.
import { useLocalSearchParams, useRoute } from 'expo-router';
import pick from 'lodash/pick';
import { useEffect, useEffectEvent, useState } from 'react';

import type { EditorRequest } from '@/actions/blank';
import { readDraft } from '@/actions/drafts';
import type { Session } from '@/db/database';
import type { Draft } from '@/lib/drafts';

import { useDatabase } from './WorkspaceProvider';

export type StartLoader<Start> = (
  session: Session,
  request: EditorRequest,
  draft: Draft | null
) => Promise<Start | null>;

export function useEditorRequest(): EditorRequest {
  const params = useLocalSearchParams<Record<string, string>>();
  return pick(params, 'id', 'makeId', 'wheelId', 'caveId', 'search', 'status', 'inCave', 'step');
}

export function useEditorStart<Start>(load: StartLoader<Start>) {
  const database = useDatabase();
  const opened = useEditorRequest();
  const [request, setRequest] = useState(opened);
  const owner = pick(opened, 'id', 'makeId', 'wheelId', 'caveId');
  const draftName = `${useRoute().name} ${JSON.stringify({ ...owner, ...pick(request, 'step', 'selection') })}`;
  const [loaded, setLoaded] = useState<{
    start: Start | null;
    draftName: string;
    draft: Draft | null;
    error?: unknown;
  }>();

  const read = useEffectEvent((asked: EditorRequest) =>
    database
      .read(async (session) => {
        const draft = await readDraft(session, draftName);
        return { start: await load(session, asked, draft), draftName, draft };
      })
      .catch((error: unknown) => ({ start: null, draftName, draft: null, error }))
  );
  useEffect(() => void read(request).then(setLoaded), [request]);

  return { loaded, startAgain: setRequest };
}
