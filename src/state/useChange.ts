// How screens change records. It performs an action, asks its questions, has screens read again,
// and says what happened with an offer to undo it.
import map from 'lodash/map';
import once from 'lodash/once';
import { useTranslation } from 'react-i18next';

import type { Action, Outcome } from '@/actions/action';
import { perform, UnansweredError } from '@/actions/perform';
import { undo } from '@/actions/undo';
import type { Change } from '@/db/database';
import type { Fields } from '@/lib/entities';
import { listed } from '@/lib/figures';
import { explainFailure } from '@/lib/problems';
import { useConfirm } from '@/ui/Dialogs';
import { toast } from '@/ui/Toasts';

import { useRefresh } from './queries';
import { useDatabase } from './WorkspaceProvider';

export interface Undoable {
  /** Resolves to whether it worked. */
  undo(): Promise<boolean>;
}

function useUndo() {
  const { t } = useTranslation();
  const database = useDatabase();
  const refresh = useRefresh();
  // A failure is a toast too, because the screen that made the change may have closed.
  return (change: Change) =>
    once(async () => {
      try {
        await undo(database, change);
      } catch (error) {
        toast(`${t('changes.notUndone')}. ${explainFailure(error)}`, { isProblem: true });
        return false;
      }
      refresh();
      toast(t('changes.undone'));
      return true;
    });
}

/**
 * The function that it gives resolves to the outcome, or to null if a question was declined.
 * `corrected` is the same action with other values, for a question that offers some.
 */
export function useChange() {
  const { t } = useTranslation();
  const database = useDatabase();
  const refresh = useRefresh();
  const confirm = useConfirm();
  const undoOf = useUndo();

  return async <Result extends Outcome>(
    action: Action<Result>,
    corrected?: (values: Fields) => Action<Result>
  ): Promise<(Result & Change & Undoable) | null> => {
    const done = await perform(database, action).catch(async (error: unknown) => {
      if (!(error instanceof UnansweredError)) throw error;
      const corrections = error.questions.flatMap(({ correction }) => correction ?? []);
      const shown = listed(map(corrections, 'shown'));
      const answer = await confirm({
        ...t('questions.dialog', { returnObjects: true }),
        message: error.message,
        offer: corrected && shown ? t('questions.use', { shown }) : undefined,
      });
      if (!answer) return null;
      const values = Object.fromEntries(corrections.map(({ field, value }) => [field, value]));
      return perform(database, corrected && answer === 'offer' ? corrected(values) : action, {
        isAgreed: true,
      });
    });
    if (!done) return null;

    refresh();
    const undoIt = undoOf(done);
    // A second tap that changes nothing must not take away the first one's Undo.
    if (done.changes.length > 0)
      toast(done.summary, { action: { label: t('changes.undo'), onPress: undoIt } });
    return { ...done, undo: undoIt };
  };
}
