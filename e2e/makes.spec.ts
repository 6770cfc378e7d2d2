import { IDS, sampleText } from '../test/sample';
import { button, field, openTab, press, restore, save, shown } from './steps';
import { expect, test } from './test';

test('acceptance checks 1 and 2: yield in seven taps, weight change apart, and both after a reload', async ({
  page,
}) => {
  await page.goto('/');
  await expect(shown(page, 'No makes yet')).toBeVisible();
  const type = async (label, text) => {
    await expect(field(page, label)).toBeFocused();
    await page.keyboard.type(text);
  };

  // Each click is a tap; a field that is typed into without one has taken the focus itself.
  await press(page, 'New make');
  await type('Recipe name', 'Tomme');
  await field(page, 'Litres used').click();
  await type('Litres used', '20');
  await save(page);
  await press(page, 'Add wheel');
  await type('Original mass', '1,000');
  await press(page, 'Save and add another');
  await type('Original mass', '1,200');
  await save(page);
  await expect(shown(page, '2.20 kg from 20 L')).toBeVisible();
  await expect(shown(page, '1.10 kg/10 L')).toBeVisible();

  await press(page, /^T1-1/);
  await press(page, 'Add weighing');
  await type('Mass', '900');
  await save(page);
  await expect(shown(page, '−100 g (−10.0 %)')).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL(/\/makes\/[\w-]+$/);
  await page.reload();
  await expect(shown(page, '−100 g (−10.0 %)')).toBeVisible();
  await expect(shown(page, '1.10 kg/10 L')).toBeVisible();
});

test('a make draws on a lot entered under More, which shows its litres left', async ({ page }) => {
  await page.goto('/more/milk');
  await press(page, 'New milk lot');
  await field(page, 'Source').fill('Hill farm');
  await field(page, 'Volume').fill('3,3');
  await save(page);
  await openTab(page, 'Makes');
  await press(page, 'New make');
  await expect(button(page, /Hill farm.*3\.3 L left/)).toBeVisible();
  await field(page, 'Recipe name').fill('Feta');
  await field(page, 'Litres used').fill('3.31');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('only 3.3 L left');
  await field(page, 'Litres used').fill('1.1');
  await button(page, 'Save').dblclick();

  await press(page, /^Hill farm/);
  await expect(shown(page, '2.2 L')).toBeVisible();
  await expect(button(page, /^Feta/)).toHaveCount(1);
  await press(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('A make uses this lot');
});

test('nothing typed is lost to a stray tap, Escape or the browser’s Back', async ({ page }) => {
  await restore(page, sampleText);
  await openTab(page, 'Makes');
  await press(page, /^Gouda/);
  await press(page, 'Add wheel');
  await field(page, 'Original mass').fill('987');

  for (const leave of [
    () => page.mouse.click(200, 20),
    () => page.keyboard.press('Escape'),
    () => page.goBack(),
  ]) {
    await leave();
    await press(page, 'Keep editing');
    await expect(field(page, 'Original mass')).toHaveValue('987');
    await expect(page).toHaveURL(/edit\/wheel/);
  }
  await page.goBack();
  await press(page, 'Discard');
  await expect(page).toHaveURL(`/makes/${IDS.gouda}`);
});

test('a delete counts what goes with it', async ({ page }) => {
  await restore(page, sampleText);
  await page.goto(`/makes/${IDS.tomme}`);
  await press(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('2 wheels, 8 weighings');
  await press(page, 'Delete');
  await expect(shown(page, '4 makes')).toBeVisible();
  await page.goto(`/wheels/${IDS.wheel}`);
  await expect(shown(page, 'This wheel is no longer here')).toBeVisible();
});

test('a second tab says that the app is open elsewhere, then takes over', async ({
  page,
  context,
}) => {
  await restore(page, sampleText);
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'The app is open elsewhere')).toBeVisible();
  await page.close();
  await expect(shown(second, '5 makes')).toBeVisible();
});

test.describe('in German, late in the evening in Los Angeles', () => {
  test.use({ locale: 'de-DE', timezoneId: 'America/Los_Angeles' });

  test('numbers use the comma, and the date stays local', async ({ page }) => {
    await page.clock.install({ time: new Date('2027-01-07T07:30:00Z') });
    await page.goto('/');
    await press(page, 'New make');
    await field(page, 'Recipe name').fill('Gouda');
    await field(page, 'Litres used').fill('7.6');
    await save(page);
    await press(page, 'Add wheel');
    await field(page, 'Original mass').fill('1.400');
    await save(page);
    await expect(shown(page, '1,84 kg/10 L')).toBeVisible();
    await expect(shown(page, '6 Jan 2027')).toBeVisible();
  });
});
