// Shown in place of the app when its records cannot be opened. Nothing is ever wiped to get past it.
import { reloadAppAsync } from 'expo';
import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';

import { DamageChoices } from '@/features/backup/DamageChoices';
import { explainFailure } from '@/lib/problems';
import { useOpening } from '@/state/opening';
import { DialogFrame } from '@/ui/Dialogs';
import { Text } from '@/ui/Text';

import { DeadEnd } from './DeadEnd';

export function CannotOpen({ opening, openEmpty, startAgain }: ReturnType<typeof useOpening>) {
  const { t } = useTranslation();
  const reload = () => reloadAppAsync();
  switch (opening.status) {
    case 'open':
    case 'opening':
      return null;
    case 'damaged':
      return (
        <DialogFrame label={t('damage.title')} onDismiss={noop}>
          <Text variant="heading" heading={1}>
            {t('damage.title')}
          </Text>
          <DamageChoices onRetry={reload} onStartAgain={startAgain} />
        </DialogFrame>
      );
    case 'lost': {
      const { proceed, ...explanation } = t('app.lost', { returnObjects: true });
      return <DeadEnd {...explanation} action={{ label: proceed, onPress: openEmpty }} />;
    }
    case 'failed':
      return (
        <DeadEnd
          {...t('app.failed', { returnObjects: true })}
          error={explainFailure(opening.error)}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      );
    default:
      return <DeadEnd {...t(`app.${opening.status}`, { returnObjects: true })} />;
  }
}
