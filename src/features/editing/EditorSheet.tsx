// The sheet around an editor, shown once what it edits has been read.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftRequest } from '@/db/records';
import { explainFailure } from '@/lib/problems';
import { type DraftLoader, useDraft } from '@/state/useDraft';
import { Notice } from '@/ui/Notice';
import { Sheet, SheetBody } from '@/ui/Sheet';

import { goBack } from '../shell/navigation';

interface Props<Draft> {
  title: string;
  load: DraftLoader<Draft>;
  children(draft: Draft, startAgain: (request: DraftRequest) => void): ReactNode;
}

export function EditorSheet<Draft>({ title, load, children }: Props<Draft>) {
  const { t } = useTranslation();
  const { loaded, startAgain } = useDraft(load);
  if (!loaded) return null;
  return (
    <Sheet title={title} onClose={goBack}>
      {loaded.draft ? (
        children(loaded.draft, startAgain)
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
