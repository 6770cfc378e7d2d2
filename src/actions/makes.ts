// A make is saved together with its milk, and with whatever follows its date.
import differenceBy from 'lodash/differenceBy';
import flatMap from 'lodash/flatMap';
import map from 'lodash/map';

import type { Session } from '@/db/database';
import { milkUsedBy, yieldsOf } from '@/db/makes';
import { lastTemperaturesOf } from '@/db/recipes';
import { recordsWith } from '@/db/records';
import { litres } from '@/lib/figures';
import { byId, groupedBy } from '@/lib/grouped';
import type { Make } from '@/lib/model';
import {
  questionDay,
  questionMilkDate,
  questionTemperature,
  questionWheelDate,
  questionYield,
  unlessAlready,
} from '@/lib/questions';
import { savedSummary } from '@/lib/recordNames';

import type { Outcome } from './action';
import { isUnsaved } from './blank';
import { moveFollowers } from './makeDates';
import { type MilkOfMake, saveMilk } from './makeMilk';
import { changing, putRecords } from './put';

export interface MakeWithMilk extends MilkOfMake {
  /** Whether a change of date moves its own milk, and its first wheels and observations. */
  movesFollowers?: boolean;
}

/** Gives a way to ask, for each make, whether its milk and wheels are dated in order with it. */
async function dateOrderOf(session: Session, ids: string[]) {
  const milkOf = groupedBy(await milkUsedBy(session, ids), 'makeId');
  const wheelsOf = groupedBy(await recordsWith(session, 'wheels', 'makeId', ids), 'makeId');
  return (make: Make) =>
    [
      ...milkOf(make.id).map((lot) => ({ id: lot.id, questions: questionMilkDate(lot, make) })),
      ...wheelsOf(make.id).map((wheel) => ({
        id: wheel.id,
        questions: questionWheelDate(wheel, make),
      })),
    ].filter(({ questions }) => questions.length > 0);
}

export async function saveMakes(session: Session, entries: MakeWithMilk[]): Promise<Outcome> {
  const makes = map(entries, 'make');
  const ids = map(makes, 'id');
  const stored = byId(await recordsWith(session, 'makes', 'id', ids));
  const yieldBefore = await yieldsOf(session, [...stored.keys()]);
  const orderBefore = await dateOrderOf(session, [...stored.keys()]);

  const edits = await putRecords(session, 'makes', makes);
  const redated = edits.filter(changing('date'));
  const moving = byId(entries.flatMap(({ make, movesFollowers }) => (movesFollowers ? make : [])));
  const aboutMilk = await saveMilk(session, entries);
  const newMilk = entries.flatMap(({ milk }) =>
    milk.flatMap(({ lot }) => (lot && isUnsaved(lot) ? lot : []))
  );
  const aboutMoved = await moveFollowers(
    session,
    redated.filter(({ before }) => before && moving.has(before.id)),
    newMilk
  );

  const yieldAfter = await yieldsOf(session, ids);
  const orderAfter = await dateOrderOf(session, ids);
  const usual = await lastTemperaturesOf(session, ids);
  const aboutDates = redated.flatMap(({ after }) => questionDay(after.date, session.today));
  const aboutFigures = (make: Make) => {
    const { id } = make;
    const before = stored.get(id);
    return [
      ...flatMap(
        differenceBy(orderAfter(make), before ? orderBefore(before) : [], 'id'),
        'questions'
      ),
      ...questionYield(litres(yieldAfter(id).litres), yieldBefore(id), yieldAfter(id)),
      ...(['setTempC', 'cookTempC'] as const).flatMap((field) =>
        questionTemperature(field, make[field], usual(id), before?.[field])
      ),
    ];
  };
  return {
    summary: savedSummary('makes', makes),
    questions: [
      ...aboutDates,
      ...unlessAlready(aboutDates, aboutMoved),
      ...aboutMilk,
      ...makes.flatMap(aboutFigures),
    ],
  };
}
