import { useTranslation } from 'react-i18next';

import type { MakeRow } from '@/db/makes';
import { formatDay } from '@/lib/days';
import { dotted, litres, yieldFigure } from '@/lib/figures';
import { ListRow, type ListRowProps } from '@/ui/ListRow';

type Props = { make: MakeRow } & Pick<ListRowProps, 'isOpen' | 'isTicked' | 'onPress'>;

export function MakeListRow({ make, ...row }: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={make.recipeName}
      lines={[dotted(formatDay(make.date), litres(make.yield.litres))]}
      {...(make.yield.kgPer10L
        ? { figure: yieldFigure(make.yield), unit: t('yield.unit') }
        : { figure: '—' })}
      {...row}
    />
  );
}
