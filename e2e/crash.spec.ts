// The browser is killed outright during a large restore, and started again on the same profile.
import { chromium } from '@playwright/test';
import isEqual from 'lodash/isEqual';

import { sample, sampleText } from '../test/sample';
import { backupText, synthetic } from '../test/synthetic';
import { launchOptions } from './browser';
import { confirmReplace, download, pickFile, restore, restored } from './steps';
import { expect, test } from './test';

const large = (seed) =>
  synthetic({ seed, makes: 500, wheels: 2000, weighings: 10_000, readings: 55_000 });

/**
 * Runs in the page. Once a transaction has begun, it keeps a statement that starts with `sql` from
 * reaching SQLite's worker, so that the kill is known to land before the commit.
 */
function stallAt(sql) {
  const post = Worker.prototype.postMessage;
  let hasBegun = false;
  Worker.prototype.postMessage = function (message) {
    const source = message.data?.source ?? '';
    hasBegun ||= source === 'BEGIN IMMEDIATE';
    if (hasBegun && source.startsWith(sql)) window.isStalled = true;
    else post.call(this, message);
  };
}

const stalled = (page) => page.waitForFunction('window.isStalled');
const nearlyDone = (page) =>
  page.waitForFunction(() => {
    const bar = document.querySelector('[role=progressbar]');
    return !bar || Number(bar.getAttribute('aria-valuenow')) >= 96;
  });

const [OLD, NEW] = ['current over earlier', 'incoming over current'];
const MOMENTS = {
  'with the copy replaced': { before: 'DROP TABLE' },
  'with some tables refilled': { before: 'INSERT INTO weightRecords' },
  'with all but the commit done': { before: 'COMMIT' },
  'while it writes its last pages': { waitFor: nearlyDone, allowed: [OLD, NEW] },
  'once it has finished': { waitFor: restored, allowed: [NEW] },
};

for (const [moment, { before, waitFor = stalled, allowed = [OLD] }] of Object.entries(MOMENTS)) {
  test(`killed ${moment}, a restore leaves ${allowed.join(' or ')}`, async ({ origin }, info) => {
    test.slow();
    const start = () =>
      chromium.launchPersistentContext(info.outputPath('profile'), {
        ...launchOptions,
        baseURL: origin,
      });
    const [earlier, current, incoming] = [sample(), large(1), large(2)];

    const doomed = await start();
    const page = await doomed.newPage();
    await restore(page, sampleText);
    await restore(page, backupText(current));
    await page.goto('/more/backup');
    await pickFile(page, backupText(incoming));
    const devtools = await doomed.browser().newBrowserCDPSession();
    const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
    const closed = doomed.waitForEvent('close');
    if (before) await page.evaluate(stallAt, before);
    await confirmReplace(page);
    await waitFor(page);
    // Playwright starts the browser as the leader of its own process group.
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;

    const revived = await start();
    const again = await revived.newPage();
    await again.goto('/more/backup');
    const contents = async (name) => JSON.parse((await download(again, name)).text).data;
    const [workspace, copy] = [await contents('Export backup'), await contents('Export this copy')];
    await revived.close();

    const nameOf = (found) =>
      Object.entries({ earlier, current, incoming }).find(([, data]) => isEqual(found, data))?.[0];
    const outcome = `${nameOf(workspace)} over ${nameOf(copy)}`;
    info.annotations.push({ type: 'found', description: outcome });
    expect(allowed).toContain(outcome);
  });
}
