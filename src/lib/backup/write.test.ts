import sortBy from 'lodash/sortBy';

import { setRegion } from '@/i18n/region';
import { exportFiles, importFiles, picked } from '@test/database';
import { sample, sampleText } from '@test/sample';
import { STAMP, synthetic } from '@test/synthetic';

import { countsOf } from '../entities';
import { MOST_BYTES } from './format';
import { addPart } from './parts';
import { readBackupFile } from './read';
import { backupFileName } from './write';

test('a workspace that fits is one compact file with no part', async () => {
  const files = await exportFiles(sample());
  expect(files.map((text) => JSON.parse(text))).toMatchObject([JSON.parse(sampleText)]);
  expect(files[0]).toBe(JSON.stringify(JSON.parse(files[0])));
});

test.each([
  [0, 1],
  [1, 2],
])('16 MB and %d byte is %d file(s)', async (extra, count) => {
  const data = sample();
  const room = MOST_BYTES - Buffer.byteLength((await exportFiles(data))[0]) + extra;
  data.makes[3].cultureNotes = 'é'.repeat(4_000_000);
  data.makes[4].cultureNotes = 'x'.repeat(room - 8_000_000);
  const files = await exportFiles(data);
  expect(files).toHaveLength(count);
  expect(countsOf((await importFiles(...files)).workspace)).toEqual(countsOf(data));
});

test.each([
  ['200,000 readings', { readings: 200_000 }, 'climateReadings', 3],
  ['2,001 milk lots', { lots: 2001, makes: 2001 }, 'milkLots', 2],
])('%s export as a set that imports whole, in any order', async (_, size, entity, count) => {
  const data = synthetic(size);
  const files = await exportFiles(data);
  expect(files).toHaveLength(count);

  const { workspace } = await importFiles(...files.reverse());
  expect(countsOf(workspace)).toEqual(countsOf(data));
  expect(
    JSON.stringify(sortBy(workspace[entity], 'id')) === JSON.stringify(sortBy(data[entity], 'id'))
  ).toBe(true);
});

test('an incomplete set, a repeated part and a mixed set are refused by name', async () => {
  const data = synthetic({ lots: 4001 });
  const [first, , third] = await exportFiles(data);
  const [, stranger] = await exportFiles(data, {
    ...STAMP,
    exportedAt: '2027-01-07T08:00:00.000Z',
  });
  const chosen = [await readBackupFile(picked(first, 'monday-1.json'))];
  const add = async (text, name) => addPart(chosen, await readBackupFile(picked(text, name)));

  await expect(importFiles(first, third)).rejects.toThrow('part 2 is still missing');
  await expect(add(first, 'again.json')).rejects.toThrow('“again.json” is part 1');
  await expect(add(stranger, 'tuesday-2.json')).rejects.toThrow(
    '“tuesday-2.json” is from a different export than “monday-1.json”'
  );
});

test('file names carry the local time', () => {
  setRegion({ timeZone: 'Europe/Berlin' });
  expect(backupFileName(STAMP.exportedAt, { index: 1, of: 1 })).toBe(
    'cheese-log-2027-01-06-0900.json'
  );
  expect(backupFileName(STAMP.exportedAt, { index: 1, of: 3 })).toBe(
    'cheese-log-2027-01-06-0900-part-1-of-3.json'
  );
});
