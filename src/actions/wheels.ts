// Saving wheels, and what must follow for their tastings and tasks.
import countBy from 'lodash/countBy';
import map from 'lodash/map';
import min from 'lodash/min';
import partition from 'lodash/partition';

import type { Session } from '@/db/database';
import { endedTasksOf, rememberEndedTasks } from '@/db/endedTasks';
import { yieldsOf } from '@/db/makes';
import { recordsWith } from '@/db/records';
import { openTasksOf } from '@/db/tasks';
import { t } from '@/i18n';
import { dayOf, formatDay, laterOf } from '@/lib/days';
import { grams } from '@/lib/figures';
import { fold } from '@/lib/fold';
import { groupedBy } from '@/lib/grouped';
import { type CareTask, isActive, type Wheel } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import {
  askIf,
  type Question,
  questionDay,
  questionMass,
  questionWeighing,
  questionWheelDate,
  questionYield,
  unlessAlready,
} from '@/lib/questions';
import { savedSummary } from '@/lib/recordNames';

import type { Outcome } from './action';
import { changedIn, changing, type Edit, putRecords, requireRecords } from './put';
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
      const message = t('wheels.afterRecords', { label: after.label, day: formatDay(day) });
      throw new RuleError(message, 'formedOn');
    }
  }
  await updateAges(session, tastings);
}

async function followNewStatuses(session: Session, edits: Edit<Wheel>[]): Promise<void> {
  const crossing = edits.filter(
    ({ after, before = after }) => isActive(before.status) !== isActive(after.status)
  );
  const [returning, finishing] = partition(map(crossing, 'after'), ({ status }) =>
    isActive(status)
  );
  await rememberEndedTasks(session, map(finishing, 'id'));
  const ending = await openTasksOf(session, 'wheel', map(finishing, 'id'));
  const reopening = await endedTasksOf(session, map(returning, 'id'));
  await putRecords(session, 'careTasks', [
    ...ending.map((task): CareTask => ({ ...task, state: 'skipped' })),
    ...reopening.map((task): CareTask => ({
      ...task,
      state: 'open',
      dueOn: laterOf(task.dueOn, session.today),
    })),
  ]);
}

async function questionMasses(session: Session, edits: Edit<Wheel>[]): Promise<Question[]> {
  const ids = edits.flatMap(({ before }) => before?.id ?? []);
  const weighingsOf = groupedBy(
    await recordsWith(session, 'weightRecords', 'wheelId', ids),
    'wheelId'
  );
  return edits.flatMap(({ after, before = after }) => [
    ...questionMass(after.originalMassG),
    ...weighingsOf(after.id)
      .flatMap(({ massG }) =>
        unlessAlready(questionWeighing(before, massG), questionWeighing(after, massG))
      )
      .slice(-1),
  ]);
}

async function questionDates(session: Session, wheels: Wheel[]): Promise<Question[]> {
  const makeOf = await requireRecords(session, 'makes', map(wheels, 'makeId'));
  // The make's own date was asked about when that was saved.
  return wheels
    .filter((wheel) => wheel.formedOn !== makeOf(wheel.makeId).date)
    .flatMap((wheel) => [
      ...questionDay(wheel.formedOn, session.today),
      ...questionWheelDate(wheel, makeOf(wheel.makeId)),
    ]);
}

async function questionLabels(session: Session, wheels: Wheel[]): Promise<Question[]> {
  const keyOf = ({ makeId, label }: Wheel) => `${makeId} ${fold(label)}`;
  const uses = countBy(
    await recordsWith(session, 'wheels', 'makeId', map(wheels, 'makeId')),
    keyOf
  );
  return wheels.flatMap((wheel) =>
    askIf(uses[keyOf(wheel)] !== 1, () => t('questions.sameLabel', { label: wheel.label }))
  );
}

export async function saveWheels(session: Session, wheels: Wheel[]): Promise<Outcome> {
  const makeIds = map(wheels, 'makeId');
  const yieldBefore = await yieldsOf(session, makeIds);
  const edits = await putRecords(session, 'wheels', wheels);
  const yieldAfter = await yieldsOf(session, makeIds);

  const ofStored = edits.filter(({ before }) => before);
  await followNewDates(session, ofStored.filter(changing('formedOn')));
  await followNewStatuses(session, ofStored);
  return {
    summary: savedSummary('wheels', wheels),
    questions: [
      ...(await questionMasses(session, edits.filter(changing('originalMassG')))),
      ...changedIn(edits, 'originalMassG', 'makeId').flatMap(({ originalMassG, makeId }) =>
        questionYield(grams(originalMassG), yieldBefore(makeId), yieldAfter(makeId))
      ),
      ...(await questionDates(session, changedIn(edits, 'formedOn', 'makeId'))),
      ...(await questionLabels(session, changedIn(edits, 'label', 'makeId'))),
    ],
  };
}
