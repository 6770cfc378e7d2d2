// The sheet around an editor, shown once what it edits has been read.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorRequest } from '@/actions/blank';
import { explainFailure } from '@/lib/problems';
import { type StartLoader, useEditorStart } from '@/state/useEditorStart';
import { Notice } from '@/ui/Notice';
import { Sheet, SheetBody } from '@/ui/Sheet';

import { goBack } from '../navigation';
import { KeptDraftContext } from './useDraft';

interface Props<Start> {
  title: string;
  load: StartLoader<Start>;
  children(start: Start, startAgain: (request: EditorRequest) => void): ReactNode;
}

export function EditorSheet<Start>({ title, load, children }: Props<Start>) {
  const { t } = useTranslation();
  const { loaded, draftName, startAgain } = useEditorStart(load);
  if (!loaded) return null;
  return (
    <Sheet title={title} onClose={goBack}>
      {loaded.start ? (
        <KeptDraftContext value={{ name: draftName, draft: loaded.draft }}>
          {children(loaded.start, startAgain)}
        </KeptDraftContext>
      ) : (
        <SheetBody>
          <Notice
            kind="problem"
            message={loaded.error ? explainFailure(loaded.error) : t('failures.gone')}
          />
        </SheetBody>
      )}
    </Sheet>
  );
}
