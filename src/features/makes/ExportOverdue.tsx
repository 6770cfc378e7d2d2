// One quiet line, once changes have gone a month with no backup.
import { useTranslation } from 'react-i18next';

import { isExportOverdue, putOffExport } from '@/actions/lastExport';
import { openBackup } from '@/frames/navigation';
import { useRunOnce } from '@/frames/useRunOnce';
import { useRead, useRefresh } from '@/state/queries';
import { useToday } from '@/state/today';
import { useDatabase } from '@/state/WorkspaceProvider';
import { Chip, ChipRow } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { Touch } from '@/ui/Touch';

export function ExportOverdue() {
  const { t } = useTranslation();
  const database = useDatabase();
  const refresh = useRefresh();
  const runOnce = useRunOnce();
  if (!useRead(isExportOverdue, useToday()).data) return null;
  return (
    <ChipRow>
      <Touch role="link" onPress={openBackup} style={{ flexGrow: 1, flexBasis: '60%' }}>
        <Text variant="small" tone="muted" style={{ textDecorationLine: 'underline' }}>
          {t('backup.last.overdue')}
        </Text>
      </Touch>
      <Chip
        label={t('backup.last.putOff')}
        onPress={() => runOnce(() => putOffExport(database).then(refresh))}
      />
    </ChipRow>
  );
}
