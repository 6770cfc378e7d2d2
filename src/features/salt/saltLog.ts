import { listSaltCalcs } from '@/db/notes';
import { entriesOf, type Log } from '@/frames/detail/log';
import { t } from '@/i18n';
import { dotted, grams, measure, saltGrams } from '@/lib/figures';

export const saltLog = {
  name: 'salt',
  owners: ['make', 'wheel'],
  opens: { editor: 'salt' },
  ...entriesOf(listSaltCalcs, ({ mode, baseMassG, pct, resultG, label }, owner) => ({
    label: dotted(t(`salt.${mode}.name`), owner.kind === 'make' && label),
    detail: t(`salt.${mode}.entry`, { mass: grams(baseMassG), share: measure(pct, '%') }),
    figure: saltGrams(resultG),
  })),
} satisfies Log;
