// Saving wheels, and what must follow for their tastings and tasks.
import map from 'lodash/map';
import min from 'lodash/min';

import type { Session } from '@/db/database';
import { yieldsOf } from '@/db/makes';
import { recordsWith } from '@/db/records';
import { openTasksOf } from '@/db/tasks';
import { t } from '@/i18n';
import { dayOf, formatDay } from '@/lib/days';
import { groupedBy } from '@/lib/grouped';
import { isActive, type Wheel } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import { questionWheel } from '@/lib/questions';

import type { Outcome } from './action';
import { changing, type Edit, putRecords } from './put';
import { updateAges } from './tastings';

async function followNewDates(session: Session, edits: Edit<Wheel>[]): Promise<void> {
  const ids = edits.map(({ after }) => after.id);
  const weighings = await recordsWith(session, 'weightRecords', 'wheelId', ids);
  const tastings = await recordsWith(session, 'tastingNotes', 'wheelId', ids);
  const recordedOn = groupedBy(
    [...weighings, ...tastings.map(({ wheelId, at }) => ({ wheelId, at: dayOf(at) }))],
    'wheelId'
  );
  for (const { before, after } of edits) {
    const day = min(map(recordedOn(after.id), 'at'));
    if (before && day && after.formedOn > before.formedOn && after.formedOn > day) {
      throw new RuleError(t('wheels.afterRecords', { day: formatDay(day) }), 'formedOn');
    }
  }
  await updateAges(session, tastings);
}

async function followNewStatuses(session: Session, edits: Edit<Wheel>[]): Promise<void> {
  const finished = map(edits, 'after').filter((wheel) => !isActive(wheel.status));
  const tasks = await openTasksOf(session, 'wheel', map(finished, 'id'));
  await putRecords(
    session,
    'careTasks',
    tasks.map((task) => ({ ...task, state: 'skipped' }))
  );
}

export async function saveWheels(session: Session, wheels: Wheel[]): Promise<Outcome> {
  const makeIds = map(wheels, 'makeId');
  const yieldBefore = await yieldsOf(session, makeIds);
  const edits = await putRecords(session, 'wheels', wheels);
  const yieldAfter = await yieldsOf(session, makeIds);

  const ofStored = edits.filter(({ before }) => before);
  await followNewDates(session, ofStored.filter(changing('formedOn')));
  await followNewStatuses(session, ofStored.filter(changing('status')));
  return {
    questions: edits
      .filter(changing('originalMassG', 'makeId'))
      .flatMap(({ after: { originalMassG, makeId } }) =>
        questionWheel(originalMassG, yieldBefore(makeId), yieldAfter(makeId))
      ),
  };
}
