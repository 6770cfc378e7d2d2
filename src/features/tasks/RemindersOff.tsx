// The banner for when a task wants a reminder that cannot be given.
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Owner } from '@/db/records';
import { wantsReminders } from '@/db/tasks';
import { useRead } from '@/state/queries';
import { useReminderPermission, useSchedulingRetry } from '@/state/reminders';
import { ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function RemindersOff({ owner }: { owner: Owner | null }) {
  const { t } = useTranslation();
  const { permission, ask } = useReminderPermission();
  const { data: isWanted } = useRead(wantsReminders, owner);
  const retry = useSchedulingRetry();
  if (!isWanted || permission === undefined) return null;
  if (permission === 'granted') {
    return (
      retry && (
        <Notice kind="problem" message={t('tasks.notScheduled')}>
          <ButtonRow buttons={[{ label: t('common.retry'), onPress: retry }]} />
        </Notice>
      )
    );
  }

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
