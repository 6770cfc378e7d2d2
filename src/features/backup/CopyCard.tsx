// The copy that the last restore put aside, and what can be done with it.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { deleteCopy } from '@/actions/copy';
import { describeCopy } from '@/db/copy';
import { ReadFailure } from '@/frames/ReadFailure';
import { useRunOnce } from '@/frames/useRunOnce';
import { formatInstant } from '@/lib/days';
import { countedRecords, dotted, fileSize } from '@/lib/figures';
import { useRead, useRefresh } from '@/state/queries';
import { useDatabase } from '@/state/WorkspaceProvider';
import { ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useConfirm } from '@/ui/Dialogs';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/Toasts';

import { ExportCopy } from './ExportCopy';
import { useStartRestore } from './useStartRestore';

export function CopyCard() {
  const { t } = useTranslation();
  const query = useRead(describeCopy, null);
  const copy = query.data;
  const { restoreCopyButton } = useStartRestore();
  const database = useDatabase();
  const refresh = useRefresh();
  const confirm = useConfirm();
  const runOnce = useRunOnce();
  const contents = (copy && countedRecords(copy.counts)) || t('backup.noRecords');

  const remove = async () => {
    const agreed = await confirm({
      title: t('backup.copy.deleteTitle'),
      message: t('backup.copy.deleteMessage', { contents }),
      proceed: t('common.delete'),
      isDestructive: true,
    });
    if (!agreed) return;
    await deleteCopy(database);
    refresh();
    toast(t('common.deleted'));
  };

  return (
    <Card title={t('backup.copy.title')}>
      <ReadFailure query={query} />
      {copy === null && <Text tone="muted">{t('backup.copy.explanation')}</Text>}
      {copy && (
        <>
          <Text variant="heading">{dotted(formatInstant(copy.takenAt), fileSize(copy.bytes))}</Text>
          <Text>{t('backup.copy.holds', { contents })}</Text>
          <ButtonRow
            buttons={[
              {
                label: t('backup.copy.browse'),
                icon: 'eye',
                onPress: () => router.navigate('/more/backup/copy'),
              },
              restoreCopyButton,
            ]}
          />
          <ExportCopy key={copy.takenAt} />
          <ButtonRow
            buttons={[
              {
                label: t('backup.copy.delete'),
                icon: 'trash-2',
                look: 'caution',
                onPress: () => runOnce(remove),
              },
            ]}
          />
        </>
      )}
    </Card>
  );
}
