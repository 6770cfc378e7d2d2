// One milk lot: what is left of it, and the makes that it went into.
import { useTranslation } from 'react-i18next';

import { findLot } from '@/db/milkLots';
import { DetailPage } from '@/frames/detail/DetailPage';
import { Loaded } from '@/frames/detail/Loaded';
import { LogCard } from '@/frames/detail/LogCard';
import { formatNumber } from '@/i18n/numbers';
import { formatDay } from '@/lib/days';
import { litres, lotName, measure } from '@/lib/figures';
import { useRead } from '@/state/queries';
import { Card } from '@/ui/Card';
import { Facts } from '@/ui/Fact';
import { FigureCard } from '@/ui/FigureCard';

import { makeLog } from './makeLog';

export function LotDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const record = { kind: 'lot', id } as const;
  return (
    <Loaded query={useRead(findLot, { id })} what="lot">
      {(lot) => (
        <DetailPage
          record={record}
          title={lotName(lot)}
          status={formatDay(lot.date)}
          aside={<LogCard log={makeLog} owner={record} />}
        >
          <FigureCard
            title={t('milk.leftTitle')}
            figure={formatNumber(lot.left)}
            unit="L"
            note={t('milk.ofVolume', { volume: litres(lot.volumeL) })}
          />
          <Card title={t('records.details')}>
            <Facts
              facts={[
                { label: t('fields.animal'), figure: t(`animals.${lot.animal}`) },
                { label: t('fields.treatment'), figure: t(`treatments.${lot.treatment}`) },
                lot.fatPct !== null && {
                  label: t('fields.fatPct'),
                  figure: measure(lot.fatPct, '%'),
                },
                lot.proteinPct !== null && {
                  label: t('fields.proteinPct'),
                  figure: measure(lot.proteinPct, '%'),
                },
                lot.notes && { label: t('fields.notes'), detail: lot.notes },
              ]}
            />
          </Card>
        </DetailPage>
      )}
    </Loaded>
  );
}
