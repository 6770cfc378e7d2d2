// A log is a run of entries that belong to one record: a wheel's weighings, a cave's readings.
// Its card shows the first few, and "Show all" opens the rest as a list.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Owner, PagedQuery } from '@/db/records';
import type { en } from '@/i18n/en';
import { dotted } from '@/lib/figures';
import { usePages } from '@/state/queries';
import { type ButtonProps, ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { type FactProps, Facts } from '@/ui/Fact';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

import { type EditorName, goBack, openEditor, useOpenLinked } from '../shell/navigation';
import { ReadFailure } from './Loaded';
import { PagedList } from './PagedList';

type Entry = Omit<FactProps, 'onPress'> & { id: string };

export interface Log {
  name: keyof typeof en.logs;
  owners: Owner['kind'][];
  /** An entry opens in its editor, or else as a record of its own. */
  opens: { editor: EditorName } | { kind: Owner['kind'] };
  entries: PagedQuery<Owner, Entry>;
}

export function entriesOf<Row extends { id: string }>(
  query: PagedQuery<Owner, Row>,
  describe: (row: Row, owner: Owner) => Omit<Entry, 'id'>
): Log['entries'] {
  return async (session, owner, page) =>
    (await query(session, owner, page)).map((row) => ({ id: row.id, ...describe(row, owner) }));
}

function useOpenEntry({ opens }: Log) {
  const openLinked = useOpenLinked();
  return (id: string) =>
    'editor' in opens ? openEditor(opens.editor, { id }) : openLinked({ ...opens, id });
}

interface CardProps {
  log: Log;
  owner: Owner;
  /** How many entries the card has room for. */
  shown?: number;
  /** The button that adds an entry. Its editor is told the owner. */
  add?: Pick<ButtonProps, 'label' | 'look'> & { editor: EditorName };
  otherButton?: ButtonProps;
  children?: ReactNode;
}

export function LogCard({ log, owner, shown = 5, add, otherButton, children }: CardProps) {
  const { t } = useTranslation();
  const { rows, hasMore, error, retry } = usePages(log.entries, owner, shown);
  const openEntry = useOpenEntry(log);
  const openLinked = useOpenLinked();
  const showAll = () => openLinked({ kind: log.name, id: owner.id, of: owner.kind });
  return (
    <Card title={t(`logs.${log.name}.title`)}>
      {children}
      {error && <ReadFailure error={error} onRetry={retry} />}
      {rows?.length === 0 ? (
        <Text tone="muted">{t(`logs.${log.name}.none`)}</Text>
      ) : (
        <Facts
          facts={[
            ...(rows ?? []).map((entry) => ({ ...entry, onPress: () => openEntry(entry.id) })),
            hasMore && { label: t(`logs.${log.name}.all`), onPress: showAll },
          ]}
        />
      )}
      {add && (
        <ButtonRow
          buttons={[
            { ...add, onPress: () => openEditor(add.editor, { [`${owner.kind}Id`]: owner.id }) },
            otherButton,
          ]}
        />
      )}
    </Card>
  );
}

export function LogScreen({ log, owner }: { log: Log; owner: Owner }) {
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
