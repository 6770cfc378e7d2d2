// A week's work on a farm with 150 wheels, counted in taps.
import { shelf } from '../test/shelf';
import { backupText } from '../test/synthetic';
import { button, press, restore, shown, tap } from './steps';
import { expect, test } from './test';

const data = shelf(150);
const [cave, make] = [`/caves/${data.caves[0].id}`, `/makes/${data.makes[0].id}`];

async function startOn(page, url, workspace = data) {
  await restore(page, backupText(workspace));
  await page.goto(url);
  await page.evaluate('taps = 0; addEventListener("click", () => taps++, true)');
}

test('wheels that are due in one cave are turned in one tap, and the row stays', async ({
  page,
}) => {
  await startOn(page, '/tasks', shelf(150, { dueOn: '2027-01-01' }));
  await press(page, 'All done');
  await expect(shown(page, 'Turned 150 wheels')).toBeVisible();
  await expect(shown(page, /^Done · next on/)).toBeVisible();
  expect(await page.evaluate('taps')).toBe(1);
});

for (const [url, steps, result] of [
  [cave, ['Log care', 'Save'], 'Turned 150 wheels'],
  [
    make,
    ['More actions', 'Plan care', 'Repeat every (days)', 'Save'],
    'Planned care for 10 wheels',
  ],
  [make, ['More actions', 'Move to cave', 'No cave', 'Save'], 'Moved 10 wheels'],
  [
    make,
    ['More actions', 'Change status', 'Consumed', 'Save', 'Save anyway'],
    '10 wheels as consumed',
  ],
]) {
  test(`"${result}" takes ${steps.length + 1} taps, and one Undo`, async ({ page }) => {
    await startOn(page, url);
    for (const name of ['Start a round', ...steps]) {
      await tap(
        button(page, name)
          .or(page.getByRole('radio', { name }))
          .or(page.getByRole('textbox', { name }))
          .last()
      );
    }
    await expect(shown(page, result)).toBeVisible();
    expect(await page.evaluate('taps')).toBe(steps.length + 1);
    await press(page, 'Undo');
    await expect(shown(page, 'Undone')).toBeVisible();
  });
}

test('150 wheels are weighed with three taps, and Next after each', async ({ page }) => {
  await startOn(page, cave);
  await press(page, 'Start a round');
  await press(page, 'Weigh');
  for (let wheel = 1; wheel <= 150; wheel += 1) {
    await expect(page.locator(':focus')).toHaveAttribute('aria-label', `Mass of W${wheel}`);
    await page.keyboard.insertText(String(800 + wheel));
    if (wheel < 150) await page.keyboard.press('Enter');
  }
  await expect(page.locator(':focus')).toBeInViewport({ ratio: 1 });
  await press(page, 'Save');
  await expect(shown(page, 'Weighed 150 wheels')).toBeVisible();
  expect(await page.evaluate('taps')).toBe(3);
});

test('seven tasks fit a phone, and a task leads to its wheel', async ({ page }) => {
  const tasks = shelf(9, { dueOn: '2026-12-01' });
  tasks.careTasks.forEach((task, index) => (task.dueOn = `2026-12-0${index + 1}`));
  await startOn(page, '/tasks', tasks);
  await expect(button(page, 'Done').nth(6)).toBeInViewport({ ratio: 1 });
  await press(page, /^Turn · W1 /);
  await tap(page.getByRole('link', { name: 'Go to the wheel' }));
  await expect(page.getByRole('heading', { name: 'W1' })).toBeVisible();
  await press(page, 'Skip');
  await expect(shown(page, 'Skipped Turn · W1')).toBeVisible();
});
