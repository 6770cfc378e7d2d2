import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import {
  confirmReplace,
  control,
  dump,
  importBackup,
  launch,
  press,
  relaunch,
  screen,
  sees,
  settle,
  type,
} from '../phone/app';
import { DATABASE_FILE, phone } from '../phone/standIns';
import { sample, sampleText } from '../sample';
import { backupText, synthetic } from '../synthetic';

const replaceButton = () => control('Replace current workspace');

async function deleteGouda() {
  await press('Makes', 'tab');
  await press(/Gouda/);
  await press('Delete');
  await press('Delete');
  await press('More', 'tab');
}

test('acceptance check 9: a deleted make comes back, and the copy is without it', async () => {
  await launch('/more/backup', { data: sample() });
  await press('Export backup');
  expect(phone.shared).toMatchObject([
    { name: 'cheese-log-2027-01-06-0900.json', mimeType: 'application/json' },
  ]);
  await deleteGouda();

  await importBackup(phone.shared[0].text);
  expect(replaceButton()).toBeDisabled();
  await confirmReplace();
  expect(screen.getByRole('heading', { name: 'Restored' })).toBeOnTheScreen();
  expect(await dump()).toEqual(sample());
  expect([...phone.disk.keys()].filter((uri) => /cache\/(?!outbox)/.test(uri))).toEqual([]);

  await press('Finish');
  expect(sees('It holds 4 makes')).toBe(true);
  await press('Look through it');
  expect([sees('Chèvre frais'), sees('Gouda')]).toEqual([true, false]);
  await press('Makes', 'tab');
  expect(sees('Gouda')).toBe(true);
});

test('acceptance check 10: a broken reference is named, and restore is disabled', async () => {
  const data = sample();
  data.wheels[0].makeId = 'missing';
  await launch('/more/backup');
  await importBackup(backupText(data));
  expect(sees(`Wheel T1-1 (wheels · ${data.wheels[0].id} · makeId)`)).toBe(true);
  expect(replaceButton()).toBeDisabled();
});

test('acceptance check 11: 17 MB and schema 2 are refused, and nothing changes', async () => {
  await launch('/more/backup', { data: sample() });
  await importBackup(sampleText.padEnd(17 * 1024 * 1024));
  expect(sees('too large')).toBe(true);
  await importBackup(backupText(sample(), { schema: 2 }));
  expect(sees('schema 2, from a newer version')).toBe(true);
  expect(replaceButton()).toBeDisabled();
  expect(await dump()).toEqual(sample());
});

test('a workspace changed since the preview gets a fresh one', async () => {
  await launch('/more/backup', { data: sample() });
  await importBackup(backupText(synthetic({ makes: 1 })));
  expect(sees('5 makes, 8 wheels and')).toBe(true);
  await type('Type REPLACE to confirm', 'REPLACE');
  await deleteGouda();
  expect(sees('4 makes, 8 wheels and')).toBe(true);
  expect(replaceButton()).toBeDisabled();
});

test('a second restore waits until the real data in the copy is given up', async () => {
  await launch('/more/backup', { data: sample() });
  await importBackup(backupText(synthetic({ seed: 1 })));
  await confirmReplace();
  await press('Finish');

  await importBackup(backupText(synthetic({ seed: 2 })));
  await type('Type REPLACE to confirm', 'replace');
  expect(sees('That copy holds 5 makes')).toBe(true);
  expect(replaceButton()).toBeDisabled();
  await press('Look through it');
  await press('Back');
  await press('Export this copy');
  expect(phone.shared[0].name).toMatch(/^cheese-log-previous-/);
  expect(JSON.parse(phone.shared[0].text).data).toEqual(sample());
  await press('Discard that copy', 'checkbox');
  expect(replaceButton()).toBeEnabled();
});

test('Delete this copy asks first, and leaves the records and an exported set alone', async () => {
  await launch('/more/backup', { data: sample() });
  await importBackup(backupText(synthetic({ lots: 2000 })));
  await confirmReplace();
  await press('Finish');
  act(() => router.navigate('/edit/lot'));
  await settle();
  await type('Volume', '5');
  await press('Save');
  await press('Export backup');

  await press('Delete this copy');
  await press('Cancel');
  expect(sees('It holds 5 makes')).toBe(true);
  await press('Delete this copy');
  await press('Delete');
  expect([sees('None yet'), sees('Export part 2')]).toEqual([true, true]);
  expect((await dump()).milkLots).toHaveLength(2001);
});

