import { Overview } from '@/features/shell/Overview';

export default function NoLotChosen() {
  return <Overview of="milk" />;
}
