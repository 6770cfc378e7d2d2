import { TabStack } from '@/shell/Stacks';

// A screen reached by a link has Backup beneath it, for Back to return to.
export const unstable_settings = { anchor: 'index' };

export default function BackupLayout() {
  return <TabStack path="/more" />;
}
