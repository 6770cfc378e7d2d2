import { router } from 'expo-router';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { describeLastExport } from '@/actions/lastExport';
import { appVersion } from '@/device/system';
import { useRead } from '@/state/queries';
import { ListRow } from '@/ui/ListRow';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';

const ENTRIES = [
  { name: 'milk', icon: 'droplet' },
  { name: 'trials', icon: 'columns' },
  { name: 'backup', icon: 'archive' },
] as const;

export function MoreMenu() {
  const { t } = useTranslation();
  const { data: lastExport } = useRead(describeLastExport, null);
  const place = Platform.select({ web: 'browser', ios: 'ios', default: 'android' } as const);
  return (
    <Page title={t('tabs.more')}>
      {ENTRIES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`${name}.title`)}
          lines={compact([t(`more.${name}`), name === 'backup' && lastExport])}
          onPress={() => router.navigate(`/more/${name}`)}
        />
      ))}
      <Text variant="small" tone="muted">
        {t('more.about', { version: appVersion() })} {t(`more.keptIn.${place}`)}
      </Text>
    </Page>
  );
}
