import { ALL, testDatabase } from '@test/database';
import { editLot, editMake } from '@test/edits';
import { IDS, sample } from '@test/sample';

import { listMakes, suggestRecipes } from '@/db/makes';
import { listLotsWithMilk } from '@/db/milkLots';
import { setRegion } from '@/i18n/region';
import { yieldFigure } from '@/lib/figures';

import { makeToEdit } from './makeToEdit';

describe('milk use', () => {
  async function withLot(volumeL) {
    const workspace = await testDatabase();
    return { ...workspace, lot: (await workspace.write(editLot, {}, { volumeL })).id };
  }

  test('1.1 L and 2.2 L fit a 3.3 L lot, and 0.01 L more does not', async () => {
    const { write, read, dump, lot } = await withLot(3.3);
    await write(editMake, {}, [[lot, 1.1]]);
    await write(editMake, {}, [[lot, 2.2]]);
    await expect(write(editMake, {}, [[lot, 0.01]])).rejects.toMatchObject({
      field: 'milk.0.litresUsed',
      message: expect.stringContaining('only 0 L left'),
    });
    expect((await dump()).makes).toHaveLength(2);
    expect(await read(listLotsWithMilk, { search: '' }, ALL)).toEqual([]);
  });

  test('two rows from one lot are summed', async () => {
    const { write, lot } = await withLot(10);
    await expect(
      write(editMake, {}, [
        [lot, 6],
        [lot, 6],
      ])
    ).rejects.toThrow('only 10 L left');
  });

  test('a make’s own earlier litres do not count against it', async () => {
    const { write, dump, lot } = await withLot(10);
    const { id } = await write(editMake, {}, [[lot, 8]]);
    await write(editMake, { id }, [[lot, 10]]);
    expect((await dump()).makeMilks.map((use) => use.litresUsed)).toEqual([10]);
  });

  test('a lot cannot shrink below what makes use', async () => {
    const { write, lot } = await withLot(10);
    await write(editMake, {}, [[lot, 8]]);
    await expect(write(editLot, { id: lot }, { volumeL: 7.9 })).rejects.toThrow('already use 8 L');
  });
});

test.each([
  ['America/Los_Angeles', '2027-01-07T07:30:00.000Z'],
  ['Pacific/Auckland', '2027-01-05T11:30:00.000Z'],
])('a make logged around midnight in %s keeps the local date', async (timeZone, now) => {
  setRegion({ timeZone });
  const { read } = await testDatabase(undefined, now);
  expect((await read(makeToEdit, {})).make.date).toBe('2027-01-06');
});

test('the list is sorted by date and searched without case or accents', async () => {
  const { read } = await testDatabase(sample());
  const yields = async (filter, page = ALL) =>
    (await read(listMakes, filter, page)).map((make) => yieldFigure(make.yield));
  expect(await yields({ search: '' })).toEqual(['no wheels', '1.51', '1.24', '1.16', '1.10']);
  expect(await yields({ search: '', oldestFirst: true }, { offset: 1, limit: 2 })).toEqual([
    '1.16',
    '1.24',
  ]);
  expect(await yields({ search: 'CHEV' })).toEqual(['1.51']);
  expect(await yields({ search: '%' })).toEqual([]);
  expect(await read(suggestRecipes, 'o')).toEqual(['Gouda', 'Tomme']);
});

test('saving a record unchanged leaves even its timestamps alone', async () => {
  const { write, dump } = await testDatabase(sample());
  await write(editLot, { id: IDS.lot }, {});
  expect(await dump()).toEqual(sample());
});
