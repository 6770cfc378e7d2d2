// The copy that the last restore put aside, and what can be done with it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteCopy } from '@/actions/copy';
import { lossWithCopy } from '@/actions/copyBrowsing';
import { describeCopy } from '@/db/copy';
import { readWorkspace } from '@/db/workspace';
import { ReadFailure } from '@/frames/ReadFailure';
import { useRunOnce } from '@/frames/useRunOnce';
import { formatInstant } from '@/lib/days';
import { totalOf } from '@/lib/entities';
import { countedRecords, dotted, fileSize } from '@/lib/figures';
import { useRead, useRefresh } from '@/state/queries';
import { useDatabase } from '@/state/WorkspaceProvider';
import { ButtonColumn } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useConfirm } from '@/ui/Dialogs';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/Toasts';

import { browseButton } from './browseButton';
import { describeCopyLoss } from './describeLoss';
import { ExportCopy } from './ExportButtons';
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

  const hasRecords = Boolean(copy && totalOf(copy.counts));
  const [isComparing, setIsComparing] = useState(false);

  const remove = async () => {
    setIsComparing(true);
    const loss = await database
      .read(async (session) =>
        hasRecords ? lossWithCopy(session, [await readWorkspace(session)]) : null
      )
      .finally(() => setIsComparing(false));
    const answer = await confirm({
      title: t('backup.copy.deleteTitle'),
      message: `${loss ? describeCopyLoss(loss) : t('backup.drop.nothing')}\n\n${t('backup.copy.deleteMessage')}`,
      proceed: t('common.delete'),
      offer: loss && loss !== 'unreadable' ? t('backup.copy.browse') : undefined,
      isDestructive: true,
    });
    if (answer === 'offer') browseButton().onPress();
    if (answer !== true) return;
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
          <ButtonColumn buttons={[hasRecords && browseButton(), restoreCopyButton]} />
          {hasRecords && <ExportCopy key={copy.takenAt} />}
          <ButtonColumn
            buttons={[
              {
                label: t('backup.copy.delete'),
                icon: 'trash-2',
                look: 'caution',
                onPress: () => runOnce(remove),
              },
            ]}
          />
          {isComparing && <ProgressBar label={t('backup.progress.comparing')} />}
        </>
      )}
    </Card>
  );
}
