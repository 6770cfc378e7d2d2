import { listSaltCalcs } from '@/db/saltCalcs';
import { entriesOf, type Log } from '@/frames/detail/log';
import { t } from '@/i18n';
import { grams, measure, saltGrams } from '@/lib/figures';

export const saltLog: Log = {
  name: 'salt',
  owners: ['make', 'wheel'],
  opens: { editor: 'salt' },
  entries: entriesOf(listSaltCalcs, ({ mode, baseMassG, pct, resultG }) => ({
    label: t(`salt.${mode}.name`),
    detail: t(`salt.${mode}.entry`, { mass: grams(baseMassG), share: measure(pct, '%') }),
    figure: saltGrams(resultG),
  })),
};
