// What in this workspace a restore would take away.
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { Loss } from '@/lib/backup/difference';
import { totalOf } from '@/lib/entities';
import { countedBriefly } from '@/lib/figures';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function LossCard({ loss, isCopy }: { loss: Loss | null; isCopy: boolean }) {
  const { t } = useTranslation();
  const source = t(isCopy ? 'backup.loss.copy' : 'backup.loss.file');
  return (
    <Card isFilled>
      {!loss && (
        <Text variant="heading" tone="onFill" heading={2}>
          {t('backup.loss.none')}
        </Text>
      )}
      {(['missing', 'different'] as const).map((kind) =>
        loss?.[kind].names ? (
          <Fragment key={kind}>
            <Text variant="heading" tone="onFill" heading={2}>
              {t(`backup.loss.${kind}`, {
                records: countedBriefly(loss[kind].counts),
                count: totalOf(loss[kind].counts),
                source,
              })}
            </Text>
            <Text tone="onFill">{loss[kind].names}.</Text>
          </Fragment>
        ) : null
      )}
      <Text tone="onFill">{t('backup.loss.kept')}</Text>
    </Card>
  );
}
