// Runs a button's work once however often it is tapped, and shows a failure instead of losing it.
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { explainFailure } from '@/lib/problems';
import { useConfirm } from '@/ui/Dialogs';

export function useRunOnce() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isRunning = useRef(false);

  return async (work: () => Promise<unknown>, failureTitle: string = t('failures.title')) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await work();
    } catch (error) {
      void confirm({ title: failureTitle, message: explainFailure(error) });
    } finally {
      isRunning.current = false;
    }
  };
}
