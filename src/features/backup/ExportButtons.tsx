// The two things that can be exported.
import { useTranslation } from 'react-i18next';

import { ExportControls } from './ExportControls';
import { exportCopy, exportWorkspace } from './exports';

export function ExportWorkspace() {
  const { t } = useTranslation();
  return (
    <ExportControls
      exporter={exportWorkspace}
      label={t('backup.export')}
      look="main"
      folderLabel={t('backup.toFolder')}
    />
  );
}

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
