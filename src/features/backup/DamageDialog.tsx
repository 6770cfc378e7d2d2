// Appears whenever a read or a write meets damage. It can be closed, since other records may still
// be readable.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isIntact } from '@/db/workspace';
import { RuleError } from '@/lib/problems';
import { useRefresh } from '@/state/queries';
import { useDatabase } from '@/state/WorkspaceProvider';
import { Button } from '@/ui/Button';
import { DialogFrame } from '@/ui/Dialogs';
import { Text } from '@/ui/Text';

import { DamageChoices } from './DamageChoices';
import { ExportWorkspace } from './ExportButtons';

export function DamageDialog({ onStartAgain }: { onStartAgain(): Promise<void> }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const refresh = useRefresh();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => database.onDamage(() => setIsShown(true)), [database]);
  if (!isShown) return null;

  const close = () => setIsShown(false);
  const retry = async () => {
    if (!(await database.read(isIntact))) throw new RuleError(t('damage.still'));
    close();
    refresh();
  };
  return (
    <DialogFrame label={t('damage.title')} onDismiss={close}>
      <Text variant="heading" heading={2}>
        {t('damage.title')}
      </Text>
      <Text>{t('damage.exportFirst')}</Text>
      <ExportWorkspace />
      <DamageChoices onRetry={retry} onStartAgain={onStartAgain} />
      <Button label={t('damage.notNow')} onPress={close} />
    </DialogFrame>
  );
}
