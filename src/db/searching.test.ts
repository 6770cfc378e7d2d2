import map from 'lodash/map';

import { ALL, testDatabase } from '../../test/database';
import { sample } from '../../test/sample';
import { listMakes } from './makes';
import { listLots } from './milkLots';

test.each([
  ['Dec 2026', ['2026-12-19']],
  ['2026-11-07', ['2026-11-07']],
  ['november', ['2026-11-21', '2026-11-07']],
  ['tomme 3 oct', ['2026-10-03']],
  ['9 Dec', []],
  ['Tomme 2', []],
])('"%s" finds the makes of %j', async (search, dates) => {
  const { read } = await testDatabase(sample());
  expect(map(await read(listMakes, { search }, ALL), 'date')).toEqual(dates);
});

test.each([
  ['goat', 1],
  ["Goat's milk", 1],
  ['hill', 3],
  ['cow dec', 2],
  ['raw', 3],
])('"%s" finds %i lots', async (search, count) => {
  const { read } = await testDatabase(sample());
  expect(await read(listLots, { search }, ALL)).toHaveLength(count);
});
