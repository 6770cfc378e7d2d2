import { Overview } from '@/shell/Overview';

export default function NoCaveChosen() {
  return <Overview of="caves" />;
}
