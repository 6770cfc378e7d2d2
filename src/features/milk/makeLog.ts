// The makes that drew on a milk lot.
import { listMakesOfLot } from '@/db/makes';
import { entriesOf, type Log } from '@/frames/detail/log';
import { t } from '@/i18n';
import { formatDay } from '@/lib/days';
import { dotted, litres, yieldWithUnit } from '@/lib/figures';

export const makeLog = {
  name: 'makes',
  owners: ['lot'],
  opens: { kind: 'make' },
  ...entriesOf(listMakesOfLot, (make) => ({
    label: make.recipeName,
    detail: dotted(formatDay(make.date), t('milk.taken', { litres: litres(make.taken) })),
    figure: yieldWithUnit(make.yield),
  })),
} satisfies Log;
