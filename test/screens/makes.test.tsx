import { router } from 'expo-router';
import { act, fireEvent } from 'expo-router/testing-library';

import {
  control,
  dump,
  field,
  launch,
  pickDay,
  press,
  screen,
  sees,
  settle,
  type,
} from '../phone/app';
import { phone } from '../phone/standIns';
import { IDS, sample } from '../sample';
import { synthetic } from '../synthetic';

async function startMake(litres = '20') {
  await press('New make');
  await type('Recipe name', 'Tomme');
  await type('Litres used', litres);
}

test('acceptance checks 1 and 2: yield, and weight change kept separate', async () => {
  await launch();
  expect(sees('No makes yet')).toBe(true);
  await startMake();
  await press('Save');
  await press('Add wheel');
  await type('Original mass', '1,000');
  await press('Save and add another');
  await type('Original mass', '1,200');
  await press('Save');
  expect(screen.getByText('2.20 kg from 20 L')).toBeOnTheScreen();
  expect(screen.getByText('1.10 kg/10 L')).toBeOnTheScreen();

  await press(/T1-1/);
  await press('Add weighing');
  await type('Mass', '900');
  await press('Save');
  expect(screen.getByText('−100 g (−10.0 %)')).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('−100 g (−10.0 %)')).toBeOnTheScreen();
  expect(screen.getByText('1.10 kg/10 L')).toBeOnTheScreen();
});

test('in German and in Auckland, a comma is the decimal mark and the date is local', async () => {
  phone.locale = { decimalSeparator: ',', digitGroupingSeparator: '.' };
  phone.timeZone = 'Pacific/Auckland';
  await launch('/', { now: '2027-01-05T11:30:00.000Z' });
  await startMake('7.6');
  await press('Save');
  expect(sees('7,6 L')).toBe(true);
  expect(await dump()).toMatchObject({
    makes: [{ date: '2027-01-06' }],
    milkLots: [{ volumeL: 7.6 }],
  });
});

test('the system’s date picker sets the day', async () => {
  await launch();
  await startMake();
  await pickDay('2026-12-31');
  await press('Save');
  expect((await dump()).makes[0].date).toBe('2026-12-31');
});

test('bad input is shown at its field, a failed save keeps the text, and a double tap saves once', async () => {
  await launch();
  await startMake('1,200');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Type 1200 or 1.2/);

  await type('Litres used', '12');
  await phone.connection.exec('PRAGMA query_only = ON');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(field('Recipe name')).toHaveDisplayValue('Tomme');

  await phone.connection.exec('PRAGMA query_only = OFF');
  fireEvent.press(control('Save'));
  await press('Save');
  expect((await dump()).makes).toHaveLength(1);
});

test('Back asks before typed text is thrown away', async () => {
  const app = await launch();
  await startMake();
  act(() => router.back());
  await settle();
  await press('Keep editing');
  expect(field('Recipe name')).toHaveDisplayValue('Tomme');
  await press('Close');
  await press('Discard');
  expect(app.getPathname()).toBe('/makes');
});

test('an unlikely mass asks first, showing how it was read', async () => {
  await launch(`/makes/${IDS.gouda}`, { data: sample() });
  await press('Add wheel');
  await type('Original mass', '1.2');
  await press('Save');
  expect(sees('read as 1.2 g')).toBe(true);
  await press('Save anyway');
  expect((await dump()).wheels.at(-1)).toMatchObject({ label: 'G1-1', originalMassG: 1.2 });
});

test('a new wheel’s defaults follow its make, and what was typed stays', async () => {
  await launch('/wheels', { data: sample() });
  await press('New wheel');
  await type('Original mass', '1000');
  await type('Shape', 'Brick');
  for (const make of [/^Chèvre/, /^Tomme · 5 Sep/]) {
    await press(/^Make: /);
    await press(make, 'radio');
  }
  await press('Save');
  expect((await dump()).wheels.at(-1)).toMatchObject({
    makeId: IDS.tomme,
    label: 'T1-3',
    formedOn: '2026-09-05',
    shape: 'Brick',
    originalMassG: 1000,
  });
});

test('the oldest of many lots with one name can be chosen', async () => {
  const data = synthetic({ lots: 20 });
  data.milkLots.forEach((lot) => (lot.source = 'Hill farm'));
  await launch('/', { data });
  await startMake('1');
  await press(/^Milk lot: /);
  await press('Show more');
  await press('Show more');
  expect(sees('Show more')).toBe(false);
  fireEvent.press(screen.getAllByRole('radio', { name: /^Hill farm/ })[19]);
  await press('Save');
  expect((await dump()).makeMilks).toMatchObject([{ milkLotId: data.milkLots[0].id }]);
});

test('a saved make can be moved to new milk, whose volume follows the litres', async () => {
  await launch();
  await startMake('2');
  await press('Save');
  await press('Edit');
  await type('Litres used', '20');

  await press(/^Milk lot: /);
  await press('New milk', 'radio');
  await press('Save');
  expect(sees('also deletes the milk')).toBe(true);
  await press('Save anyway');
  expect(await dump()).toMatchObject({
    milkLots: [{ volumeL: 20 }],
    makeMilks: [{ litresUsed: 20 }],
  });
});

test('Add more milk blends lots, and Remove this milk drops the right one', async () => {
  await launch();
  await startMake('10');
  for (const litres of ['5', '2.5']) {
    await press('Add more milk');
    fireEvent.changeText(screen.getAllByLabelText(/^Litres used/).at(-1), litres);
  }
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove this milk' })[1]);
  await press('Save');
  expect(await dump()).toMatchObject({
    milkLots: [{ volumeL: 10 }, { volumeL: 2.5 }],
    makeMilks: [{ litresUsed: 10 }, { litresUsed: 2.5 }],
  });
});

test('the next weighing starts on the date of the one just saved', async () => {
  await launch(`/edit/weighing?wheelId=${IDS.wheel}`, { data: sample() });
  await type('Mass', '950');
  await pickDay('2026-10-01');
  await press('Save and add another');
  expect(control('Date, 1 Oct 2026')).toBeOnTheScreen();
});

test('a temperature takes a minus without one on the keypad', async () => {
  await launch(`/edit/reading?caveId=${IDS.cave}`, { data: sample() });
  await type('Temperature', '1,5');
  await press('Plus or minus');
  await press('Save');
  expect((await dump()).climateReadings.at(-1).tempC).toBe(-1.5);
});

test.each([
  ['PRAGMA user_version = 99', 'come from a newer version'],
  ['CREATE TABLE makes (clash)', 'could not be opened'],
])('after "%s" the app says that its records %s', async (sql, message) => {
  await phone.connection.exec(`CREATE TABLE kept (x); INSERT INTO kept VALUES (1); ${sql}`);
  await launch();
  expect(sees(message)).toBe(true);
  expect(await phone.connection.all('SELECT * FROM kept', [])).toEqual([{ x: 1 }]);
});