test('a make in the copy is found by its wheel, read, and brought back', async () => {
  await launch('/makes', { data: sample() });
  await type('Search', 'gouda');
  await press('More', 'tab');
  await press(/Backup/);
  await importBackup(backupText(synthetic({})));
  await confirmReplace();
  await press('Finish');
  await press('Look through it');
  await type('Search', 't1-2');
  await press(/^Tomme/);
  expect([sees('Supple · Nutty'), sees('965 g')]).toEqual([true, true]);
  await press('Bring back');
  await press('Bring back');
  await press('Makes', 'tab');
  expect(control(/Tomme/)).toHaveTextContent(/1.10/);
});

test('a month of unexported changes gets one line, until it is put off or all is exported', async () => {
  await launch('/edit/cave', { data: synthetic({ makes: 1, lots: 2001 }) });
  await type('Name', 'Fridge');
  await press('Save');
  const isOverdueOn = async (day) => {
    await relaunch('/makes', { now: `${day}T09:00:00.000Z` });
    return sees('have not been exported');
  };
  expect([await isOverdueOn('2027-02-04'), await isOverdueOn('2027-02-05')]).toEqual([false, true]);
  await press('Later');
  expect([await isOverdueOn('2027-03-06'), await isOverdueOn('2027-03-07')]).toEqual([false, true]);
  await press(/have not been exported/, 'link');
  await press('Export backup');
  await press('Export part 1');
  expect(sees('Last exported')).toBe(false);
  await press('Export part 2');
  expect(sees('Last exported 7 Mar 2027, 09:00. Nothing has changed since.')).toBe(true);
});

test('a damaged database is set aside, and can still be saved', async () => {
  phone.disk.set(DATABASE_FILE, Buffer.from('scrambled'));
  phone.connection.exec = () => Promise.reject(new Error('file is not a database'));
  const app = await launch();
  await press('Start again');
  await type('Type REPLACE to confirm', 'REPLACE');
  await press('Start again');
  expect(app.getPathname()).toBe('/more/backup');
  phone.folderToPick = 'content://documents';
  await press('Save the damaged file');
  expect(String(phone.disk.get('content://documents/cheese-log-damaged-2027-01-06-0900.db'))).toBe(
    'scrambled'
  );
});

test('a full disk is explained, and nothing changes', async () => {
  await launch('/more/backup', { data: sample() });
  await importBackup(backupText(synthetic({ readings: 2000 })));
  await phone.connection.exec('PRAGMA max_page_count = 1');
  await confirmReplace();
  expect(screen.getByRole('alert')).toHaveTextContent(
    /are unchanged. The device’s storage is full/
  );
  expect(await dump()).toEqual(sample());
});

test('a set is withdrawn once a record changes, and the next one holds the change', async () => {
  await launch('/more/backup', { data: synthetic({ lots: 2001 }) });
  await press('Export backup');
  await press('Export part 1');
  await press('Makes', 'tab');
  await press('New make');
  await type('Recipe name', 'Tomme');
  await type('Litres used', '1');
  await press('Save');
  await press('More', 'tab');
  expect([sees('Export part'), sees('have changed since that set')]).toEqual([false, true]);

  for (const name of ['Export backup', 'Export part 1', 'Export part 2']) await press(name);
  const makes = phone.shared.slice(1).flatMap(({ text }) => JSON.parse(text).data.makes);
  expect(makes).toMatchObject([{ recipeName: 'Tomme' }]);
});

test('Save to folder writes every part, overwrites nothing, and a cancel is no failure', async () => {
  await launch('/more/backup', { data: synthetic({ lots: 2001 }) });
  await press('Save to folder');
  expect(sees('Not exported')).toBe(false);
  phone.folderToPick = 'content://documents';
  await press('Save to folder');
  await press('Save to folder');
  const saved = [...phone.disk].filter(([uri]) => uri.startsWith('content:'));
  expect(saved.map(([, bytes]) => JSON.parse(bytes.toString()).part.index)).toEqual([1, 2, 1, 2]);
  expect(saved[3][0]).toMatch(/part-2-of-2 \(2\)\.json$/);
});
