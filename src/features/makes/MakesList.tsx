// The app's first screen: every make, with its yield.
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { countListedMakes, countMakes, listMakes, type MakeRow } from '@/db/makes';
import type { ListProps } from '@/frames/list/ListScreen';
import { NoMatches, PagedList } from '@/frames/list/PagedList';
import { openBackup, openEditor, openFromList } from '@/frames/navigation';
import { useRemembered } from '@/state/memory';
import { useRead } from '@/state/queries';
import { Chip, ChipRow } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { SearchBox } from '@/ui/form/SearchBox';

import { ExportOverdue } from './ExportOverdue';
import { MakeListRow } from './MakeListRow';

export function MakesList({ openId }: ListProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useRemembered('makes search', '');
  const [oldestFirst, setOldestFirst] = useRemembered('makes order', false);
  const { data: count } = useRead(countMakes, null);
  const { data: listed } = useRead(countListedMakes, { search }, { keepPrevious: true });

  const renderRow = useCallback(
    (make: MakeRow) => (
      <MakeListRow
        make={make}
        isOpen={make.id === openId}
        onPress={() => openFromList('/makes', make.id)}
      />
    ),
    [openId]
  );
  const order = t(oldestFirst ? 'makes.oldest' : 'makes.newest');
  const controls = (
    <ChipRow>
      <SearchBox initial={search} onSearch={setSearch} />
      <Chip
        label={order}
        aria-label={t('makes.sorted', { order })}
        icon={oldestFirst ? 'arrow-up' : 'arrow-down'}
        onPress={() => setOldestFirst(!oldestFirst)}
      />
    </ChipRow>
  );
  const noMakes = (
    <EmptyState
      {...t('makes.empty', { returnObjects: true })}
      action={{
        label: t('makes.restore'),
        onPress: openBackup,
      }}
    />
  );

  return (
    <PagedList
      name="makes"
      query={listMakes}
      args={{ search, oldestFirst }}
      header={{
        title: t('tabs.makes'),
        status: count && listed !== undefined ? t('counted.makes', { count: listed }) : undefined,
      }}
      controls={
        count !== 0 && (
          <>
            {controls}
            <ExportOverdue />
          </>
        )
      }
      empty={count === 0 ? noMakes : count ? <NoMatches /> : null}
      action={{ label: t('makes.new'), onPress: () => openEditor('make') }}
      renderRow={renderRow}
    />
  );
}
