// The banner for when a task wants a reminder that cannot be given.
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Owner } from '@/db/records';
import { wantsReminders } from '@/db/tasks';
import { useRead } from '@/state/queries';
import { useReminderPermission } from '@/state/reminders';
import { ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function RemindersOff({ owner }: { owner: Owner | null }) {
  const { t } = useTranslation();
  const { permission, ask } = useReminderPermission();
  const { data: isWanted } = useRead(wantsReminders, owner);
  if (!isWanted || permission === undefined || permission === 'granted') return null;

  const remedies = {
    askable: { label: t('tasks.turnOn'), onPress: ask },
    denied: { label: t('tasks.openSettings'), onPress: () => Linking.openSettings() },
  };
  return (
    <Notice message={t(permission === 'unsupported' ? 'tasks.offInBrowser' : 'tasks.off')}>
      {permission !== 'unsupported' && <ButtonRow buttons={[remedies[permission]]} />}
    </Notice>
  );
}
