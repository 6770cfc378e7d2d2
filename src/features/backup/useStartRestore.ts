// The two ways into a restore. Both lead to the same preview and typed confirmation.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { files } from '@/device/files';
import { useRestoreFlow } from '@/state/restoreFlow';
import type { ButtonProps } from '@/ui/Button';

import { useGuarded } from '../shell/useGuarded';

export function useStartRestore() {
  const { t } = useTranslation();
  const flow = useRestoreFlow();
  const guarded = useGuarded();
  const watch = (checking: Promise<void>) => {
    router.navigate('/more/backup/restore');
    return checking;
  };
  const restoreCopyButton: ButtonProps = {
    label: t('backup.copy.restore'),
    icon: 'rotate-ccw',
    onPress: () => guarded(() => watch(flow.openCopy())),
  };
  return {
    chooseFile: () => guarded(() => files.pick((file) => watch(flow.addFile(file)))),
    restoreCopyButton,
  };
}
