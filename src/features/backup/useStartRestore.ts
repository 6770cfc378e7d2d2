// The two ways into a restore. Both lead to the same preview and typed confirmation.
import { router } from 'expo-router';

import { files } from '@/device/files';
import { useRestoreFlow } from '@/state/restoreFlow';

import { useGuarded } from '../shell/useGuarded';

export function useStartRestore() {
  const flow = useRestoreFlow();
  const guarded = useGuarded();
  const watch = (checking: Promise<void>) => {
    router.navigate('/more/backup/restore');
    return checking;
  };
  return {
    chooseFile: () => guarded(() => files.pick((file) => watch(flow.addFile(file)))),
    openCopy: () => guarded(() => watch(flow.openCopy())),
  };
}
