import { importFiles } from '@test/database';
import { IDS, sample } from '@test/sample';
import { backupText, synthetic } from '@test/synthetic';

const refusalOf = (data) => importFiles(backupText(data)).catch((refusal) => refusal);

test.each([
  ['wheels', 'makeId', 'nowhere', 'missing from makes'],
  ['wheels', 'caveId', 'constructor', 'missing from caves'],
  ['wheels', 'originalMassG', '1000', 'Must be a number.'],
  ['wheels', 'status', 'eaten', 'Must be one of: pressing'],
  ['wheels', 'formedOn', '2026-02-30', 'Must be a real date'],
  ['makes', 'recipeName', undefined, 'A value is needed.'],
  ['makes', 'notes', 'cut\0short', 'NUL'],
  ['makes', 'createdAt', '2026-12-20T08:00:00', 'real time with its zone'],
  ['makes', 'createdAt', '9999-12-31T23:00:00-05:00', 'real time with its zone'],
  ['milkLots', 'fatPct', 21, 'from 0 to 20'],
  ['makeMilks', 'litresUsed', 20.01, 'which holds only 20 L'],
  ['caves', 'targetHumidityMin', 99, 'cannot be above'],
  ['careTasks', 'targetId', IDS.cave, 'missing from wheels'],
  ['careTasks', 'notify', 1, 'true or false'],
  ['careEvents', 'taskId', 'nowhere', 'missing from careTasks'],
  ['tastingNotes', 'score', 7.5, 'whole number'],
])('%s with %s of %j is the one problem named', async (entity, field, value, words) => {
  const data = sample();
  data[entity][0][field] = value;
  const { problems } = await refusalOf(data);
  expect(problems).toEqual([
    expect.stringMatching(`${entity} · ${data[entity][0].id} · ${field}\\)?: .*${words}`),
  ]);
});

test('duplicates, empty readings, bad ids and entries that are not records are all listed', async () => {
  const data = sample();
  data.caves.push(data.caves[0]);
  data.climateReadings[1].tempC = null;
  data.saltCalcs[0].id = 'no spaces';
  data.observations.push(null);
  expect((await refusalOf(data)).problems).toEqual([
    expect.stringContaining('duplicate'),
    expect.stringContaining('a temperature, a humidity or both'),
    expect.stringContaining('1 to 64 letters'),
    expect.stringContaining('observations · record 2'),
  ]);
});

test.each([
  [20, false],
  [21, true],
])('%d problems list twenty, and say if there are more', async (count, hasMore) => {
  const data = synthetic({ makes: count });
  data.makes.forEach((make) => (make.millingPh = 14));
  const refusal = await refusalOf(data);
  expect([refusal.problems.length, refusal.hasMore]).toEqual([20, hasMore]);
});

test('text that half an emoji put over its limit is mended, and longer text is still refused', async () => {
  const data = sample();
  data.makes[0].recipeName = 'x'.repeat(79) + '\uFFFD'.repeat(3);
  data.makes[1].recipeName = '\uFFFD'.repeat(3);
  const { makes } = (await importFiles(backupText(data))).workspace;
  expect([makes[0].recipeName.length, makes[1].recipeName.length]).toEqual([80, 3]);
  data.makes[0].recipeName += 'x';
  expect((await refusalOf(data)).problems).toEqual([
    expect.stringMatching(/^Make x+….*80 characters/),
  ]);
});

test('import adds no rules of its own', async () => {
  const data = sample();
  data.weightRecords[0].at = '2020-01-01';
  data.tastingNotes[0].at = '2099-01-01T00:00:00.000Z';
  data.saltCalcs[0].id = data.makes[0].id;
  expect((await importFiles(backupText(data))).workspace).toEqual(data);
});

test('unknown fields and lists are named, and left out', async () => {
  const data = { ...sample(), photos: [] };
  data.wheels[0].colour = 'gold';
  const backup = await importFiles(backupText(data, { device: 'tablet' }));
  expect(backup.unknown).toEqual(['device', 'photos', 'wheels.colour']);
  expect(backup.workspace).toEqual(sample());
});
