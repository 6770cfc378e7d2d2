// The editor of one record, with its title, checks and Delete. Its children are the fields.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorRequest } from '@/actions/blank';
import { type Editable, recordToEdit, saveRecords } from '@/actions/editable';
import type { Entity, Fields, RecordOf } from '@/lib/entities';
import { readFormValues, toFormValues } from '@/lib/form';
import { useEditorRequest } from '@/state/useEditorStart';

import { EditorForm } from './EditorForm';
import { EditorSheet } from './EditorSheet';
import { LIST_OF } from './recordScreens';
import { SavedNote } from './SavedNote';

interface Props<E extends Editable> {
  entity: E;
  afterSave?(saved: RecordOf<E>): void;
  title?: string;
  /** For a new record: what to say it saved, and what to start the next one on. */
  another?(saved: RecordOf<E>): { note: string; request: EditorRequest };
  children: ReactNode;
}

export function RecordEditor<E extends Editable>({ entity, title, another, ...form }: Props<E>) {
  const { t } = useTranslation();
  const { id } = useEditorRequest();
  const [savedNote, setSavedNote] = useState<ReactNode>();
  const kind = t(`singular.${entity as Entity}`);
  return (
    <EditorSheet
      title={title ?? t(id ? 'editor.edit' : 'editor.new', { kind })}
      load={(session, request) => recordToEdit(session, entity, request)}
    >
      {(start, startAgain) => (
        <EditorForm<Fields, RecordOf<E>>
          key={start.id}
          entity={entity}
          initialValues={toFormValues(entity, start)}
          read={(values) => readFormValues(entity, values, start)}
          save={(session, record) => saveRecords(session, entity, [record])}
          deletion={id && !LIST_OF[entity] ? { entity, id } : undefined}
          savedNote={savedNote}
          onAnother={
            another && !id
              ? (saved, change) => {
                  const { note, request } = another(saved);
                  const undo = async () => {
                    const isUndone = await change.undo();
                    setSavedNote(
                      <SavedNote message={t(isUndone ? 'changes.undone' : 'changes.notUndone')} />
                    );
                    startAgain({ ...request });
                  };
                  setSavedNote(<SavedNote message={note} undo={undo} />);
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
