// Tasting notes. A tasting's age follows both its own date and its wheel's.
import { dayOf, daysBetween } from '@/lib/days';
import type { TastingNote, Wheel } from '@/lib/model';
import { requireWithinLife } from '@/lib/wheelDates';

import type { Session } from './database';
import {
  columnsOf,
  draftOf,
  type DraftRequest,
  findRecord,
  type Owner,
  type Page,
  paged,
  putRecord,
  requireRecord,
  selectRecords,
} from './records';

export type TastingRow = TastingNote & Pick<Wheel, 'label'>;

export const listTastings = (session: Session, owner: Owner, page: Page) =>
  session.all<TastingRow>(
    `SELECT ${columnsOf('tastingNotes')}, label FROM tastingNotes JOIN wheels ON wheels.id = wheelId
     WHERE ${owner.kind}Id = ? ORDER BY at DESC, tastingNotes.id ${paged(page)}`,
    owner.id
  );

/** On a make with several wheels, the wheel is left for the person to choose. */
export const draftTasting = (session: Session, request: DraftRequest) =>
  draftOf(session, 'tastingNotes', request, async () => {
    const ofMake = 'WHERE makeId = ? LIMIT 2';
    const [only, second] = await selectRecords(session, 'wheels', ofMake, request.makeId ?? null);
    return {
      wheelId: request.wheelId ?? (only && !second ? only.id : null),
      at: session.now,
      ageDays: 0,
      texture: '',
      flavour: '',
      aroma: '',
      score: null,
    };
  });

const aged = (tasting: TastingNote, wheel: Wheel): TastingNote => ({
  ...tasting,
  ageDays: daysBetween(wheel.formedOn, dayOf(tasting.at)),
});

export async function saveTasting(session: Session, tasting: TastingNote): Promise<void> {
  const wheel = await requireRecord(session, 'wheels', tasting.wheelId);
  const stored = await findRecord(session, 'tastingNotes', tasting.id);
  const hasMoved = stored?.at !== tasting.at || stored.wheelId !== tasting.wheelId;
  if (hasMoved) requireWithinLife(dayOf(tasting.at), wheel, session.today);
  await putRecord(session, 'tastingNotes', hasMoved ? aged(tasting, wheel) : tasting);
}

export async function refreshTastingAges(session: Session, wheel: Wheel): Promise<void> {
  for (const tasting of await selectRecords(
    session,
    'tastingNotes',
    'WHERE wheelId = ?',
    wheel.id
  )) {
    await putRecord(session, 'tastingNotes', aged(tasting, wheel));
  }
}
