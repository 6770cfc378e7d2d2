// The editor of one record, with its title, checks and Delete. Its children are the fields.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DraftRequest, putRecord } from '@/db/records';
import { type Entity, type Fields, type RecordOf, schemaOf } from '@/lib/entities';
import { readFormValues, toFormValues } from '@/lib/form';
import { type DraftLoader, useDraftRequest } from '@/state/useDraft';

import { EditorForm, type Saving } from './EditorForm';
import { EditorSheet } from './EditorSheet';

/** These have a screen of their own, and are deleted from there. */
const HAS_DETAIL: Entity[] = ['milkLots', 'wheels', 'caves'];

interface Props<E extends Entity> extends Partial<Saving<RecordOf<E>>> {
  entity: E;
  load: DraftLoader<RecordOf<E>>;
  title?: string;
  /** For a new record: what to say it saved, and what to start the next one on. */
  another?(saved: RecordOf<E>): { note: string; request: DraftRequest };
  children: ReactNode;
}

export function RecordEditor<E extends Entity>({
  entity,
  load,
  title,
  another,
  ...form
}: Props<E>) {
  const { t } = useTranslation();
  const { id } = useDraftRequest();
  const [savedNote, setSavedNote] = useState<string>();
  const kind = t(`singular.${entity as Entity}`);
  return (
    <EditorSheet title={title ?? t(id ? 'editor.edit' : 'editor.new', { kind })} load={load}>
      {(draft, startAgain) => (
        <EditorForm<Fields, RecordOf<E>>
          key={draft.id}
          initialValues={toFormValues(draft)}
          read={(values) => readFormValues(schemaOf(entity), values, draft)}
          save={(session, record) => putRecord(session, entity, record)}
          deletion={id && !HAS_DETAIL.includes(entity) ? { entity, id } : undefined}
          savedNote={savedNote}
          onAnother={
            another && !id
              ? (saved) => {
                  const { note, request } = another(saved);
                  setSavedNote(note);
                  startAgain(request);
                }
              : undefined
          }
          {...form}
        />
      )}
    </EditorSheet>
  );
}
