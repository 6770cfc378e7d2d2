import { Overview } from '@/shell/Overview';

export default function NoLotChosen() {
  return <Overview of="milk" />;
}
