import { Overview } from '@/shell/Overview';

export default function NoMakeChosen() {
  return <Overview of="makes" />;
}
