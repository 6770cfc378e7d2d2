import { IDS, sample, sampleText } from '../test/sample';
import { backupText } from '../test/synthetic';
import { textFaults } from './layoutFaults';
import { button, field, press, restore, setTextSize, shown } from './steps';
import { expect, test } from './test';

const areApart = async (...controls) => {
  const [one, other] = await Promise.all(controls.map((control) => control.boundingBox()));
  return one.y + one.height <= other.y || other.y + other.height <= one.y;
};

for (const [width, height, text] of [
  [320, 568, 100],
  [375, 667, 100],
  [844, 390, 100],
  [390, 844, 125],
  [390, 844, 200],
]) {
  test(`at ${width}×${height} and ${text} %, New task hides neither the first Done nor the last`, async ({
    page,
  }) => {
    await restore(page, sampleText);
    await page.setViewportSize({ width, height });
    await setTextSize(page, text);
    await page.goto('/tasks');
    const [create, done] = [button(page, 'New task'), button(page, 'Done')];
    expect(await areApart(create, done.first())).toBe(true);

    await page.mouse.move(width / 2, height / 2);
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(done.last()).toBeInViewport({ ratio: 1, timeout: 500 });
      expect(await areApart(create, done.last())).toBe(true);
    }).toPass({ timeout: 15_000 });
  });
}

test('text and layout follow the browser’s font size', async ({ page }) => {
  await page.goto('/edit/lot');
  await expect(shown(page, 'Save')).toHaveCSS('font-size', '16px');
  await expect.poll(() => areApart(field(page, 'Fat'), field(page, 'Protein'))).toBe(false);
  await setTextSize(page, 200);
  await expect(shown(page, 'Save')).toHaveCSS('font-size', '32px');
  await expect.poll(() => areApart(field(page, 'Fat'), field(page, 'Protein'))).toBe(true);
});

test('the sweep’s check finds each kind of spoilt text', async ({ page }) => {
  await page.setContent(`
    <p style="width: 40px; overflow-wrap: anywhere">Observations</p>
    <p style="width: 30px">1,500 kg</p>
    <p style="width: 20px; overflow: hidden">Caerphilly</p>
    <div style="height: 0">Gouda</div><div>Tomme</div>`);
  expect(await page.evaluate(textFaults)).toEqual([
    'broken: Observations',
    'broken: 1,500 kg',
    'clipped: Caerphilly',
    'overlap: Gouda and Tomme',
  ]);
});

test('a refused date is scrolled into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await restore(page, sampleText);
  await page.goto(`/edit/wheel?id=${IDS.wheel}`);
  await page.getByLabel('Date formed').fill('2026-12-31');
  await button(page, /^Make: /).scrollIntoViewIfNeeded();
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toBeInViewport();
});

test('with no more height than a sideways phone has above its keyboard, a field shows whole', async ({
  page,
}) => {
  await page.goto('/edit/cave');
  await expect(field(page, 'Name')).toBeFocused();
  await page.setViewportSize({ width: 667, height: 170 });
  await expect(field(page, 'Name')).toBeInViewport({ ratio: 1 });
});

test('the narrowest list holds long words whole', async ({ page }) => {
  const data = sample();
  data.makes[4].recipeName = 'Weichkäsezubereitung';
  await page.setViewportSize({ width: 600, height: 960 });
  await restore(page, backupText(data));
  await page.goto('/makes');
  await button(page, /^Weichkäse/).waitFor();
  expect(await page.evaluate(textFaults)).toEqual([]);
});
