// Tasting notes. A tasting's age follows both its own date and its wheel's.
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { recordsWith } from '@/db/records';
import { t } from '@/i18n';
import { dayOf, daysBetween } from '@/lib/days';
import type { TastingNote } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import { savedSummary } from '@/lib/recordNames';
import { requireWithinLife } from '@/lib/wheelDates';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { changedIn, putRecords, requireRecords } from './put';

/** On a make with several wheels, the wheel is left for the person to choose. */
export const tastingDefaults: Defaults<'tastingNotes'> = async (session, { makeId, wheelId }) => {
  const [only, second] = await recordsWith(session, 'wheels', 'makeId', makeId ? [makeId] : []);
  return {
    wheelId: wheelId ?? (only && !second ? only.id : null),
    at: session.now,
    ageDays: 0,
    texture: '',
    flavour: '',
    aroma: '',
    score: null,
  };
};

export async function updateAges(session: Session, tastings: TastingNote[]): Promise<void> {
  const wheelOf = await requireRecords(session, 'wheels', map(tastings, 'wheelId'));
  const aged = tastings.map((tasting) => ({
    ...tasting,
    ageDays: daysBetween(wheelOf(tasting.wheelId).formedOn, dayOf(tasting.at)),
  }));
  await putRecords(session, 'tastingNotes', aged);
}

const isBlank = ({ texture, flavour, aroma, score }: TastingNote) =>
  !(texture || flavour || aroma || score);

export async function saveTastings(session: Session, tastings: TastingNote[]): Promise<Outcome> {
  const edits = await putRecords(session, 'tastingNotes', tastings);
  if (edits.some(({ after }) => isBlank(after)))
    throw new RuleError(t('notes.blankTasting'), 'texture');
  const moved = changedIn(edits, 'at', 'wheelId');
  const wheelOf = await requireRecords(session, 'wheels', map(tastings, 'wheelId'));
  for (const { at, wheelId } of moved)
    requireWithinLife(dayOf(at), wheelOf(wheelId), session.today);
  await updateAges(session, moved);
  return { summary: savedSummary('tastingNotes', tastings) };
}
