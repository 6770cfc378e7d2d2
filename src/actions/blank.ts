// How a new record starts.
import type { Session } from '@/db/database';
import type { Entity, RecordOf } from '@/lib/entities';

/** What an editor was opened for: a stored record, or a new one on an owner. */
export interface EditorRequest {
  id?: string;
  makeId?: string;
  wheelId?: string;
  caveId?: string;
  /** The day to start on, where that is not today. */
  day?: string;
  /** A round takes the search and filters of the list that it was started from. */
  search?: string;
  status?: string;
  inCave?: string;
  /** Tells apart the drafts of one step, such as those for different wheels. */
  selection?: string;
  /** For an editor that has several. */
  step?: string;
}

/** Stands in for a new record's timestamps, and so tells it from one that has been deleted. */
const NEVER_SAVED = '0000-01-01T00:00:00.000Z';

/** What every new record starts with. Its id is fixed now, so saving it twice saves it once. */
export const unsaved = ({ newId }: Pick<Session, 'newId'>) => ({
  id: newId(),
  createdAt: NEVER_SAVED,
  updatedAt: NEVER_SAVED,
});

export const isUnsaved = (record: { createdAt: string }) => record.createdAt === NEVER_SAVED;

/** A new record's own fields. Those that must be typed start as null. */
export type Defaults<E extends Entity> = (
  session: Session,
  request: EditorRequest
) => Promise<
  | {
      [Field in Exclude<keyof RecordOf<E>, keyof ReturnType<typeof unsaved>>]:
        RecordOf<E>[Field] | null;
    }
  | null
>;
