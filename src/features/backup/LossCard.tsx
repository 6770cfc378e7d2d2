// The first thing in a preview: what in this workspace the restore would take away.
import sortBy from 'lodash/sortBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { Difference } from '@/lib/backup/difference';
import { totalOf } from '@/lib/entities';
import { countedRecords, firstOf } from '@/lib/figures';
import type { Make } from '@/lib/model';
import { makeName } from '@/lib/recordNames';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

const MAKES_NAMED = 10;

function named(makes: Make[]): string {
  const newest = sortBy(makes, 'date').reverse().slice(0, MAKES_NAMED);
  return firstOf(newest.map(makeName), makes.length, '; ');
}

export function LossCard({ difference, isCopy }: { difference: Difference; isCopy: boolean }) {
  const { t } = useTranslation();
  const source = t(isCopy ? 'backup.loss.copy' : 'backup.loss.file');
  const losses = [
    { effect: 'removed', makes: difference.removedMakes },
    { effect: 'changed', makes: difference.changedMakes },
  ] as const;
  const found = losses.filter(({ effect }) => totalOf(difference[effect]) > 0);

  return (
    <Card isFilled>
      {found.length === 0 && (
        <Text variant="heading" tone="onFill" heading={2}>
          {t('backup.loss.none')}
        </Text>
      )}
      {found.map(({ effect, makes }) => (
        <Fragment key={effect}>
          <Text variant="heading" tone="onFill" heading={2}>
            {t(`backup.loss.${effect}`, {
              records: countedRecords(difference[effect]),
              count: totalOf(difference[effect]),
              source,
            })}
          </Text>
          {makes.length > 0 && <Text tone="onFill">{named(makes)}.</Text>}
        </Fragment>
      ))}
      <Text tone="onFill">{t('backup.loss.kept')}</Text>
    </Card>
  );
}
