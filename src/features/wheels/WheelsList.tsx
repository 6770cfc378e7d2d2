// Every wheel, starting on those not yet consumed or discarded.
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { countMakes } from '@/db/makes';
import {
  countListedWheels,
  countWheels,
  listWheels,
  type WheelFilter,
  type WheelRow,
} from '@/db/wheels';
import type { ListProps } from '@/frames/list/ListScreen';
import { NoMatches, PagedList } from '@/frames/list/PagedList';
import { openEditor, openFromList } from '@/frames/navigation';
import { dotted, gramsChange, percentChange } from '@/lib/figures';
import { STATUSES } from '@/lib/model';
import { useRemembered } from '@/state/memory';
import { useRead } from '@/state/queries';
import { useToday } from '@/state/today';
import { ChipStrip, Choices } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { SearchBox } from '@/ui/form/SearchBox';
import { ListRow } from '@/ui/ListRow';

import { wheelAge } from './wheelAge';

const FILTERS = ['active', 'all', ...STATUSES] as const;

export function WheelsList({ openId }: ListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [search, setSearch] = useRemembered('wheels search', '');
  const [status, setStatus] = useRemembered<WheelFilter['status']>('wheels status', 'active');
  const { data: count } = useRead(countWheels, null);
  const { data: listed } = useRead(countListedWheels, { search, status }, { keepPrevious: true });
  const { data: makes } = useRead(countMakes, null);

  const renderRow = useCallback(
    (wheel: WheelRow) => (
      <ListRow
        title={wheel.label}
        lines={[
          dotted(wheel.recipeName, wheelAge(wheel, today)),
          dotted(t(`statuses.${wheel.status}`), wheel.caveName),
        ]}
        figure={wheel.change ? percentChange(wheel.change.pct) : '—'}
        unit={wheel.change ? gramsChange(wheel.change.grams) : t('yield.notWeighed')}
        isOpen={wheel.id === openId}
        onPress={() => openFromList('/wheels', wheel.id)}
      />
    ),
    [openId, t, today]
  );
  const controls = (
    <>
      <SearchBox initial={search} onSearch={setSearch} />
      <ChipStrip>
        <Choices
          label={t('fields.status')}
          options={FILTERS}
          labelOf={(filter) => t(`statuses.${filter}`)}
          value={status}
          onChange={setStatus}
        />
      </ChipStrip>
    </>
  );
  const noWheels = (
    <EmptyState
      {...t('wheels.empty', { returnObjects: true })}
      action={
        makes === 0
          ? { label: t('makes.goTo'), onPress: () => router.navigate('/makes') }
          : undefined
      }
    />
  );

  return (
    <PagedList
      name="wheels"
      query={listWheels}
      args={{ search, status }}
      header={{
        title: t('tabs.wheels'),
        status: count && listed !== undefined ? t('counted.wheels', { count: listed }) : undefined,
      }}
      controls={count !== 0 && controls}
      empty={count === 0 ? noWheels : count ? <NoMatches /> : null}
      action={makes ? { label: t('wheels.new'), onPress: () => openEditor('wheel') } : undefined}
      renderRow={renderRow}
    />
  );
}
