// Changes made the way the editors make them: the defaults, what was typed, and a save.
import * as fc from 'fast-check';

import { unsaved } from '@/actions/blank';
import { deleteRecords } from '@/actions/deletes';
import { recordToEdit, saveRecords } from '@/actions/editable';
import { saveMakes } from '@/actions/makes';
import { makeToEdit } from '@/actions/makeToEdit';
import { perform } from '@/actions/perform';
import { closeTasks } from '@/actions/tasks';
import { readWorkspace } from '@/db/workspace';
import { daysAfter } from '@/lib/days';
import { ENTITIES } from '@/lib/entities';
import { STATUSES } from '@/lib/model';
import { RuleError } from '@/lib/problems';

export const edit = (entity) => async (session, request, typed) => {
  const record = { ...(await recordToEdit(session, entity, request)), ...typed };
  return { ...(await saveRecords(session, entity, [record])), id: record.id };
};

export const editLot = edit('milkLots');
export const editWheel = edit('wheels');
export const editWeighing = edit('weightRecords');
export const editTasting = edit('tastingNotes');
export const editTask = edit('careTasks');

/** `milk` is a list of [lot id, litres]. */
export async function editMake(session, request, milk, recipeName = 'Tomme') {
  const make = { ...(await makeToEdit(session, request)).make, recipeName };
  const uses = milk.map(([milkLotId, litresUsed]) => ({
    use: { ...unsaved(session), makeId: make.id, milkLotId, litresUsed },
  }));
  return { ...(await saveMakes(session, [{ make, milk: uses }])), id: make.id };
}

export async function addMakeWithOwnMilk(session, typed, volumeL = 20, litresUsed = volumeL) {
  const start = await makeToEdit(session, {});
  const make = { ...start.make, recipeName: 'Tomme', ...typed };
  const lot = { ...start.blankLot, date: make.date, volumeL };
  const use = { ...unsaved(session), makeId: make.id, milkLotId: lot.id, litresUsed };
  return {
    ...(await saveMakes(session, [{ make, milk: [{ use, lot }] }])),
    id: make.id,
    lotId: lot.id,
  };
}

/** Keeps its milk rows. */
export async function correctMake(session, id, typed, { movesFollowers = true, ...ofMilk } = {}) {
  const { make, uses } = await makeToEdit(session, { id });
  const milk = uses.map((use) => ({ use: { ...use, ...ofMilk } }));
  return saveMakes(session, [{ make: { ...make, ...typed }, milk, movesFollowers }]);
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
  (s, _, n, recipeName) => addMakeWithOwnMilk(s, { recipeName }, n),
  (s, any, n) => correctMake(s, any('makes'), { date: daysAfter('2026-08-01', Math.floor(n)) }),
  (s, any, n, label) => editWheel(s, { makeId: any('makes') }, { originalMassG: n * 50, label }),
  (s, any, n) =>
    editWheel(
      s,
      { id: any('wheels') },
      { status: STATUSES[Math.floor(n) % 5], makeId: any('makes') }
    ),
  (s, any, n) => editWeighing(s, { wheelId: any('wheels') }, { massG: n * 31 }),
  (s, any, _, flavour) => editTasting(s, { wheelId: any('wheels') }, { flavour }),
  (s, _, n, name) => edit('caves')(s, {}, { name, targetTempC: n }),
  (s, any, n) => edit('climateReadings')(s, { caveId: any('caves') }, { tempC: n }),
  (s, any, n) =>
    editTask(s, n > 20 ? { caveId: any('caves') } : { wheelId: any('wheels') }, {
      repeatDays: 2,
      notify: true,
    }),
  (s, any, n) => closeTasks(s, [any('careTasks')], n > 10 ? 'done' : 'skipped'),
  (s, any, _, note) =>
    edit('careEvents')(s, { wheelId: any('wheels') }, { note, caveId: any('caves') }),
  (s, any) => edit('careEvents')(s, { caveId: any('caves') }, { type: 'turn' }),
  (s, any, ph, text) => edit('observations')(s, { makeId: any('makes') }, { text, ph }),
  (s, any, n) => edit('saltCalcs')(s, { wheelId: any('wheels') }, { pct: 2, resultG: n / 3 }),
  ...ENTITIES.filter((entity) => entity !== 'makeMilks').map(
    (entity) => (s, any) => deleteRecords(s, entity, [any(entity)])
  ),
];

/** Each just fills one of the model's limits. */
const endingInHalfAnEmoji = fc
  .constantFrom(39, 59, 79)
  .map((letters) => `${'x'.repeat(letters)}\uD83E`);

export const anyEdits = fc.array(
  fc.tuple(
    fc.nat(STEPS.length - 1),
    fc.nat(),
    fc.double({ min: 1, max: 40, noNaN: true }),
    fc.oneof(fc.string({ unit: 'binary', minLength: 1, maxLength: 12 }), endingInHalfAnEmoji)
  ),
  { minLength: 10, maxLength: 40 }
);

/** An edit that the workspace refuses is passed over, as it would be in the app. */
export async function applyEdit(database, [step, choice, number, text]) {
  const workspace = await database.read(readWorkspace);
  const any = (entity) => {
    if (workspace[entity].length === 0) throw new RuleError('nothing to choose');
    return workspace[entity][choice % workspace[entity].length].id;
  };
  const action = (session) => STEPS[step](session, any, number, text);
  return perform(database, action, { isAgreed: true }).catch((error) => {
    if (!(error instanceof RuleError)) throw error;
  });
}

export async function applyEdits(database, edits) {
  for (const each of edits) await applyEdit(database, each);
}
