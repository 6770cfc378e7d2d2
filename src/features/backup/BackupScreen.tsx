import { useTranslation } from 'react-i18next';

import { describeLastExport } from '@/actions/lastExport';
import { goBack } from '@/frames/navigation';
import { useRead } from '@/state/queries';
import { ButtonColumn } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';

import { CopyCard } from './CopyCard';
import { DamagedFiles } from './DamagedFiles';
import { ExportWorkspace } from './ExportButtons';
import { useStartRestore } from './useStartRestore';

export function BackupScreen() {
  const { t } = useTranslation();
  const { chooseFile } = useStartRestore();
  const { data: lastExport } = useRead(describeLastExport, null);
  return (
    <Page title={t('backup.title')} onBack={goBack}>
      <Card title={t('backup.exportTitle')}>
        <Text>{t('backup.exportWhy')}</Text>
        <Text variant="strong">{lastExport ?? ' '}</Text>
        <ExportWorkspace />
      </Card>
      <Card title={t('backup.importTitle')}>
        <Text>{t('backup.importWhy')}</Text>
        <ButtonColumn
          buttons={[{ label: t('backup.import'), icon: 'download', onPress: chooseFile }]}
        />
      </Card>
      <CopyCard />
      <DamagedFiles />
    </Page>
  );
}
