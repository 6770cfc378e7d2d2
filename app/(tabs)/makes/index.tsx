import { Overview } from '@/features/shell/Overview';

export default function NoMakeChosen() {
  return <Overview of="makes" />;
}
