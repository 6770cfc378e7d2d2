// Opens every route, empty and full, at every size, in light and dark.
import { readdirSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';

import { IDS, sample, sampleText } from '../test/sample';
import { backupText, synthetic } from '../test/synthetic';
import { confirmReplace, field, pickFile, press, restore, restored } from './steps';
import { expect, test } from './test';

const SIZES = [
  [320, 568],
  [390, 844],
  [844, 390],
  [768, 1024],
  [820, 1180],
  [1366, 1024],
];
const SCHEMES = ['light', 'dark'] as const;

/** The sample with the longest names and largest figures that the model allows. */
function full() {
  const data = sample();
  data.makes[0].recipeName =
    'Tomme de la Vallée aux Herbes, washed in cider and aged on spruce boards, no. 12';
  data.makes[1].recipeName = 'W'.repeat(80);
  Object.assign(data.milkLots[0], { source: 'S'.repeat(80), volumeL: 9999.999 });
  Object.assign(data.wheels[0], { label: 'L'.repeat(40), originalMassG: 199_999.5 });
  data.caves[0].name = 'The north cellar, under the old barn, behind the cider press';
  return data;
}

const { tomme, wheel, cave, lot } = IDS;

/** Each route file, with the addresses that show it. */
const ROUTES = {
  index: ['/'],
  '+not-found': ['/nowhere'],
  '(tabs)/makes/index': ['/makes'],
  '(tabs)/makes/[id]': [`/makes/${tomme}`],
  '(tabs)/makes/[kind]/[id]': [`/makes/lot/${lot}`],
  '(tabs)/wheels/index': ['/wheels'],
  '(tabs)/wheels/[id]': [`/wheels/${wheel}`],
  '(tabs)/wheels/[kind]/[id]': [`/wheels/care/${wheel}?of=wheel`],
  '(tabs)/caves/index': ['/caves'],
  '(tabs)/caves/[id]': [`/caves/${cave}`],
  '(tabs)/caves/[kind]/[id]': [`/caves/readings/${cave}?of=cave`],
  '(tabs)/tasks': ['/tasks'],
  '(tabs)/more/index': ['/more'],
  '(tabs)/more/[kind]/[id]': [`/more/make/${IDS.gouda}`],
  '(tabs)/more/milk/index': ['/more/milk'],
  '(tabs)/more/milk/[id]': [`/more/milk/${lot}`],
  '(tabs)/more/milk/[kind]/[id]': [`/more/milk/make/${IDS.chevre}`],
  '(tabs)/more/trials': [
    `/more/trials?makes=${tomme}`,
    `/more/trials?makes=${[...IDS.tommes, IDS.gouda]}`,
  ],
  '(tabs)/more/backup/index': ['/more/backup'],
  '(tabs)/more/backup/copy': ['/more/backup/copy'],
  '(tabs)/more/backup/restore': ['/more/backup/restore'],
  'edit/make': ['/edit/make', `/edit/make?id=${tomme}`],
  'edit/wheel': [`/edit/wheel?makeId=${tomme}`],
  'edit/move': [`/edit/move?id=${wheel}`],
  'edit/weighing': [`/edit/weighing?id=${sample().weightRecords[0].id}`],
  'edit/lot': ['/edit/lot'],
  'edit/cave': ['/edit/cave'],
  'edit/reading': [`/edit/reading?caveId=${cave}`],
  'edit/task': ['/edit/task'],
  'edit/care': [`/edit/care?wheelId=${wheel}`],
  'edit/salt': [`/edit/salt?wheelId=${wheel}`],
  'edit/observation': [`/edit/observation?makeId=${tomme}`],
  'edit/tasting': [`/edit/tasting?makeId=${tomme}`],
};

test('the sweep lists every route', () => {
  const files = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  expect(Object.keys(ROUTES).sort()).toEqual(files.sort());
});

/** Runs in the page. Gives what sticks out sideways, and what is too small to tap. */
function layoutFaults() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const named = (element) =>
    (element.getAttribute('aria-label') ?? element.textContent).slice(0, 40);
  const slidesSideways = (element) =>
    element &&
    (['auto', 'clip'].includes(getComputedStyle(element).overflowX) ||
      slidesSideways(element.parentElement));

  const controls =
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';
  const small = [...document.querySelectorAll(controls)].filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return isShown(element) && Math.min(width, height) < 47.99;
  });
  const outside = [...document.querySelectorAll(`[dir=auto], ${controls}`)].filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && isShown(element) && !slidesSideways(element);
  });
  return [
    ...(document.documentElement.scrollWidth > innerWidth ? ['the page scrolls sideways'] : []),
    ...small.map((element) => `under 48 pt: ${named(element)}`),
    ...outside.map((element) => `sticks out: ${named(element)}`),
  ];
}

/** Waits until the page has gone several frames without changing. */
const settled = (page) =>
  page.evaluate(async () => {
    for (let html = '', still = 0; still < 5; await new Promise(requestAnimationFrame)) {
      still = html === document.body.innerHTML ? still + 1 : 0;
      html = document.body.innerHTML;
    }
  });

async function inspect(page) {
  const faults = [];
  for (const [width, height] of SIZES) {
    for (const colorScheme of SCHEMES) {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      await settled(page);
      const { violations } = await new AxeBuilder({ page })
        .options({
          runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
          resultTypes: ['violations'],
        })
        .setLegacyMode()
        .analyze();
      const found = [
        ...(await page.evaluate(layoutFaults)),
        ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
      ];
      faults.push(...found.map((fault) => `${width}×${height} ${colorScheme}: ${fault}`));
    }
  }
  expect(faults).toEqual([]);
}

for (const url of Object.values(ROUTES).flat()) {
  test(`${url}, empty and full`, async ({ page }) => {
    const open = async () => {
      await page.goto(url);
      await page.getByRole('heading').first().waitFor();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await inspect(page);
    };
    await open();
    await restore(page, sampleText);
    await restore(page, backupText(full()));
    await open();
  });
}

test('each step of a restore', async ({ page }) => {
  await restore(page, sampleText);
  await restore(page, backupText(synthetic({ makes: 30, readings: 12_000 })));
  await press(page, 'Finish');
  await pickFile(page, backupText({ ...full(), makes: [] }));
  await page.getByRole('alert').waitFor();
  await inspect(page);
  await pickFile(page, backupText(full()));
  await field(page, 'Type REPLACE to confirm').waitFor();
  await inspect(page);
  await confirmReplace(page);
  await restored(page);
  await inspect(page);
});

test('an editor with errors, and a dialog above it', async ({ page }) => {
  await page.goto('/edit/make');
  await field(page, 'Litres used').fill('1,200');
  await press(page, 'Save');
  await inspect(page);
  await press(page, 'Close');
  await inspect(page);
});
