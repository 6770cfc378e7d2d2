import { formatDay } from '@/lib/days';

import { IDS, sampleText } from '../test/sample';
import { backupText, synthetic } from '../test/synthetic';
import {
  agree,
  button,
  confirmReplace,
  download,
  field,
  openTab,
  pickFile,
  press,
  restore,
  restored,
  shown,
} from './steps';
import { expect, test } from './test';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

const BACKS = [
  { way: 'the Back button', back: (page) => press(page, 'Back') },
  { way: 'the browser’s Back', back: (page) => page.goBack() },
];

for (const { way, back } of BACKS) {
  test(`${way} retraces lineage and a comparison, step by step`, async ({ page }) => {
    await restore(page, sampleText);
    await openTab(page, 'Makes');
    const trail = [
      [/^Tomme 5 Sep/, `/makes/${IDS.tomme}`],
      [/^T1-1 · 1,000/, `/makes/wheel/${IDS.wheel}`],
      [/^Make Tomme/, `/makes/make/${IDS.tomme}`],
      ['Compare', /\/makes\/trials\?makes=/],
    ];
    for (const [name, url] of trail) {
      await press(page, name);
      await expect(page).toHaveURL(url);
    }
    for (const url of [
      ...trail
        .slice(0, -1)
        .map(([, each]) => each)
        .reverse(),
      '/makes',
    ]) {
      await back(page);
      await expect(page).toHaveURL(url);
    }
    await expect(button(page, 'New make')).toBeVisible();
    await openTab(page, 'More');
    await expect(page).toHaveURL('/more/backup/restore');
  });
}

test('Tab goes down a list in the order shown, after a new row has come in at the top', async ({
  page,
}) => {
  await restore(page, sampleText);
  await openTab(page, 'Makes');
  await press(page, 'New make');
  await field(page, 'Recipe name').fill('Brie');
  await field(page, 'Litres used').fill('0.1');
  await press(page, 'Save');
  await press(page, 'Back');
  await button(page, /^Brie/).focus();
  for (const next of [/^Gouda/, /^Chèvre/]) {
    await page.keyboard.press('Tab');
    await expect(button(page, next)).toBeFocused();
  }
});

test('after arriving by a link, Back leads to the list', async ({ page }) => {
  await restore(page, sampleText);
  for (const [url, list] of [
    [`/wheels/${IDS.wheel}`, '/wheels'],
    [`/more/milk/${IDS.lot}`, '/more/milk'],
    [`/more/trials?makes=${IDS.tommes}`, '/more'],
    ['/more/backup/copy', '/more/backup'],
  ]) {
    await page.goto(url);
    await press(page, 'Back');
    await expect(page).toHaveURL(list);
  }
});

test('choosing rows and resizing keep the search, the place and a half-filled editor', async ({
  page,
}) => {
  await page.setViewportSize(TABLET);
  const data = synthetic({ makes: 400, wheels: 400 });
  await restore(page, backupText(data));
  await openTab(page, 'Makes');
  await button(page, /^Tomme/)
    .first()
    .waitFor();
  await field(page, 'Search').fill('Gouda');
  await expect(button(page, /^(Tomme|Brie|Feta|Colby)/)).toHaveCount(0);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1200);
  await expect(field(page, 'Search')).not.toBeInViewport();

  const open = page.locator('[aria-current=true]');
  for (const make of data.makes
    .filter(({ recipeName }) => recipeName === 'Gouda')
    .slice(-16, -13)) {
    await press(page, new RegExp(`^Gouda ${formatDay(make.date)}`));
    await expect(page).toHaveURL(`/makes/${make.id}`);
  }
  const chosen = await open.textContent();
  await press(page, 'Add wheel');
  await field(page, 'Original mass').fill('98');

  await page.setViewportSize(PHONE);
  await expect(field(page, 'Original mass')).toHaveValue('98');
  await page.setViewportSize(TABLET);
  await press(page, 'Close');
  await press(page, 'Discard');
  await expect(open).toHaveText(chosen);
  await expect(open).toBeInViewport();
  await expect(field(page, 'Search')).toHaveValue('Gouda');

  await expect(page).toHaveURL(/\/makes\/.+/);
  await page.goBack();
  await expect(page).toHaveURL('/makes');
  await expect(shown(page, 'Choose a make')).toBeVisible();
  await expect(field(page, 'Search')).not.toBeInViewport();
});

