import { IDS, sample } from '../test/sample';
import { backupText } from '../test/synthetic';
import { button, choose, field, openTab, press, restore, save, shown } from './steps';
import { expect, test } from './test';

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-06T09:00:00Z') });
  await restore(page, backupText({ ...sample(), careTasks: [], careEvents: [] }));
});

async function addTask(page) {
  await openTab(page, 'Tasks');
  await press(page, 'New task');
  await choose(page, /T1-1/);
  await field(page, 'Repeat every').fill('2');
}

test('acceptance check 6: a repeating task logs its care once, and comes round again', async ({
  page,
}) => {
  await addTask(page);
  await save(page);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await button(page, 'Done').dblclick();
  await expect(shown(page, 'Tomme · Cellar · 8 Jan')).toBeVisible();
  await page.goto(`/wheels/${IDS.wheel}`);
  await expect(button(page, /^Turn 6 Jan 2027, 09:0/)).toHaveCount(1);
});

test('a swipe reveals the same actions as the buttons', async ({ page }) => {
  await addTask(page);
  await save(page);
  const { x, y } = await shown(page, 'Turn · T1-1').boundingBox();
  await page.mouse.move(x + 220, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 10, { steps: 10 });
  await page.mouse.up();
  await page.getByTestId('swipe-check').click();
  await expect(shown(page, 'Turned T1-1 · next on 8 Jan 2027')).toBeVisible();
});

test('acceptance check 7: brine for 10,000 g of water at 20 % takes 2,500 g', async ({ page }) => {
  await page.goto(`/wheels/${IDS.wheel}`);
  await press(page, 'Salt calculator');
  await choose(page, 'Brine');
  await field(page, 'Water').fill('10,000');
  await field(page, 'Brine strength').fill('20');
  await expect(shown(page, '2,500 g')).toBeVisible();
  await save(page);
  await expect(button(page, /^Brine.*2,500 g/)).toBeVisible();
});

test('acceptance check 8: a cave with three readings has two charts', async ({ page }) => {
  await openTab(page, 'Caves');
  await press(page, 'New cave');
  await field(page, 'Name').fill('Wine fridge');
  await save(page);
  await expect(page.getByText('Not enough readings')).toHaveCount(2);
  for (const day of [3, 4, 5]) {
    await press(page, 'Add reading');
    await field(page, 'Temperature').fill(`1${day}`);
    await field(page, 'Humidity').fill(`8${day}`);
    await page.getByLabel('Time').fill(`2027-01-0${day}T08:00`);
    await save(page);
  }
  await expect(
    page.getByRole('img', { name: /^Temperature.*lowest 13 °C, highest 15 °C/ })
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: /^Humidity.*lowest 83 %, highest 85 %/ })
  ).toBeVisible();

  await openTab(page, 'Wheels');
  await press(page, /^T3-1/);
  await press(page, 'Move to cave');
  await choose(page, 'Wine fridge');
  await save(page);
  await press(page, 'Cave Wine fridge');
  await press(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('This cave holds a wheel');
});

test('acceptance check 12: a task that wants a reminder saves, under a banner', async ({
  page,
}) => {
  await addTask(page);
  await page.getByRole('checkbox', { name: 'Reminder' }).click();
  await save(page);
  await expect(shown(page, 'Turn · T1-1')).toBeVisible();
  await expect(shown(page, 'Reminders are off')).toBeVisible();
});
