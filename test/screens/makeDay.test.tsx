import { act } from 'expo-router/testing-library';
import map from 'lodash/map';

import { sampleWithSteps } from '../makeDays';
import { dump, field, launch, press, sees, type } from '../phone/app';
import { IDS, sample } from '../sample';

const wait = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

test('Make again takes two taps, and copies nothing that was measured', async () => {
  await launch(`/makes/${IDS.tomme}`, { data: sampleWithSteps() });
  await press('Make again');
  expect(sees('Last time: 45 min')).toBe(true);
  await press('Save');
  const { makes, milkLots } = await dump();
  expect(makes.at(-1)).toMatchObject({
    date: '2027-01-06',
    recipeName: 'Tomme',
    rennetMl: 5,
    cookTempC: 38,
    cutMinutes: null,
    millingPh: null,
    notes: '',
  });
  expect(milkLots.at(-1)).toMatchObject({
    source: 'Hill farm',
    treatment: 'raw',
    volumeL: 20,
    fatPct: null,
  });
});

test('the rennet keeps its dose until it is typed', async () => {
  await launch(`/edit/make?makeId=${IDS.tomme}`, { data: sample() });
  await type('Litres used', '30');
  expect(field('Rennet')).toHaveDisplayValue('7.5');
  await type('Rennet', '7');
  await type('Litres used', '40');
  expect(field('Rennet')).toHaveDisplayValue('7');
});

test('a recent lot is taken only for the rows that it has enough for', async () => {
  const data = sample();
  data.milkLots.push({ ...data.milkLots[0], id: 'fresh', date: '2027-01-05', volumeL: 12 });
  await launch(`/edit/make?makeId=${IDS.gouda}`, { data });
  await press('Save');
  const { makeMilks, milkLots } = await dump();
  expect(makeMilks.slice(6)).toMatchObject([
    { milkLotId: 'fresh', litresUsed: 10 },
    { milkLotId: milkLots[7].id, litresUsed: 5.5 },
  ]);
});

test('at the vat, a tap logs each step, and the cut time can be taken over', async () => {
  await launch(`/makes/${IDS.gouda}`, { data: sample(), now: '2026-12-19T09:00:00.000Z' });
  await press('Make day');
  await press('Rennet added');
  await wait(14);
  await press('Flocculation');
  expect(sees('09:42')).toBe(true);
  await wait(28);
  expect(sees('28 min since flocculation')).toBe(true);
  await press('Drained');
  await press('Undo');
  await press('Cut');
  await press('Use 42 min as the cut time');
  const { makes, observations } = await dump();
  expect([makes[4].cutMinutes, ...map(observations.slice(1), 'text')]).toEqual([
    42,
    'Rennet added',
    'Flocculation',
    'Cut',
  ]);
});

test('an earlier day asks for the time, starting from the step before', async () => {
  await launch(`/makes/day/${IDS.tomme}`, { data: sampleWithSteps() });
  await press('Drained');
  await type('pH', '6.3');
  await type('Note', 'Slowly');
  await press('Save');
  expect((await dump()).observations.at(-1)).toMatchObject({
    text: 'Drained\nSlowly',
    ph: 6.3,
    at: '2026-09-05T10:05:00.000Z',
  });
});
