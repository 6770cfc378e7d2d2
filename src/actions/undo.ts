// Undo, for every kind of change: each row goes back exactly as it was, with no rule in between.
import type { RowChange } from '@/db/changeLog';
import type { Change, Database, Session } from '@/db/database';
import { deferForeignKeys, deleteRows, writeRows } from '@/db/rowWrites';
import { t } from '@/i18n';
import { ENTITIES, FIELDS } from '@/lib/entities';
import { groupedBy } from '@/lib/grouped';
import { RuleError } from '@/lib/problems';

async function putBack(session: Session, changes: RowChange[]): Promise<void> {
  const changesTo = groupedBy(changes, 'entity');
  await deferForeignKeys(session);
  // Edited rows first, so that none is still attached to an added row when that one goes.
  for (const entity of ENTITIES) {
    const edited = changesTo(entity).flatMap(({ before, after }) =>
      before && after ? before : []
    );
    await writeRows(session, entity, edited);
  }
  for (const entity of ENTITIES) {
    const added = changesTo(entity).flatMap(({ before, after }) =>
      after && !before ? after.id : []
    );
    await deleteRows(session, entity, added);
  }
  for (const entity of ENTITIES) {
    const deleted = changesTo(entity).flatMap(({ before, after, rowid }) =>
      after ? [] : { ...before, rowid }
    );
    await writeRows(session, entity, deleted, ['rowid', ...FIELDS[entity]]);
  }
}

export const undo = (database: Database, { changes, revision }: Change) =>
  database.changeRecords(async (session) => {
    if (session.revisions.records !== revision) throw new RuleError(t('changes.overtaken'));
    await putBack(session, changes);
    return {};
  });
