import { IDS, sample, sampleText } from '../test/sample';
import { button, download, field, press, restore, save, shown } from './steps';
import { expect, test } from './test';

test.beforeEach(({ page }) => restore(page, sampleText));

async function doubleTap(control) {
  await control.scrollIntoViewIfNeeded();
  await control.page().waitForTimeout(500);
  const { x, y, width, height } = await control.boundingBox();
  for (const drift of [0, 4]) {
    await control.page().mouse.click(x + width / 2 + drift, y + height / 2);
    await control.page().waitForTimeout(150);
  }
}

test('the second half of a double tap on Save does not switch tab', async ({ page }) => {
  await page.goto(`/makes/${IDS.tomme}`);
  await press(page, 'Edit');
  await field(page, 'Recipe name').fill('Tomme de Savoie');
  await doubleTap(button(page, 'Save'));
  await expect(shown(page, 'Saved Tomme de Savoie')).toBeVisible();
  await expect(page).toHaveURL(`/makes/${IDS.tomme}`);
});

test('a double tap on Done completes one task', async ({ page }) => {
  await page.goto('/tasks');
  await doubleTap(button(page, 'Done').first());
  await press(page, 'Undo');
  await expect(shown(page, 'Undone')).toBeVisible();
  await page.goto('/more/backup');
  expect(JSON.parse((await download(page, 'Export backup')).text).data).toEqual(sample());
});

test('after a reload inside an editor, the draft is back and Save leads to the record', async ({
  page,
}) => {
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(`/wheels/${IDS.wheel}`);
  await press(page, 'Add weighing');
  await field(page, 'Mass').pressSequentially('880 g', { delay: 150 });
  await page.reload();
  await save(page);
  await expect(shown(page, 'Weighed T1-1')).toBeVisible();
  await expect(page).toHaveURL(({ pathname }) => pathname === `/wheels/${IDS.wheel}`);
});
