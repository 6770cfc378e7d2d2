import { CavesList } from '@/features/caves/CavesList';
import { ListStack } from '@/shell/Stacks';

export { Crashed as ErrorBoundary } from '@/shell/Crashed';

// A screen reached by a link has the list beneath it, for Back to return to.
export const unstable_settings = { anchor: 'index' };

export default function CavesLayout() {
  return <ListStack path="/caves" List={CavesList} />;
}
