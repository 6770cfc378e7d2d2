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

const MOMENTS = {
  'as it starts': (page) => page.getByRole('progressbar').waitFor(),
  'a third of the way': (page) => reaches(page, 33),
  'two thirds of the way': (page) => reaches(page, 66),
  'as it commits': (page) => reaches(page, 96),
  'once it has finished': restored,
};

const reaches = (page, percent) =>
  page.waitForFunction((least) => {
    const bar = document.querySelector('[role=progressbar]');
    return !bar || Number(bar.getAttribute('aria-valuenow')) >= least;
  }, percent);

for (const [moment, waitFor] of Object.entries(MOMENTS)) {
  test(`killed ${moment}, the workspace and copy are both old or both new`, async ({
    origin,
  }, info) => {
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
    const allowed = waitFor === restored ? [] : ['current over earlier'];
    expect([...allowed, 'incoming over current']).toContain(outcome);
  });
}
