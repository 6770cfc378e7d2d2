// Every entry of a log, as a list of its own.
import { useTranslation } from 'react-i18next';

import type { Session } from '@/db/database';
import { ENTITY_OF, findRecord, type Owner } from '@/db/records';
import { dotted } from '@/lib/figures';
import { nameOfRecords } from '@/lib/recordNames';
import { useRead } from '@/state/queries';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';

import { PagedList } from '../list/PagedList';
import { goBack } from '../navigation';
import { type OwnedLog, useOpenEntry } from './log';

async function nameOfOwner(session: Session, { kind, id }: Owner) {
  const record = await findRecord(session, ENTITY_OF[kind], id);
  return record && nameOfRecords(ENTITY_OF[kind], [record]);
}

export function LogScreen({ log, owner }: OwnedLog) {
  const { t } = useTranslation();
  const { data: ownerName } = useRead(nameOfOwner, owner);
  const openEntry = useOpenEntry(log);
  return (
    <PagedList
      name={`${log.name} ${owner.id}`}
      query={log.entries}
      args={owner}
      header={{ title: t(`logs.${log.name}.title`), status: ownerName ?? '', onBack: goBack }}
      empty={<EmptyState title={t('records.nothingHere')} message={t(`logs.${log.name}.none`)} />}
      renderRow={({ id, label, detail, figure }) => (
        <ListRow title={label} lines={[dotted(figure, detail)]} onPress={() => openEntry(id)} />
      )}
    />
  );
}
