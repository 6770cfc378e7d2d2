import type { Big } from 'big.js';
import { useTranslation } from 'react-i18next';

import type { MakeRow } from '@/db/makes';
import { formatNumber } from '@/i18n/numbers';
import { formatDay } from '@/lib/days';
import { dotted, litres, PLACES, yieldFigure } from '@/lib/figures';
import { ListRow, type ListRowProps } from '@/ui/ListRow';

type Props = { make: MakeRow & { score?: Big } } & Pick<
  ListRowProps,
  'isOpen' | 'isTicked' | 'onPress'
>;

export function MakeListRow({ make, ...row }: Props) {
  const { t } = useTranslation();
  const { reason } = make.yield;
  return (
    <ListRow
      title={make.recipeName}
      lines={[
        dotted(
          formatDay(make.date),
          reason !== 'noMilk' && litres(make.yield.litres),
          reason && yieldFigure(make.yield),
          make.score && t('trials.meanScore', { score: formatNumber(make.score, PLACES.score) })
        ),
      ]}
      {...(make.yield.kgPer10L
        ? { figure: yieldFigure(make.yield), unit: t('yield.unit') }
        : { figure: '—' })}
      {...row}
    />
  );
}
