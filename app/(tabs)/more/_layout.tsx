import { TabStack } from '@/shell/Stacks';

// A screen reached by a link has the menu beneath it, for Back to return to.
export const unstable_settings = { anchor: 'index' };

export default function MoreLayout() {
  return <TabStack path="/more" />;
}
