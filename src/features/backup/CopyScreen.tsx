// A look through the previous workspace: what is only there comes first, and can be brought back.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { browseCopy } from '@/actions/copyBrowsing';
import { Loaded } from '@/frames/detail/Loaded';
import { ListScreen } from '@/frames/list/ListScreen';
import { NoMatches } from '@/frames/list/PagedList';
import { goBack } from '@/frames/navigation';
import { useOwnBack } from '@/frames/useOwnBack';
import { formatInstant } from '@/lib/days';
import { countedBriefly } from '@/lib/figures';
import { isFound, meaningsOf } from '@/lib/search';
import { useRead } from '@/state/queries';
import { FigureCard } from '@/ui/FigureCard';
import { SearchBox } from '@/ui/form/SearchBox';
import { Page } from '@/ui/Page';
import { Panes } from '@/ui/Panes';
import { ProgressBar } from '@/ui/ProgressBar';
import { useLayout } from '@/ui/useLayout';

import { FamilyCard } from './FamilyCard';
import { FamilyDetail } from './FamilyDetail';

function Families({
  takenAt,
  families,
  onlyHere,
}: NonNullable<Awaited<ReturnType<typeof browseCopy>>>) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const opened = families.find(({ id }) => id === openId) ?? (isWide ? families[0] : undefined);
  const close = () => setOpenId(undefined);
  useOwnBack(!isWide && opened !== undefined, close);

  const meanings = meaningsOf(search);
  const found = search
    ? families.filter((family) =>
        isFound(meanings, family.searchText(), family.root.record.date as string | undefined)
      )
    : families;
  // The list compares its rows in depth, and a family leads to both whole workspaces.
  const rows = found.map((family) => ({ id: family.id, family: () => family }));

  const list = (
    <ListScreen
      name={`copy ${takenAt}`}
      rows={rows}
      header={{
        title: t('backup.copy.title'),
        status: t('backup.taken', { time: formatInstant(takenAt) }),
        onBack: goBack,
      }}
      controls={
        <>
          <FigureCard
            title={t('backup.copy.marks.onlyHere')}
            figure={null}
            reason={countedBriefly(onlyHere) || t('backup.copy.nothing')}
          />
          {families.length > 0 && (
            <SearchBox placeholder={t('backup.copy.search')} onSearch={setSearch} />
          )}
        </>
      }
      empty={search ? <NoMatches /> : null}
      renderRow={({ id, family }) => (
        <FamilyCard
          family={family()}
          isOpen={isWide && id === opened?.id}
          onOpen={() => {
            Keyboard.dismiss();
            setOpenId(id);
          }}
        />
      )}
    />
  );
  return (
    <Panes list={list} front={opened ? 'detail' : 'list'}>
      {opened && (
        <FamilyDetail key={opened.id} family={opened} onBack={isWide ? undefined : close} />
      )}
    </Panes>
  );
}

export function CopyScreen() {
  const { t } = useTranslation();
  const query = useRead(browseCopy, null);
  if (query.isPending) {
    return (
      <Page title={t('backup.copy.title')} onBack={goBack}>
        <ProgressBar label={t('backup.progress.comparing')} />
      </Page>
    );
  }
  return (
    <Loaded query={query} what="copy">
      {(copy) => <Families {...copy} />}
    </Loaded>
  );
}
