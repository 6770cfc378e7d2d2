import sortBy from 'lodash/sortBy';

import { sample, sampleText } from '../test/sample';
import { backupText, synthetic } from '../test/synthetic';
import {
  agree,
  button,
  confirmReplace,
  download,
  openTab,
  pickFile,
  press,
  restore,
  restored,
  shown,
} from './steps';
import { expect, test } from './test';

const MB = 1024 * 1024;
const paddedTo = (bytes) => sampleText + ' '.repeat(bytes - Buffer.byteLength(sampleText));

async function exported(page) {
  await page.goto('/more/backup');
  return JSON.parse((await download(page, 'Export backup')).text).data;
}

test('acceptance check 9: a deleted make comes back, and the copy swaps with it', async ({
  page,
}) => {
  await restore(page, sampleText);
  await press(page, 'Finish');
  const backup = await download(page, 'Export backup');
  expect(backup.name).toMatch(/^cheese-log-\d{4}-\d\d-\d\d-\d{4}\.json$/);
  expect(JSON.parse(backup.text)).toMatchObject({ schema: 1, appVersion: '1.1.0', data: sample() });

  await openTab(page, 'Makes');
  await press(page, /^Gouda/);
  await press(page, 'Delete');
  await agree(page, 'Delete');
  await expect(shown(page, '4 makes')).toBeVisible();
  await openTab(page, 'More');
  await pickFile(page, backup.text);
  await confirmReplace(page);
  await press(page, 'Finish');
  await expect(shown(page, /It holds 4 makes/)).toBeVisible();
  await openTab(page, 'Makes');
  await expect(button(page, /^Gouda/)).toBeVisible();

  await openTab(page, 'More');
  await press(page, 'Restore this copy');
  await expect(
    shown(page, '1 make and 2 milk links here are missing from this copy')
  ).toBeVisible();
  await expect(shown(page, 'Gouda, 19 Dec 2026')).toBeVisible();
  await confirmReplace(page);
  await press(page, 'Restore this copy');
  await confirmReplace(page);
  await restored(page);
  expect(await exported(page)).toEqual(sample());
});

test('acceptance checks 10 and 11: each bad file is refused with its reason', async ({ page }) => {
  await restore(page, paddedTo(16 * MB));
  await press(page, 'Finish');
  const broken = sample();
  broken.wheels[0].makeId = 'missing';

  for (const [file, reason] of [
    [backupText(broken), `Wheel T1-1 (wheels · ${broken.wheels[0].id} · makeId)`],
    [paddedTo(17 * MB), 'too large'],
    [backupText(sample(), { schema: 2 }), 'schema 2, from a newer version'],
    [paddedTo(16 * MB + 1), '16,777,217 bytes'],
    [sampleText.slice(0, 4000), 'cut short'],
    ['', 'This file is empty'],
    [{ path: 'assets/icon.png' }, 'not JSON'],
    ['['.repeat(16 * MB), 'not a backup from this app'],
    [`[${'{},'.repeat(5_500_000)}{}]`, 'over the record limits'],
  ]) {
    await pickFile(page, file);
    await expect(shown(page, reason)).toBeVisible();
    await expect(button(page, 'Replace current workspace')).toBeDisabled();
  }
  expect(await exported(page)).toEqual(sample());
});

test('every digit and character survives the browser’s SQLite', async ({ page }) => {
  const data = synthetic({ readings: 5000 });
  data.climateReadings.forEach((reading, index) => (reading.tempC /= index + 3));
  data.caves[0].notes = '熟成 🧀 "a"\\ \r\n\t\u2028 $t(x) {{y}} \uFFFD';
  await restore(page, backupText(data));
  expect(await exported(page)).toEqual(data);
});

test('a workspace too large for one file goes out as a set, and comes back whole', async ({
  page,
}) => {
  const data = synthetic({ lots: 2001 });
  const half = (index, milkLots) =>
    backupText({ ...data, milkLots, caves: [] }, { part: { index, of: 2 } });
  await restore(page, half(2, data.milkLots.slice(1000)), half(1, data.milkLots.slice(0, 1000)));
  await press(page, 'Finish');
  await press(page, 'Export backup');
  const parts = [await download(page, 'Export part 1'), await download(page, 'Export part 2')];
  expect(parts[1].name).toContain('-part-2-of-2');
  expect(
    sortBy(
      parts.flatMap(({ text }) => JSON.parse(text).data.milkLots),
      'id'
    )
  ).toEqual(sortBy(data.milkLots, 'id'));

  await pickFile(page, parts[1].text);
  await expect(shown(page, 'part 1 is still missing')).toBeVisible();
  await expect(button(page, 'Replace current workspace')).toBeDisabled();
  await pickFile(page, half(1, []), 'Choose next part', 'older.json');
  await expect(shown(page, '“older.json” is from a different export')).toBeVisible();
  await pickFile(page, parts[0].text, 'Choose next part');
  await expect(shown(page, 'Nothing here would be removed or changed')).toBeVisible();
});
