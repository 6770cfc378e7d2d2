// Care that was given, or a correction to any that was logged.
import { useTranslation } from 'react-i18next';

import { recordToEdit } from '@/actions/editable';
import { EditorSheet } from '@/frames/editor/EditorSheet';
import { useEditorRequest } from '@/state/useEditorStart';

import { CareForm } from './CareForm';

export function CareEditor() {
  const { t } = useTranslation();
  const { id } = useEditorRequest();
  return (
    <EditorSheet
      title={t(id ? 'editor.edit' : 'editor.new', { kind: t('singular.careEvents') })}
      load={(session, request) => recordToEdit(session, 'careEvents', request)}
    >
      {(start) => <CareForm start={start} />}
    </EditorSheet>
  );
}
