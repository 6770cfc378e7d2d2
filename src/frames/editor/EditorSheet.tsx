// The sheet around an editor, shown once what it edits has been read.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorRequest } from '@/actions/blank';
import { explainFailure } from '@/lib/problems';
import { type StartLoader, useEditorStart } from '@/state/useEditorStart';
import { Notice } from '@/ui/Notice';
import { Sheet, SheetBody, type SheetProps } from '@/ui/Sheet';

import { goBack } from '../navigation';
import { KeptDraftContext } from './useDraft';

export type StartAgain = (request: EditorRequest) => void;

interface Props<Start> {
  title: string;
  load: StartLoader<Start>;
  /** For a sheet whose heading depends on what was read. */
  frame?(start: Start, startAgain: StartAgain): Partial<SheetProps>;
  children(start: Start, startAgain: StartAgain): ReactNode;
}

export function EditorSheet<Start>({ title, load, frame, children }: Props<Start>) {
  const { t } = useTranslation();
  const { loaded, startAgain } = useEditorStart(load);
  if (!loaded) return null;
  return (
    <Sheet title={title} onClose={goBack} {...(loaded.start && frame?.(loaded.start, startAgain))}>
      {loaded.start ? (
        <KeptDraftContext value={{ name: loaded.draftName, draft: loaded.draft }}>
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