test('a keyboard stays inside a sheet: Enter moves on or saves, and Escape closes', async ({
  page,
}) => {
  await page.setViewportSize(TABLET);
  await restore(page, sampleText);
  await page.goto(`/makes/${IDS.gouda}`);
  await button(page, 'Add wheel').press('Enter');
  await expect(field(page, 'Original mass')).toBeFocused();
  for (let presses = 0; presses < 25; presses += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus-within').first()).toBeAttached();
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add wheel')).toBeFocused();

  await page.keyboard.press('Enter');
  await field(page, 'Original mass').fill('1500');
  await page.getByRole('radio', { name: 'Brining' }).press('Space');
  await field(page, 'Original mass').press('Enter');
  await expect(field(page, 'Label')).toBeFocused();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await expect(button(page, /^G1-1 · 1,500 g Brining/)).toBeVisible();
});

test('the floating button clears the last row, and a long list mounts few rows', async ({
  page,
}) => {
  const data = synthetic({ makes: 200 });
  data.makes[0].recipeName = 'The very first';
  await restore(page, backupText(data));
  await openTab(page, 'Makes');
  const last = button(page, /^The very first/);
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    const [row, floating] = [
      await last.boundingBox({ timeout: 200 }),
      await button(page, 'New make').boundingBox(),
    ];
    expect(row.y + row.height).toBeLessThan(floating.y);
  }).toPass({ intervals: [100] });
  expect(await button(page, / L —$/).count()).toBeLessThan(40);
});

test('lists that are covered, or behind another tab, mount no more rows', async ({ page }) => {
  await restore(page, backupText(synthetic({ makes: 500, wheels: 500 })));
  await page.goto('/');
  await button(page, /kg\/10 L/)
    .first()
    .waitFor();
  await openTab(page, 'More');
  await press(page, /^Milk/);
  await button(page, / % fat/)
    .first()
    .click();
  await button(page, /kg\/10 L/)
    .first()
    .click();
  await press(page, 'Compare');
  await download(page, 'Export report');
  await page.waitForTimeout(1000);
  expect(await page.locator('button').count()).toBeLessThan(100);
});

test('a comparison stays on its tab, and More still leads to its menu', async ({ page }) => {
  await restore(page, sampleText);
  await page.goto(`/makes/${IDS.tomme}`);
  await press(page, 'Compare');
  await button(page, 'Export report').waitFor();
  await openTab(page, 'More');
  await expect(button(page, /^Backup/)).toBeVisible();
  await openTab(page, 'Makes');
  await expect(button(page, 'Export report')).toBeVisible();
});

test('the browser’s Back closes a dialog, then leads from a new make to the list', async ({
  page,
}) => {
  await page.goto('/');
  await press(page, 'New make');
  await field(page, 'Recipe name').fill('Brie');
  await field(page, 'Litres used').fill('8');
  await press(page, 'Save');
  await press(page, 'Delete');
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Brie' })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/makes');
});

for (const [way, steps] of Object.entries({ Forward: 1, 'jump of two steps': -2 })) {
  test(`the browser’s ${way} closes a dialog and stays on its screen`, async ({ page }) => {
    await restore(page, sampleText);
    await page.goto('/makes');
    await press(page, /^Tomme 5 Sep/);
    await press(page, /^T1-1 · 1,000/);
    await press(page, /^Make Tomme/);
    await page.goBack();
    await page.getByRole('heading', { name: 'T1-1' }).waitFor();
    await press(page, 'Delete');
    await page.getByRole('dialog').waitFor();

    await page.evaluate((count) => history.go(count), steps);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL(`/makes/wheel/${IDS.wheel}`);
    await page.goBack();
    await expect(page).toHaveURL(`/makes/${IDS.tomme}`);
  });
}

test('Back after a reload reopens the earlier screen', async ({ page }) => {
  await restore(page, sampleText);
  await page.goto(`/wheels/${IDS.wheel}`);
  await press(page, 'Add weighing');
  await field(page, 'Mass').waitFor();
  await page.reload();
  await field(page, 'Mass').waitFor();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'T1-1' })).toBeVisible();
});

test('a delete or a restore leaves no dead pane', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await restore(page, sampleText);
  await openTab(page, 'Wheels');
  await press(page, /^T3-1/);
  await press(page, /^Make Tomme/);
  await page.getByRole('heading', { name: 'Yield' }).waitFor();
  await press(page, 'Delete');
  await agree(page, 'Delete');
  await expect(shown(page, 'Choose a wheel')).toBeVisible();

  await press(page, /^T2-1/);
  await openTab(page, 'More');
  await press(page, 'Finish');
  await pickFile(page, backupText(synthetic({})));
  await confirmReplace(page);
  await restored(page);
  await openTab(page, 'Wheels');
  await expect(page).toHaveURL('/wheels');
});
