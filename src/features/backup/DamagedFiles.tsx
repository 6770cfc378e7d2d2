// The databases that "Start again" has set aside. Each is named by the time of that.
import { useTranslation } from 'react-i18next';

import { storage } from '@/device/storage';
import { useRunOnce } from '@/frames/useRunOnce';
import { formatInstant } from '@/lib/days';
import { useRead } from '@/state/queries';
import { ButtonColumn } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useConfirm } from '@/ui/Dialogs';
import { Text } from '@/ui/Text';

import { saveDamagedFile } from './exports';

const listSetAside = () => storage.listSetAside();

export function DamagedFiles() {
  const { t } = useTranslation();
  const { data: names = [], refetch } = useRead(listSetAside, null);
  const confirm = useConfirm();
  const runOnce = useRunOnce();
  const remove = async (name: string) => {
    if (
      !(await confirm({
        ...t('damage.deleteQuestion', { returnObjects: true }),
        isDestructive: true,
      }))
    )
      return;
    await storage.deleteSetAside(name);
    await refetch();
  };
  return names.map((name) => (
    <Card key={name} title={t('damage.setAside')}>
      <Text>
        {t('damage.setAsideOn', { time: formatInstant(new Date(Number(name)).toISOString()) })}
      </Text>
      <ButtonColumn
        buttons={[
          { label: t('damage.save'), onPress: () => runOnce(() => saveDamagedFile(name)) },
          {
            label: t('damage.delete'),
            look: 'caution',
            onPress: () => runOnce(() => remove(name)),
          },
        ]}
      />
    </Card>
  ));
}
