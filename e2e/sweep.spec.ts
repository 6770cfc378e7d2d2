// Opens every route, empty and full, at every size of window and text, in light and dark.
import { readdirSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';

import { sampleWithSteps } from '../test/makeDays';
import { IDS, sample, sampleText } from '../test/sample';
import { backupText, synthetic } from '../test/synthetic';
import { layoutFaults, textFaults } from './layoutFaults';
import { confirmReplace, field, pickFile, press, restore, restored, setTextSize } from './steps';
import { expect, test } from './test';

/** Colours do not change with the size, nor layout with the colours, so axe sees only two. */
const WINDOWS = [
  { width: 320, height: 568, text: 200 },
  { width: 390, height: 844, text: 200 },
  { width: 600, height: 960, text: 200 },
  { width: 1366, height: 1024, text: 200 },
  { width: 320, height: 568 },
  { width: 390, height: 844, hasAxe: true },
  { width: 844, height: 390 },
  { width: 600, height: 960 },
  { width: 712, height: 1138 },
  { width: 768, height: 1024 },
  { width: 820, height: 1180 },
  { width: 1366, height: 1024, hasAxe: true },
];

/** The sample with the longest names and largest figures that the model allows. */
function full() {
  const data = sampleWithSteps();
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
  '(tabs)/makes/[kind]/[id]': [`/makes/lot/${lot}`, `/makes/day/${tomme}`],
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
  '(tabs)/makes/trials': [`/makes/trials?makes=${IDS.tommes}`],
  // The same screen, in the same kind of stack.
  '(tabs)/wheels/trials': [],
  '(tabs)/caves/trials': [],
  '(tabs)/more/milk/trials': [],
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
  'edit/round': ['/edit/round', '/edit/round?step=weigh'],
  'edit/step': [`/edit/step?makeId=${tomme}`],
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

/** Waits until the page has gone several frames without changing. */
const settled = (page) =>
  page.evaluate(async () => {
    for (let html = '', still = 0; still < 5; await new Promise(requestAnimationFrame)) {
      still = html === document.body.innerHTML ? still + 1 : 0;
      html = document.body.innerHTML;
    }
  });

async function accessFaults(page) {
  const faults = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    const { violations } = await new AxeBuilder({ page })
      .options({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
        resultTypes: ['violations'],
      })
      .setLegacyMode()
      .analyze();
    faults.push(
      ...violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html.slice(0, 160)}`)
    );
  }
  return faults;
}

async function inspect(page) {
  const faults = [];
  for (const { width, height, text = 100, hasAxe } of WINDOWS) {
    await page.setViewportSize({ width, height });
    await setTextSize(page, text);
    await settled(page);
    const found = [
      ...(await page.evaluate(layoutFaults)),
      ...(await page.evaluate(textFaults)),
      ...(hasAxe ? await accessFaults(page) : []),
    ];
    faults.push(...found.map((fault) => `${width}×${height} at ${text} %: ${fault}`));
  }
  expect.soft(faults).toEqual([]);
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

test('the wheel chooser with long names', async ({ page }) => {
  await restore(page, backupText(full()));
  await page.goto(`/edit/task?wheelId=${wheel}`);
  await press(page, /^Wheel/);
  await page.getByRole('radio', { name: /cider/ }).first().waitFor();
  await inspect(page);
});
