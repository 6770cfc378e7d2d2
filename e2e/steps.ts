// What a person does in the app, by the names on its controls.
import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import memoize from 'lodash/memoize';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

let lastTapAt = 0;

/** At a person's pace: two quick taps that fell on one spot would be a double tap. */
export async function tap(control: Locator) {
  await control.page().waitForTimeout(Math.max(lastTapAt + 500 - Date.now(), 0));
  await control.click();
  lastTapAt = Date.now();
}

export const press = (page: Page, name: string | RegExp) => tap(button(page, name));

/** A field's name starts with its label. */
export const field = (page: Page, label: string) =>
  page.getByRole('textbox', { name: new RegExp(`^${label}( \\(|$)`) });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const openTab = (page: Page, name: string) => tap(page.getByRole('tab', { name }));

export const choose = (page: Page, name: string | RegExp) =>
  tap(page.getByRole('radio', { name, exact: true }));

export const agree = (page: Page, name: string) =>
  tap(page.getByRole('dialog').getByRole('button', { name, exact: true }).last());

export async function save(page: Page) {
  await press(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** `file` is the text or bytes of a file, or with `path` one on disk. */
export async function pickFile(
  page: Page,
  file,
  buttonName = 'Import backup',
  name = 'backup.json'
) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (
    await chooser
  ).setFiles(file.path ?? { name, mimeType: 'application/json', buffer: Buffer.from(file) });
}

export async function confirmReplace(page: Page) {
  await field(page, 'Type REPLACE to confirm').fill('REPLACE');
  const discard = page.getByRole('checkbox', { name: 'Discard that copy' });
  if (await discard.isVisible()) await tap(discard);
  await press(page, 'Replace current workspace');
}

export const restored = (page: Page) => page.getByRole('heading', { name: 'Restored' }).waitFor();

/** Restores one file, or each file of a set. */
export async function restore(page: Page, ...files) {
  await page.goto('/more/backup');
  for (const [index, file] of files.entries()) {
    await pickFile(page, file, index === 0 ? 'Import backup' : 'Choose next part');
  }
  await confirmReplace(page);
  await restored(page);
}

export async function download(page: Page, buttonName: string) {
  const started = page.waitForEvent('download');
  await press(page, buttonName);
  const file = await started;
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

const settingsOf = memoize((page: Page) => page.context().newCDPSession(page));

/** Changes the default font size in the browser's settings. */
export async function setTextSize(page: Page, percent: number) {
  const fontSizes = { standard: (16 * percent) / 100 };
  await (await settingsOf(page)).send('Page.setFontSizes', { fontSizes });
}
