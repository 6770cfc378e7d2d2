// Changes made the way the editors make them: a draft, what was typed, and a save.
import * as fc from 'fast-check';

import { draftCareEvent } from '@/db/careEvents';
import { draftCave } from '@/db/caves';
import { draftReading } from '@/db/climate';
import { deleteRecord } from '@/db/deletes';
import { draftMake, saveMake } from '@/db/makeEditing';
import { draftLot, saveLot } from '@/db/milkLots';
import { draftObservation } from '@/db/observations';
import { fresh, putRecord } from '@/db/records';
import { draftSaltCalc } from '@/db/saltCalcs';
import { closeTask, draftTask, saveTask } from '@/db/tasks';
import { draftTasting, saveTasting } from '@/db/tastings';
import { draftWeighing, saveWeighing } from '@/db/weighings';
import { draftWheel, saveWheel } from '@/db/wheelEditing';
import { readWorkspace } from '@/db/workspace';
import { ENTITIES } from '@/lib/entities';
import { STATUSES } from '@/lib/model';
import { RuleError } from '@/lib/problems';

const editor = (draft, save) => async (session, request, typed) => {
  const record = { ...(await draft(session, request)), ...typed };
  await save(session, record);
  return record;
};
const put = (entity) => (session, record) => putRecord(session, entity, record);

export const editLot = editor(draftLot, saveLot);
export const editWheel = editor(draftWheel, saveWheel);
export const editWeighing = editor(draftWeighing, saveWeighing);
export const editTasting = editor(draftTasting, saveTasting);
export const editTask = editor(draftTask, saveTask);
const editCave = editor(draftCave, put('caves'));

/** `milk` is a list of [lot id, litres]. */
export async function editMake(session, request, milk, recipeName = 'Tomme') {
  const make = { ...(await draftMake(session, request)).make, recipeName };
  const uses = milk.map(([milkLotId, litresUsed]) => ({
    use: { ...fresh(session), makeId: make.id, milkLotId, litresUsed },
  }));
  await saveMake(session, { make, milk: uses });
  return make;
}

/** Each takes a way to choose an existing record, a number from 1 to 40, and some text. */
const STEPS = [
  (s, _, n, text) => editLot(s, {}, { volumeL: n, notes: text }),
  (s, any, n) => editLot(s, { id: any('milkLots') }, { volumeL: n }),
  (s, any, n, text) => editMake(s, {}, [[any('milkLots'), n / 4]], text),
  (s, any, n) =>
    editMake(s, { id: any('makes') }, [
      [any('milkLots'), n / 2],
      [any('milkLots'), n / 2],
    ]),
  (s, any, n, label) => editWheel(s, { makeId: any('makes') }, { originalMassG: n * 50, label }),
  (s, any, n) =>
    editWheel(
      s,
      { id: any('wheels') },
      { status: STATUSES[Math.floor(n) % 5], makeId: any('makes') }
    ),
  (s, any, n) => editWeighing(s, { wheelId: any('wheels') }, { massG: n * 31 }),
  (s, any, _, flavour) => editTasting(s, { wheelId: any('wheels') }, { flavour }),
  (s, _, n, name) => editCave(s, {}, { name, targetTempC: n }),
  (s, any, n) =>
    editor(draftReading, put('climateReadings'))(s, { caveId: any('caves') }, { tempC: n }),
  (s, any, n) =>
    editTask(s, n > 20 ? { caveId: any('caves') } : { wheelId: any('wheels') }, {
      repeatDays: 2,
      notify: true,
    }),
  (s, any, n) => closeTask(s, any('careTasks'), n > 10 ? 'done' : 'skipped'),
  (s, any, _, note) =>
    editor(draftCareEvent, put('careEvents'))(
      s,
      { wheelId: any('wheels') },
      { note, caveId: any('caves') }
    ),
  (s, any, ph, text) =>
    editor(draftObservation, put('observations'))(s, { makeId: any('makes') }, { text, ph }),
  (s, any, n) =>
    editor(draftSaltCalc, put('saltCalcs'))(
      s,
      { wheelId: any('wheels') },
      { pct: 2, resultG: n / 3 }
    ),
  ...ENTITIES.filter((entity) => entity !== 'makeMilks').map(
    (entity) => (s, any) => deleteRecord(s, entity, any(entity))
  ),
];

export const anyEdits = fc.array(
  fc.tuple(
    fc.nat(STEPS.length - 1),
    fc.nat(),
    fc.double({ min: 1, max: 40, noNaN: true }),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 12 })
  ),
  { minLength: 10, maxLength: 40 }
);

/** An edit that the workspace refuses is passed over, as it would be in the app. */
export async function applyEdits(database, edits) {
  for (const [step, choice, number, text] of edits) {
    await database
      .write(async (session) => {
        const workspace = await readWorkspace(session);
        const any = (entity) => {
          if (workspace[entity].length === 0) throw new RuleError('nothing to choose');
          return workspace[entity][choice % workspace[entity].length].id;
        };
        await STEPS[step](session, any, number, text);
      })
      .catch((error) => {
        if (!(error instanceof RuleError)) throw error;
      });
  }
}
