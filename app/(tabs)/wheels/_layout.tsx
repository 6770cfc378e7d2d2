import { ListStack } from '@/features/shell/Stacks';
import { WheelsList } from '@/features/wheels/WheelsList';

export { Crashed as ErrorBoundary } from '@/features/shell/Crashed';

// A screen reached by a link has the list beneath it, for Back to return to.
export const unstable_settings = { anchor: 'index' };

export default function WheelsLayout() {
  return <ListStack path="/wheels" List={WheelsList} />;
}
