// A log is a run of entries that belong to one record: a wheel's weighings, a cave's readings.
import type { PagedQuery } from '@/db/paging';
import type { Owner } from '@/db/records';
import type { en } from '@/i18n/en';
import { excerpt } from '@/lib/excerpt';
import type { FactProps } from '@/ui/Fact';

import { type EditorName, openEditor, useOpenInStack } from '../navigation';

type Entry = Omit<FactProps, 'onPress'> & { id: string };

export interface Log {
  name: keyof typeof en.logs;
  owners: Owner['kind'][];
  /** An entry opens in its editor, or else as a record of its own. */
  opens: { editor: EditorName } | { kind: Owner['kind'] };
  entries: PagedQuery<Owner, Entry>;
}

export interface OwnedLog {
  log: Log;
  owner: Owner;
}

/** Gives a log its `entries`, and `describe` for a row that comes from elsewhere. */
export function entriesOf<Row extends { id: string }>(
  query: PagedQuery<Owner, Row>,
  describe: (row: Row, owner: Owner) => Omit<Entry, 'id'>
) {
  const entries: Log['entries'] = async (session, owner, range) =>
    (await query(session, owner, range)).map((row) => {
      // A tap opens the entry in full.
      const { label, detail = '', figure } = describe(row, owner);
      return { id: row.id, label: excerpt(label), detail: excerpt(detail), figure };
    });
  return { entries, describe };
}

export function useOpenEntry({ opens }: Log) {
  const openInStack = useOpenInStack();
  return (id: string) =>
    'editor' in opens ? openEditor(opens.editor, { id }) : openInStack({ ...opens, id });
}
