import { router } from 'expo-router';

import { t } from '@/i18n';
import type { ButtonProps } from '@/ui/Button';

export const browseButton = (): ButtonProps => ({
  label: t('backup.copy.browse'),
  icon: 'eye',
  onPress: () => router.push('/more/backup/copy'),
});
