import { t } from '@/i18n';
import { dotted, measure } from '@/lib/figures';
import type { MilkLot } from '@/lib/model';

/** "Cow · Raw · 3.7 % fat" */
export const describeMilk = (lot: MilkLot): string =>
  dotted(
    lot.source && t(`animals.${lot.animal}`),
    lot.treatment !== 'unknown' && t(`treatments.${lot.treatment}`),
    lot.fatPct !== null && t('milk.fat', { share: measure(lot.fatPct, '%') })
  );
