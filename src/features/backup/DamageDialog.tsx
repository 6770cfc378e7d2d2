// Appears whenever a read or a write meets damage. It can be closed, since other records may still
// be readable.
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isIntact } from '@/db/workspace';
import { RuleError } from '@/lib/problems';
import { useRefresh } from '@/state/queries';
import { useDatabase } from '@/state/WorkspaceProvider';
import { Button } from '@/ui/Button';
import { DialogFrame } from '@/ui/Dialogs';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { DamageChoices } from './DamageChoices';
import { ExportWorkspace } from './ExportButtons';

interface Props {
  onStartAgain(): Promise<void>;
  /** The screens that it covers. */
  children: ReactNode;
}

export function DamageDialog({ onStartAgain, children }: Props) {
  const { t } = useTranslation();
  const database = useDatabase();
  const refresh = useRefresh();
  const [isShown, setIsShown] = useState(false);
  useEffect(() => database.onDamage(() => setIsShown(true)), [database]);
  useAnnouncement(isShown ? t('damage.title') : undefined);

  const close = () => setIsShown(false);
  const retry = async () => {
    if (!(await database.read(isIntact))) throw new RuleError(t('damage.still'));
    close();
    refresh();
  };
  return (
    <>
      <View aria-hidden={isShown} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {isShown && (
        <DialogFrame label={t('damage.title')} onDismiss={close}>
          <Text variant="heading" heading={2}>
            {t('damage.title')}
          </Text>
          <Text>{t('damage.exportFirst')}</Text>
          <ExportWorkspace />
          <DamageChoices onRetry={retry} onStartAgain={onStartAgain} />
          <Button label={t('damage.notNow')} onPress={close} />
        </DialogFrame>
      )}
    </>
  );
}
