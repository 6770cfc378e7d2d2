// How old the last backup is. A share sheet never says what became of a file, so the word is
// "exported", never "saved".
import type { Database, Session } from '@/db/database';
import { noteExported, notePutOff, readExportState } from '@/db/exportState';
import { t } from '@/i18n';
import { dayOf, daysBetween, formatInstant, laterOf } from '@/lib/days';

const PATIENCE_DAYS = 30;

export const recordExport = (database: Database, exportedAt: string, revision: number) =>
  database.write([], (session) => noteExported(session, exportedAt, revision));

export const putOffExport = (database: Database) => database.write([], notePutOff);

export async function describeLastExport(session: Session): Promise<string> {
  const { exportedAt, unexportedSince } = await readExportState(session);
  if (!exportedAt) return t('backup.last.never');
  return t(unexportedSince ? 'backup.last.changed' : 'backup.last.current', {
    time: formatInstant(exportedAt),
  });
}

export async function isExportOverdue(session: Session, today: string): Promise<boolean> {
  const { unexportedSince, putOffAt = '' } = await readExportState(session);
  return (
    unexportedSince !== undefined &&
    daysBetween(dayOf(laterOf(unexportedSince, putOffAt)), today) >= PATIENCE_DAYS
  );
}
