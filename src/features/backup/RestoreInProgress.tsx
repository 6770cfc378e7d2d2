// Covers the whole app while a restore runs. Nothing can be read or saved meanwhile, and this way
// the person is still there to see how it ended.
import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';

import { useRestoreStep } from '@/state/restoreFlow';
import { DialogFrame } from '@/ui/Dialogs';
import { ProgressBar } from '@/ui/ProgressBar';

export function RestoreInProgress() {
  const { t } = useTranslation();
  const state = useRestoreStep();
  if (state.step !== 'restoring') return null;
  const label = t('backup.progress.restoring');
  return (
    <DialogFrame label={label} onDismiss={noop} allowsReload={false}>
      <ProgressBar label={label} done={state.done} />
    </DialogFrame>
  );
}
