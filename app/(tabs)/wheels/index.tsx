import { Overview } from '@/shell/Overview';

export default function NoWheelChosen() {
  return <Overview of="wheels" />;
}
