import { IDS, sample, sampleText } from '../test/sample';
import { backupText, synthetic } from '../test/synthetic';
import { choose, download, field, openTab, press, restore, shown, tap } from './steps';
import { expect, test } from './test';

const cells = (page, row) => page.getByRole('cell', { name: new RegExp(`^${row}, `) });
const tick = (page, name) => tap(page.getByRole('checkbox', { name }));

test('acceptance checks 3, 4 and 5: the table, the report, and a make with no wheels', async ({
  page,
}) => {
  await restore(page, sampleText);
  await page.goto('/more');
  await press(page, /^Make Trials/);
  await tick(page, '5 Sep 2026');
  await tick(page, '3 Oct 2026');
  await press(page, 'Compare 2 makes');
  await expect(
    shown(page, /does not show causes, validate recipes or determine food safety/)
  ).toBeInViewport();
  await expect(cells(page, 'kg/10 L')).toHaveText(['1.10', '1.16+0.06']);
  await expect(cells(page, 'Cut time')).toHaveText(['45 min', '≠ 55 min+10 min']);
  await expect(cells(page, 'Turn')).toHaveText([/^12last 4 Nov 2026/, /^10−2last 22 Nov 2026/]);

  const csv = await download(page, 'Export report');
  expect(csv.name).toMatch(/\.csv$/);
  expect(csv.text.match(/^2026-.*?,Tomme,/gm)).toHaveLength(2);
  expect((await download(page, 'Share summary')).text).toContain(
    'Cut time: (A) 45 min, (B) 55 min'
  );

  await press(page, 'Change');
  await tick(page, 'Gouda');
  await press(page, 'Compare 3 makes');
  await expect(cells(page, 'kg/10 L').last()).toHaveText('no wheels');
});

test('the baseline and the age live in the address, and an edit shows at once', async ({
  page,
}) => {
  await restore(page, sampleText);
  await page.goto(`/more/trials?makes=${IDS.tommes}`);
  await field(page, 'Near day').fill('30');
  await choose(page, 'Baseline: Tomme, 3 Oct 2026');
  await expect(page).toHaveURL(/baseline=/);
  await page.reload();
  await expect(cells(page, 'Near day 30')).toHaveText([
    /^−5.9\s%−1.1\spts/,
    /^−4.8\s%/,
    /^−7.4\s%/,
  ]);

  await choose(page, 'Differences');
  await expect(cells(page, 'Set temperature')).toHaveCount(0);
  await page.getByRole('link', { name: 'Tomme, 5 Sep 2026' }).click();
  await press(page, 'Edit');
  await field(page, 'Set temperature').fill('30');
  await press(page, 'Save');
  await press(page, 'Back');
  await expect(cells(page, 'Set temperature').first()).toHaveText('≠ 30 °C−2 °C');
});

test('Compare with no other make of the recipe opens the picker on it', async ({ page }) => {
  await restore(page, sampleText);
  await openTab(page, 'Makes');
  await press(page, /^Gouda/);
  await press(page, 'Compare');
  await expect(page.getByRole('checkbox', { name: 'Gouda' })).toBeChecked();
});

test('a real trial is told apart on the first screen, and cut text opens in full', async ({
  page,
}) => {
  const data = sample();
  ['raw milk', 'pasteurised', 'thermised'].forEach((milk, index) =>
    Object.assign(data.makes[index], {
      recipeName: `Farmhouse Cheddar trial, ${milk}`,
      notes: `${'Stirred gently. '.repeat(20)}Pressed for ${index + 8} hours.`,
    })
  );
  await restore(page, backupText(data));
  await page.goto(`/more/trials?makes=${IDS.tommes}`);
  await expect(shown(page, 'Farmhouse Cheddar trial, thermised')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, /^C 36\s°C/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('link').nth(1)).toHaveText(/^B3 Oct….*pasteurised$/);
  await tap(cells(page, 'Notes').last().getByText('10 hours.'));
  await expect(page.getByRole('dialog')).toContainText(data.makes[2].notes);
});

test('a swipe on the headings moves the table', async ({ page }) => {
  await restore(page, sampleText);
  await page.goto(`/more/trials?makes=${[...IDS.tommes, IDS.chevre, IDS.gouda]}`);
  const heading = (index) => page.getByRole('link').nth(index);
  await heading(2).hover();
  const { y } = await heading(2).boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(heading(4)).toBeInViewport({ ratio: 0.9 });
});

test('labels and headings stay in view while ten makes scroll', async ({ page }) => {
  const data = synthetic({ makes: 10, wheels: 20, weighings: 60 });
  await restore(page, backupText(data));
  await page.goto(`/more/trials?makes=${data.makes.map((make) => make.id)}`);
  const cell = cells(page, 'Cut time').last();
  await cell.scrollIntoViewIfNeeded();

  const heading = page.getByRole('link').last();
  await expect(page.getByRole('rowheader', { name: 'Cut time' })).toBeInViewport({ ratio: 0.99 });
  await expect(heading).toBeInViewport();
  await expect
    .poll(async () => (await heading.boundingBox()).x - (await cell.boundingBox()).x)
    .toBeCloseTo(0, 0);
});
