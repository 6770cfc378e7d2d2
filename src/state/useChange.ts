// How screens change records. It performs an action, asks its questions, and has screens read again.
import { useTranslation } from 'react-i18next';

import type { Action, Outcome } from '@/actions/action';
import { perform, UnansweredError } from '@/actions/perform';
import { useConfirm } from '@/ui/Dialogs';

import { useRefresh } from './queries';
import { useDatabase } from './WorkspaceProvider';

/** The function that it gives resolves to the outcome, or to null if a question was declined. */
export function useChange() {
  const { t } = useTranslation();
  const database = useDatabase();
  const refresh = useRefresh();
  const confirm = useConfirm();

  return async <Result extends Outcome>(action: Action<Result>): Promise<Result | null> => {
    const outcome = await perform(database, action).catch(async (error: unknown) => {
      if (!(error instanceof UnansweredError)) throw error;
      const message = error.questions.join('\n\n');
      const isAgreed = await confirm({ ...t('editor.unlikely', { returnObjects: true }), message });
      return isAgreed ? perform(database, action, { isAgreed }) : null;
    });
    if (outcome) refresh();
    return outcome;
  };
}
