import { testDatabase } from '../../test/database';
import {
  addMakeWithOwnMilk,
  correctMake,
  edit,
  editLot,
  editTask,
  editTasting,
  editWheel,
} from '../../test/edits';
import { IDS, sample } from '../../test/sample';

const [onWheel, onMake] = [{ wheelId: IDS.wheel }, { makeId: IDS.tomme }];

test.each([
  ['yield to 11.00', correctMake, IDS.tomme, {}, { litresUsed: 2 }],
  ['against 100 g', editWheel, { id: IDS.wheel }, { originalMassG: 100 }],
  ['in the future', addMakeWithOwnMilk, { date: '2027-01-07' }],
  ['20 years ago', editLot, {}, { volumeL: 5, date: '2007-01-05' }],
  ['after its make', editLot, { id: IDS.lot }, { date: '2026-09-06' }],
  ['before its make', editWheel, { id: IDS.wheel }, { formedOn: '2026-09-04' }],
  ['5 years from today', editTask, onWheel, { dueOn: '2032-01-07' }],
  ['88 °F would be 31.1 °C', correctMake, IDS.tomme, { setTempC: 88 }],
  ['38.9 °C', correctMake, IDS.tomme, { cookTempC: 102 }],
  ['32.2 °C', edit('observations'), onMake, { tempC: 90 }],
  ['12.8 °C', edit('caves'), { id: IDS.cave }, { targetTempC: 55 }],
  ['pH 9', edit('observations'), onMake, { ph: 9 }],
  ['2.2 g', edit('saltCalcs'), onMake, { baseMassG: 2.2, pct: 2 }],
  ['already labelled t1-2', editWheel, { id: IDS.wheel }, { label: 't1-2' }],
])('one question says "%s"', async (words, ...action) => {
  const { questionsOf } = await testDatabase(sample());
  expect(await questionsOf(...action)).toEqual([expect.stringContaining(words)]);
});

test('what was agreed to is not asked again, nor near the recipe’s last make', async () => {
  const { write, questionsOf } = await testDatabase();
  const { id } = await write(addMakeWithOwnMilk, {
    recipeName: 'Ricotta',
    setTempC: 88,
    date: '2001-01-01',
  });
  expect(await questionsOf(correctMake, id, { notes: 'Sweet' })).toEqual([]);
  expect(
    await questionsOf(addMakeWithOwnMilk, { recipeName: 'ricotta', setTempC: 94 })
  ).toHaveLength(1);
  expect(await questionsOf(addMakeWithOwnMilk, { recipeName: 'ricotta', setTempC: 93 })).toEqual(
    []
  );
});

test.each([
  ['from 0 to 14', edit('observations'), onMake, { ph: 64 }],
  ['or give a score', editTasting, onWheel, {}],
])('a refusal says "%s"', async (words, ...action) => {
  const { write } = await testDatabase(sample());
  await expect(write(...action)).rejects.toThrow(words);
});
