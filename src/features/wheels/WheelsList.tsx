// Every wheel, starting on those not yet consumed or discarded.
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/db/database';
import { countMakes } from '@/db/makes';
import {
  countListedWheels,
  countWheels,
  listWheels,
  massOfListedWheels,
  type WheelFilter,
  type WheelRow,
} from '@/db/wheels';
import type { ListProps } from '@/frames/list/ListScreen';
import { NoMatches, PagedList } from '@/frames/list/PagedList';
import { openEditor, openFromList } from '@/frames/navigation';
import { t } from '@/i18n';
import { dotted, gramsChange, kilograms, percentChange } from '@/lib/figures';
import { useRemembered } from '@/state/memory';
import { useRead } from '@/state/queries';
import { useToday } from '@/state/today';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';

import { roundButton } from './roundButton';
import { wheelAge } from './wheelAge';
import { type Narrowing, WheelFilters } from './WheelFilters';

/** "24 wheels · 31.20 kg" */
async function describeListed(session: Session, filter: WheelFilter) {
  const [count, massG] = await Promise.all([
    countListedWheels(session, filter),
    massOfListedWheels(session, filter),
  ]);
  const mass = kilograms(massG.div(1000));
  const hasActive = massG.gt(0);
  const words = dotted(
    t('counted.wheels', { count }),
    hasActive && (filter.status === 'all' ? t('wheels.activeMass', { mass }) : mass)
  );
  return { words, hasActive };
}

export function WheelsList({ openId }: ListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [search, setSearch] = useRemembered('wheels search', '');
  const [narrowing, setNarrowing] = useRemembered<Narrowing>('wheels filter', { status: 'active' });
  const filter = { search, ...narrowing };
  const { data: count } = useRead(countWheels, null);
  const { data: listed } = useRead(describeListed, filter, { keepPrevious: true });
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
    <WheelFilters
      wheelCount={count}
      search={search}
      onSearch={setSearch}
      narrowing={narrowing}
      onChange={setNarrowing}
    />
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
      args={filter}
      header={{
        title: t('tabs.wheels'),
        status: count ? listed?.words : undefined,
        actions: listed?.hasActive && (
          <Button {...roundButton({ search, status: filter.status, inCave: filter.caveId })} />
        ),
      }}
      controls={count !== 0 && controls}
      empty={count === 0 ? noWheels : count ? <NoMatches /> : null}
      action={makes ? { label: t('wheels.new'), onPress: () => openEditor('wheel') } : undefined}
      renderRow={renderRow}
    />
  );
}
