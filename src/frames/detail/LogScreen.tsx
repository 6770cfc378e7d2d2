// Every entry of a log, as a list of its own.
import { useTranslation } from 'react-i18next';

import { dotted } from '@/lib/figures';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';

import { PagedList } from '../list/PagedList';
import { goBack } from '../navigation';
import { type OwnedLog, useOpenEntry } from './log';

export function LogScreen({ log, owner }: OwnedLog) {
  const { t } = useTranslation();
  const openEntry = useOpenEntry(log);
  return (
    <PagedList
      name={`${log.name} ${owner.id}`}
      query={log.entries}
      args={owner}
      header={{ title: t(`logs.${log.name}.title`), onBack: goBack }}
      empty={<EmptyState title={t('records.nothingHere')} message={t(`logs.${log.name}.none`)} />}
      renderRow={({ id, label, detail, figure }) => (
        <ListRow title={label} lines={[dotted(figure, detail)]} onPress={() => openEntry(id)} />
      )}
    />
  );
}
