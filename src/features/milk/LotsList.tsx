import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { countLots, listLots } from '@/db/milkLots';
import type { ListProps } from '@/frames/list/ListScreen';
import { NoMatches, PagedList } from '@/frames/list/PagedList';
import { openEditor, openFromList } from '@/frames/navigation';
import { formatDay } from '@/lib/days';
import { dotted, litres, lotName } from '@/lib/figures';
import { useRemembered } from '@/state/memory';
import { useRead } from '@/state/queries';
import { EmptyState } from '@/ui/EmptyState';
import { SearchBox } from '@/ui/form/SearchBox';
import { ListRow } from '@/ui/ListRow';

import { describeMilk } from './describeMilk';

export function LotsList({ openId }: ListProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useRemembered('milk search', '');
  const { data: count } = useRead(countLots, null);
  return (
    <PagedList
      name="milk"
      query={listLots}
      args={{ search }}
      header={{
        title: t('milk.title'),
        status: count ? t('counted.milkLots', { count }) : '',
        onBack: () => router.dismissTo('/more'),
      }}
      controls={count !== 0 && <SearchBox initial={search} onSearch={setSearch} />}
      empty={count ? <NoMatches /> : <EmptyState {...t('milk.empty', { returnObjects: true })} />}
      action={{ label: t('milk.new'), onPress: () => openEditor('lot') }}
      renderRow={(lot) => (
        <ListRow
          title={lotName(lot)}
          lines={[dotted(formatDay(lot.date), describeMilk(lot))]}
          figure={litres(lot.volumeL)}
          unit={lot.left.gt(0) ? t('milk.left', { litres: litres(lot.left) }) : t('milk.allUsed')}
          isOpen={lot.id === openId}
          onPress={() => openFromList('/more/milk', lot.id)}
        />
      )}
    />
  );
}
