import { useTranslation } from 'react-i18next';

import { litres, measure } from '@/lib/figures';
import type { MilkLot } from '@/lib/model';
import { Card } from '@/ui/Card';
import { Facts } from '@/ui/Fact';

export function LotCard({ lot }: { lot: MilkLot }) {
  const { t } = useTranslation();
  return (
    <Card title={t('records.details')}>
      <Facts
        facts={[
          { label: t('fields.volumeL'), figure: litres(lot.volumeL) },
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
  );
}
