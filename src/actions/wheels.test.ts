import * as fc from 'fast-check';

import { findMake, listMakes } from '@/db/makes';
import { findWheel, listWheels } from '@/db/wheels';
import { changeFigure, yieldFigure } from '@/lib/figures';
import { ALL, testDatabase } from '@test/database';
import { editTasting, editWeighing, editWheel } from '@test/edits';
import { IDS, sample } from '@test/sample';

import { recordToEdit } from './editable';

const onWheel = { wheelId: IDS.wheel };

test('a discarded wheel still counts in the yield, and its open tasks are skipped', async () => {
  const { write, read, dump } = await testDatabase(sample());
  await write(editWheel, { id: IDS.wheel }, { status: 'discarded' });
  expect(yieldFigure((await read(findMake, IDS.tomme)).yield)).toBe('1.10');
  expect((await dump()).careTasks.map((task) => task.state)).toEqual(['done', 'skipped', 'open']);
});

test('no weighing ever changes a yield', async () => {
  const { write, read } = await testDatabase(sample());
  const before = await read(listMakes, { search: '' }, ALL);
  const anyWheel = fc.constantFrom(...sample().wheels.map((wheel) => wheel.id));
  await fc.assert(
    fc.asyncProperty(
      anyWheel,
      fc.double({ min: 0.1, max: 1e6, noNaN: true }),
      async (wheelId, massG) => {
        await write(editWeighing, { wheelId }, { massG });
        expect(await read(listMakes, { search: '' }, ALL)).toEqual(before);
      }
    )
  );
});

test('the latest weighing is by date, then by when it was entered, then by id', async () => {
  const data = sample();
  const weighing = (id, at, createdAt, massG) => ({
    ...data.weightRecords[0],
    id,
    at,
    createdAt,
    massG,
  });
  data.weightRecords = [
    weighing('b', '2026-12-05', '2026-12-06T00:00:00.000Z', 800),
    weighing('a', '2026-12-05', '2026-12-06T00:00:00.000Z', 810),
    weighing('y', '2026-12-05', '2026-12-05T00:00:00.000Z', 820),
    weighing('z', '2026-12-04', '2026-12-31T00:00:00.000Z', 830),
  ];
  const { read } = await testDatabase(data);
  expect(changeFigure((await read(findWheel, IDS.wheel)).change)).toBe('−200 g (−20.0 %)');
});

test.each([
  ['2027-01-07', 'in the future'],
  ['2026-09-04', 'formed on 5 Sep 2026'],
])('a weighing or a tasting on %s is refused', async (day, reason) => {
  const { write } = await testDatabase(sample());
  await expect(write(editWeighing, onWheel, { at: day, massG: 900 })).rejects.toThrow(reason);
  await expect(
    write(editTasting, onWheel, { score: 7, at: `${day}T12:00:00.000Z` })
  ).rejects.toThrow(reason);
});

test('a tasting’s age follows either date', async () => {
  const { write, dump } = await testDatabase(sample());
  const age = async () => (await dump()).tastingNotes[0].ageDays;
  await write(editWheel, { id: IDS.wheel }, { formedOn: '2026-09-15' });
  expect(await age()).toBe(80);
  await write(editTasting, { id: sample().tastingNotes[0].id }, { at: '2026-12-05T12:00:00.000Z' });
  expect(await age()).toBe(81);
});

test('a new wheel follows its siblings, or starts its make’s own run of labels', async () => {
  const { read } = await testDatabase(sample());
  expect(await read(recordToEdit, 'wheels', { makeId: IDS.tomme })).toMatchObject({
    label: 'T1-3',
    caveId: IDS.cave,
    shape: 'Round',
  });
  expect(await read(recordToEdit, 'wheels', { makeId: IDS.chevre })).toMatchObject({
    label: 'C1-3',
    status: 'aging',
  });
  expect(await read(recordToEdit, 'wheels', { makeId: IDS.gouda })).toMatchObject({
    label: 'G1-1',
    formedOn: '2026-12-19',
  });
});

test.each([
  [19.9, 'read as 19.9 g'],
  [20, null],
  [7800, null],
  [12_000, 'yield to 7.10'],
])('a new wheel of %d g raises the question %p', async (originalMassG, words) => {
  const { questionsOf } = await testDatabase(sample());
  const [question = null] = await questionsOf(editWheel, { makeId: IDS.tomme }, { originalMassG });
  expect(question).toEqual(words && expect.stringContaining(words));
});

test.each([
  [499, true],
  [500, false],
  [1200, false],
  [1201, true],
])('a weighing of %d g on a 1,000 g wheel is questioned: %p', async (massG, isQuestioned) => {
  const { questionsOf } = await testDatabase(sample());
  expect(await questionsOf(editWeighing, onWheel, { massG })).toHaveLength(Number(isQuestioned));
});

test('the list filters by status and searches labels and recipes', async () => {
  const { read } = await testDatabase(sample());
  const labels = async (search, status) =>
    (await read(listWheels, { search, status }, ALL)).map((wheel) => wheel.label);
  expect(await labels('', 'active')).toEqual(['T3-1', 'T3-2', 'T2-1', 'T2-2', 'T1-1', 'T1-2']);
  expect(await labels('', 'consumed')).toEqual(['C1-1', 'C1-2']);
  expect(await labels('chevre', 'all')).toEqual(['C1-1', 'C1-2']);
  expect(await labels('t2-', 'active')).toEqual(['T2-1', 'T2-2']);
});

test('a wheel cannot be re-dated past its first weighing', async () => {
  const { write } = await testDatabase(sample());
  await write(editWheel, { id: IDS.wheel }, { formedOn: '2026-09-19' });
  await expect(write(editWheel, { id: IDS.wheel }, { formedOn: '2026-09-20' })).rejects.toThrow(
    'weighed or tasted on 19 Sep 2026'
  );
});
