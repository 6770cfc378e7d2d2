// One milk lot: what is left of it, and the makes that it went into.
import { useTranslation } from 'react-i18next';

import { findLot } from '@/db/milkLots';
import { wheelLog } from '@/features/wheels/logs';
import { DetailPage } from '@/frames/detail/DetailPage';
import { Loaded } from '@/frames/detail/Loaded';
import { LogCard } from '@/frames/detail/LogCard';
import { formatNumber } from '@/i18n/numbers';
import { formatDay } from '@/lib/days';
import { litres, lotName } from '@/lib/figures';
import { useRead } from '@/state/queries';
import { FigureCard } from '@/ui/FigureCard';

import { LotCard } from './LotCard';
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
          aside={
            <>
              <LogCard log={makeLog} owner={record} />
              <LogCard log={wheelLog} owner={record} />
            </>
          }
        >
          <FigureCard
            title={t('milk.leftTitle')}
            figure={formatNumber(lot.left)}
            unit="L"
            note={t('milk.ofVolume', { volume: litres(lot.volumeL) })}
          />
          <LotCard lot={lot} />
        </DetailPage>
      )}
    </Loaded>
  );
}
