// A weighing or a tasting happens between the day its wheel was formed and today.
import { t } from '@/i18n';

import { formatDay } from './days';
import type { Wheel } from './model';
import { RuleError } from './problems';

export function requireWithinLife(day: string, { formedOn, label }: Wheel, today: string): void {
  if (day > today) throw new RuleError(t('wheels.inFuture'), 'at');
  if (day < formedOn)
    throw new RuleError(t('wheels.beforeFormed', { label, day: formatDay(formedOn) }), 'at');
}
