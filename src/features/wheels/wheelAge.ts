import { t } from '@/i18n';
import { daysBetween, formatDay } from '@/lib/days';
import type { Wheel } from '@/lib/model';

export function wheelAge({ formedOn }: Wheel, today: string): string {
  const count = daysBetween(formedOn, today);
  return count < 0 ? t('wheels.formsOn', { day: formatDay(formedOn) }) : t('wheels.age', { count });
}
