import { useTranslation } from 'react-i18next';

import { countCaves, listCaves } from '@/db/caves';
import type { ListProps } from '@/frames/list/ListScreen';
import { PagedList } from '@/frames/list/PagedList';
import { openEditor, openFromList } from '@/frames/navigation';
import { formatInstant } from '@/lib/days';
import { describeReading, dotted } from '@/lib/figures';
import { useRead } from '@/state/queries';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';

import { describeTarget, offTarget } from './describeClimate';

export function CavesList({ openId }: ListProps) {
  const { t } = useTranslation();
  const { data: count } = useRead(countCaves, null);
  return (
    <PagedList
      name="caves"
      query={listCaves}
      args={{ search: '' }}
      header={{ title: t('tabs.caves'), status: count ? t('counted.caves', { count }) : undefined }}
      empty={<EmptyState {...t('caves.empty', { returnObjects: true })} />}
      action={{ label: t('caves.new'), onPress: () => openEditor('cave') }}
      renderRow={(cave) => (
        <ListRow
          title={cave.name}
          lines={[
            dotted(describeTarget(cave), t('counted.wheels', { count: cave.wheelCount })),
            cave.readAt
              ? t('caves.latest', {
                  reading: describeReading(cave),
                  time: formatInstant(cave.readAt),
                })
              : t('logs.readings.none'),
            ...offTarget(cave),
          ]}
          isOpen={cave.id === openId}
          onPress={() => openFromList('/caves', cave.id)}
        />
      )}
    />
  );
}
