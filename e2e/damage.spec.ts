// The browser's real storage, damaged, cleared and full.
import { sampleText } from '../test/sample';
import { backupText, synthetic } from '../test/synthetic';
import {
  agree,
  button,
  confirmReplace,
  download,
  field,
  pickFile,
  press,
  restore,
  shown,
} from './steps';
import { expect, test } from './test';

/** A page of the app's origin that does not open the database. */
async function leaveApp(page) {
  await page.goto('/metadata.json');
  await expect(() =>
    page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for (const file of await Array.fromAsync(pool.values()))
        await (await file.createWritable()).abort();
    })
  ).toPass();
}

async function scramble(page, position, length) {
  await leaveApp(page);
  await page.evaluate(
    async ([position, length]) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for (const file of await Array.fromAsync(pool.values())) {
        if ((await file.getFile()).size <= 4096) continue;
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position: 4096 + position, data: 'x'.repeat(length) });
        await writer.close();
      }
    },
    [position, length]
  );
}

async function startAgainAndRestore(page) {
  const { text } = await download(page, 'Save the damaged file');
  expect(text).toContain('x'.repeat(100));
  await press(page, 'Start again');
  await field(page, 'Type REPLACE to confirm').fill('REPLACE');
  await press(page, 'Start again');
  await pickFile(page, sampleText);
  await confirmReplace(page);
  await press(page, 'Finish');
  expect((await download(page, 'Save the damaged file')).text === text).toBe(true);
  await press(page, 'Delete the damaged file');
  await agree(page, 'Delete');
  await expect(button(page, 'Save the damaged file')).toHaveCount(0);
}

test('damage at launch leaves a way to a backup', async ({ page }) => {
  await restore(page, sampleText);
  await scramble(page, 0, 100);
  await page.goto('/');
  await startAgainAndRestore(page);
});

test('damage that only a restore finds leaves the same way', async ({ page }) => {
  await restore(page, backupText(synthetic({ readings: 10_000 })));
  await scramble(page, 400_000, 200_000);
  await page.goto('/more/backup');
  await pickFile(page, sampleText);
  await agree(page, 'Try again');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('damaged');
  await startAgainAndRestore(page);
});

test('a browser that has lost its records says so', async ({ page }) => {
  await restore(page, sampleText);
  await press(page, 'Finish');
  await leaveApp(page);
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('expo-sqlite', { recursive: true })
  );
  await page.goto('/');
  await expect(shown(page, 'has lost your records')).toBeVisible();
  await press(page, 'Go to Backup');
  await expect(button(page, 'Import backup')).toBeVisible();
});

test('full storage at the first launch is not damage, and passes once space is freed', async ({
  page,
  origin,
}) => {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 3000 });
  await page.goto('/');
  await expect(shown(page, 'could not be opened')).toBeVisible();
  await expect(button(page, 'Start again')).toHaveCount(0);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin });
  await press(page, 'Try again');
  await expect(shown(page, 'No makes yet')).toBeVisible();
});
