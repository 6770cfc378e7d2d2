import { useTranslation } from 'react-i18next';

import { ExportControls } from './ExportControls';
import { exportCopy } from './exports';

export function ExportCopy() {
  const { t } = useTranslation();
  return (
    <ExportControls
      exporter={exportCopy}
      label={t('backup.copy.export')}
      folderLabel={t('backup.copy.toFolder')}
    />
  );
}
