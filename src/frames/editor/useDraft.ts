// A phone ends apps in the background, so a form keeps what is typed as it goes, and brings it back.
import type { FormikProps } from 'formik';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import { createContext, use, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { draftKeeper, forgetDraft } from '@/actions/drafts';
import type { Session } from '@/db/database';
import { type Draft, resumeEdit, resumeNew } from '@/lib/drafts';
import type { Entity, Fields } from '@/lib/entities';
import { useToday } from '@/state/today';
import { useEditorRequest } from '@/state/useEditorStart';
import { useDatabase } from '@/state/WorkspaceProvider';

export const KeptDraftContext = createContext<{ name: string; draft: Draft | null }>({
  name: '',
  draft: null,
});

type Form<Values> = Pick<
  FormikProps<Values>,
  'initialValues' | 'values' | 'dirty' | 'setValues' | 'resetForm'
>;

export function useDraft<Values extends Fields>(entity: Entity, form: Form<Values>) {
  const { initialValues: base, values, dirty, setValues } = form;
  const { name, draft } = use(KeptDraftContext);
  const database = useDatabase();
  const isNew = !useEditorRequest().id;
  const [openedOn] = useState(useToday());
  const [keep] = useState(() => draftKeeper(database, name));
  const isClosed = useRef(false);

  const [resumed, setResumed] = useState(() => {
    const typed = draft && (isNew ? resumeNew(draft, base, entity) : resumeEdit(draft, base));
    return draft && !isEqual(typed, base) ? { day: draft.startedOn, typed: typed as Values } : null;
  });
  useLayoutEffect(() => {
    if (resumed) void setValues(resumed.typed);
  }, [resumed, setValues]);

  const startedOn = resumed?.day ?? openedOn;
  const kept = useRef(values);
  useEffect(() => {
    if (values === kept.current || isClosed.current) return;
    kept.current = values;
    // A failure here loses nothing that is on the screen, and Save will report its cause.
    keep(dirty ? { startedOn, base, values } : null).catch(noop);
  }, [base, dirty, keep, startedOn, values]);

  return {
    resumedFrom: resumed?.day,
    startOver() {
      setResumed(null);
      form.resetForm();
    },
    /** For Save's own transaction, so that a saved record can never come back as a draft too. */
    forgetIn: (session: Session) => forgetDraft(session, name),
    /** After Save. Only a keystroke that came during it can have left a draft. */
    close() {
      isClosed.current = true;
      if (kept.current !== values) keep(null).catch(noop);
    },
    discard() {
      isClosed.current = true;
      keep(null).catch(noop);
    },
  };
}
