// A wheel's weighings.
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { lastEnteredBeside } from '@/db/weighings';
import { t } from '@/i18n';
import { byId } from '@/lib/grouped';
import type { WeightRecord } from '@/lib/model';
import { questionWeighing } from '@/lib/questions';
import { nameOfRecords, savedSummary } from '@/lib/recordNames';
import { requireWithinLife } from '@/lib/wheelDates';

import type { Outcome } from './action';
import { type Defaults, isUnsaved } from './blank';
import { changedIn, putRecords, requireRecords } from './put';

export const weighingDefaults: Defaults<'weightRecords'> = async (session, request) => ({
  wheelId: request.wheelId ?? null,
  at: request.day ?? session.today,
  massG: null,
});

/** On one date the last entered is the latest, and that must hold even if the clock was set back. */
async function stampsAfterOthers(session: Session, weighings: WeightRecord[]) {
  const others = byId(await lastEnteredBeside(session, weighings));
  return (id: string) => {
    const last = others.get(id)?.createdAt;
    return last && last >= session.now ? new Date(Date.parse(last) + 1).toISOString() : session.now;
  };
}

export async function saveWeighings(session: Session, weighings: WeightRecord[]): Promise<Outcome> {
  const stamps = await stampsAfterOthers(session, weighings);
  const edits = await putRecords(session, 'weightRecords', weighings, stamps);
  const wheelOf = await requireRecords(session, 'wheels', map(weighings, 'wheelId'));
  for (const { at, wheelId } of changedIn(edits, 'at'))
    requireWithinLife(at, wheelOf(wheelId), session.today);

  const what = nameOfRecords(
    'wheels',
    weighings.map(({ wheelId }) => wheelOf(wheelId))
  );
  return {
    summary: weighings.every(isUnsaved)
      ? t('changes.weighed', { what })
      : savedSummary('weightRecords', weighings),
    questions: changedIn(edits, 'massG').flatMap(({ wheelId, massG }) =>
      questionWeighing(wheelOf(wheelId), massG)
    ),
  };
}
