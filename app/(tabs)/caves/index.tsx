import { Overview } from '@/features/shell/Overview';

export default function NoCaveChosen() {
  return <Overview of="caves" />;
}
