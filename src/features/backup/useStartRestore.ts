// The two ways into a restore. Both lead to the same preview and typed confirmation.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { files } from '@/device/files';
import { useRunOnce } from '@/frames/useRunOnce';
import { useRestoreFlow } from '@/state/restoreFlow';
import type { ButtonProps } from '@/ui/Button';

export function useStartRestore() {
  const { t } = useTranslation();
  const flow = useRestoreFlow();
  const runOnce = useRunOnce();
  const watch = (checking: Promise<void>) => {
    router.navigate('/more/backup/restore');
    return checking;
  };
  const restoreCopyButton: ButtonProps = {
    label: t('backup.copy.restore'),
    icon: 'rotate-ccw',
    onPress: () => runOnce(() => watch(flow.openCopy())),
  };
  return {
    chooseFile: () => runOnce(() => files.pick((file) => watch(flow.addFile(file)))),
    restoreCopyButton,
  };
}
