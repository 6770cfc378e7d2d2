// Choosing 2 to 10 makes from a searchable list.
import { router } from 'expo-router';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listScoredMakes } from '@/db/trials';
import { NoMatches, PagedList } from '@/frames/list/PagedList';
import { goBack } from '@/frames/navigation';
import { useOwnBack } from '@/frames/useOwnBack';
import { TRIAL_SIZE } from '@/lib/trials/comparison';
import { Chip } from '@/ui/Chip';
import { useConfirm } from '@/ui/Dialogs';
import { EmptyState } from '@/ui/EmptyState';
import { SearchBox } from '@/ui/form/SearchBox';
import { Notice } from '@/ui/Notice';

import { MakeListRow } from '../makes/MakeListRow';
import { ExportAllMakes } from './ExportAllMakes';

interface Props {
  ids: string[];
  notices: string[];
  onChange(ids: string[]): void;
  /** Back then returns to the comparison. */
  isReopened: boolean;
  onDone(): void;
}

export function MakePicker({ ids, notices, onChange, isReopened, onDone }: Props) {
  useOwnBack(isReopened, onDone);
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [search, setSearch] = useState('');
  const count = ids.length;

  const toggle = (id: string) => {
    const next = xor(ids, [id]);
    if (next.length <= TRIAL_SIZE.most) return onChange(next);
    void confirm({
      title: t('trials.fullTitle', TRIAL_SIZE),
      message: t('trials.fullMessage', TRIAL_SIZE),
    });
  };
  const noMakes = (
    <EmptyState
      {...t('trials.empty', { returnObjects: true })}
      action={{ label: t('makes.goTo'), onPress: () => router.navigate('/makes') }}
    />
  );

  return (
    <PagedList
      name="trials"
      query={listScoredMakes}
      args={{ search }}
      header={{
        title: t('trials.title'),
        status: t('trials.chosen', { count, ...TRIAL_SIZE }),
        onBack: isReopened ? onDone : goBack,
      }}
      controls={
        <>
          {notices.map((notice) => (
            <Notice key={notice} message={notice} />
          ))}
          <SearchBox onSearch={setSearch} />
          <ExportAllMakes search={search}>
            {count > 0 && <Chip label={t('trials.untickAll')} onPress={() => onChange([])} />}
          </ExportAllMakes>
        </>
      }
      empty={search ? <NoMatches /> : noMakes}
      action={
        count >= TRIAL_SIZE.least
          ? { label: t('trials.compare', { count }), icon: 'columns', onPress: onDone }
          : undefined
      }
      alwaysFloats
      renderRow={(make) => (
        <MakeListRow make={make} isTicked={ids.includes(make.id)} onPress={() => toggle(make.id)} />
      )}
    />
  );
}
