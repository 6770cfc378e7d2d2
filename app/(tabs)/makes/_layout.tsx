import { MakesList } from '@/features/makes/MakesList';
import { ListStack } from '@/shell/Stacks';

export { Crashed as ErrorBoundary } from '@/shell/Crashed';

// A screen reached by a link has the list beneath it, for Back to return to.
export const unstable_settings = { anchor: 'index' };

export default function MakesLayout() {
  return <ListStack path="/makes" List={MakesList} />;
}
