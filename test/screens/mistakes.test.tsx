import { control, dump, field, launch, pickDay, press, relaunch, sees, type } from '../phone/app';
import { phone } from '../phone/standIns';
import { IDS, sample } from '../sample';
import { synthetic } from '../synthetic';

async function logMake(litres) {
  await press('New make');
  await type('Recipe name', 'Tomme');
  await type('Litres used', litres);
  await press('Save');
}

describe('milk typed inside a make', () => {
  test('follows its litres up and down', async () => {
    await launch();
    await logMake('18');
    for (const litres of [200, 20]) {
      await press('Edit');
      await type('Litres used', String(litres));
      await press('Save');
      expect((await dump()).milkLots).toMatchObject([{ volumeL: litres }]);
    }
  });

  test('keeps a volume that was typed', async () => {
    await launch('/edit/make');
    await type('Litres used', '2');
    await type('Volume', '20');
    await type('Litres used', '20');
    await type('Litres used', '20.5');
    expect(field('Volume')).toHaveDisplayValue('20');
  });

  test('moves with the make’s date, as the editor says it will', async () => {
    await launch();
    await logMake('20');
    await press('Edit');
    await pickDay('2027-01-04');
    expect(control('Also move its milk 2 days earlier', 'checkbox')).toBeChecked();
    await press('Save');
    expect((await dump()).milkLots).toMatchObject([{ date: '2027-01-04' }]);
  });
});

test('Undo brings back a deleted make, and leaves the screen of a new one', async () => {
  const app = await launch(`/makes/${IDS.tomme}`, { data: sample() });
  await press('Delete');
  await press('Delete');
  expect(sees('Deleted Tomme')).toBe(true);
  await press('Undo');
  await logMake('20');
  await press('Undo');
  expect(app.getPathname()).toBe('/makes');
  expect(await dump()).toEqual(sample());
});

test('a temperature in Fahrenheit is converted and saved in one tap', async () => {
  await launch(`/edit/make?id=${IDS.tomme}`, { data: sample() });
  await type('Set temperature', '88');
  await press('Save');
  await press('Use 31.1 °C');
  expect((await dump()).makes[0].setTempC).toBe(31.1);
});

test('finishing a wheel says how many tasks will end, and stops its age', async () => {
  await launch(`/edit/wheel?id=${IDS.wheel}`, { data: sample() });
  await press('Consumed', 'radio');
  expect(sees('Its 1 open task will end.')).toBe(true);
  await press('Save');
  expect(sees('Consumed · formed 5 Sep 2026')).toBe(true);
});

test('Save on the untouched form after "Save and add another" just closes', async () => {
  const app = await launch(`/edit/wheel?makeId=${IDS.gouda}`, { data: sample() });
  await type('Original mass', '1.2 kg');
  await press('Save and add another');
  await press('Save');
  expect(app.getPathname()).toBe(`/makes/${IDS.gouda}`);
  expect((await dump()).wheels.slice(8)).toMatchObject([{ originalMassG: 1200 }]);
});

test('Move to cave offers to add the first cave, and chooses it', async () => {
  const data = synthetic({ makes: 1, wheels: 1 });
  data.wheels[0].caveId = null;
  await launch(`/edit/move?id=${data.wheels[0].id}`, { data: { ...data, caves: [] } });
  await press('New cave');
  await type('Name', 'Fridge');
  await press('Save');
  await press('Save');
  const { wheels, caves } = await dump();
  expect(wheels[0].caveId).toBe(caves[0].id);
});

test('each salt mode keeps its own figures, and a make lists its wheels’ salt', async () => {
  await launch(`/edit/salt?wheelId=${IDS.wheel}`, { data: sample() });
  await type('Cheese mass', '950');
  await type('Salt (%)', '2');
  await press('Brine', 'radio');
  expect(field('Water')).toHaveDisplayValue('');
  await press('Dry salt', 'radio');
  await press('Save');
  await press(/^Make/);
  expect(sees('2 % of 950 g of cheese')).toBe(true);
});

describe('a draft', () => {
  test('outlives the app with its date, until it is saved', async () => {
    await launch('/edit/make');
    await type('Recipe name', 'Tomme');
    await type('Litres used', '20');
    await relaunch('/edit/make', { now: '2027-01-08T09:00:00.000Z' });
    expect(sees('draft that you left on 6 Jan 2027')).toBe(true);
    await press('Save');
    expect(await dump()).toMatchObject({
      makes: [{ date: '2027-01-06' }],
      milkLots: [{ volumeL: 20 }],
    });
    await relaunch('/edit/make');
    expect(field('Recipe name')).toHaveDisplayValue('');
  });

  test.each([[['Start over']], [['Close', 'Discard']]])('is cleared by %j', async (buttons) => {
    await launch('/edit/cave');
    await type('Name', 'Cellar');
    await relaunch('/caves');
    await press('New cave');
    for (const name of buttons) await press(name);
    await relaunch('/edit/cave');
    expect(field('Name')).toHaveDisplayValue('');
  });

  test('never overwrites a field that has changed since', async () => {
    await launch(`/edit/wheel?id=${IDS.wheel}`, { data: sample() });
    await type('Label', 'Drafted');
    await type('Shape', 'Square');
    await phone.connection.exec(`UPDATE wheels SET label = 'Since'`);
    await relaunch(`/edit/wheel?id=${IDS.wheel}`);
    expect(field('Label')).toHaveDisplayValue('Since');
    expect(field('Shape')).toHaveDisplayValue('Square');
  });
});
