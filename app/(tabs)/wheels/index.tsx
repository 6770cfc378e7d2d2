import { Overview } from '@/features/shell/Overview';

export default function NoWheelChosen() {
  return <Overview of="wheels" />;
}
