import { t } from '@/i18n';
import { daysBetween, formatDay } from '@/lib/days';
import { isActive, type Wheel } from '@/lib/model';

/** A finished wheel grows no older. */
export function wheelAge(
  { formedOn, status }: Pick<Wheel, 'formedOn' | 'status'>,
  today: string
): string {
  if (!isActive(status)) return t('wheels.formedOn', { day: formatDay(formedOn) });
  const count = daysBetween(formedOn, today);
  return count < 0 ? t('wheels.formsOn', { day: formatDay(formedOn) }) : t('wheels.age', { count });
}
