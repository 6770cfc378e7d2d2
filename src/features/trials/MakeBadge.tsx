import { letterOf } from '@/lib/trials/names';
import { SeriesBadge } from '@/ui/chart/SeriesBadge';

export function MakeBadge({ index }: { index: number }) {
  return <SeriesBadge index={index} letter={letterOf(index)} />;
}
