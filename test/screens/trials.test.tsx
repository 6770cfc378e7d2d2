import { parse } from 'papaparse';

import { formatDay } from '@/lib/days';

import { launch, press, screen, sees, type } from '../phone/app';
import { phone } from '../phone/standIns';
import { IDS, sample } from '../sample';
import { synthetic } from '../synthetic';

const cell = (name) => screen.getByRole('cell', { name });

test('acceptance checks 3 and 4: two makes are compared, and the report is shared', async () => {
  await launch('/more/trials', { data: sample() });
  await press(/5 Sep 2026/, 'checkbox');
  await press(/3 Oct 2026/, 'checkbox');
  await press('Compare 2 makes');
  expect(cell(/^kg\/10 L, Tomme, 5 Sep 2026: 1.10/)).toBeOnTheScreen();
  expect(cell(/^kg\/10 L, Tomme, 3 Oct 2026: 1.16, \+0.06/)).toBeOnTheScreen();
  expect(cell(/^Cut time, Tomme, 3 Oct 2026: 55 min/)).toHaveTextContent(/≠ 55 min/);
  expect(cell(/^Turn, Tomme, 5 Sep 2026: 12, last 4 Nov 2026/)).toBeOnTheScreen();
  expect(sees('does not show causes, validate recipes or determine food safety')).toBe(true);

  await press('Export report');
  await press('Share summary');
  expect(phone.shared).toMatchObject([
    { name: 'make-trials-2027-01-06-0900.csv', mimeType: 'text/csv', anchor: expect.any(Object) },
    { name: 'make-trials-2027-01-06-0900.txt', text: expect.stringContaining('kg/10 L: 1.16') },
  ]);
  expect(phone.shared[0].text.match(/^2026-/gm)).toHaveLength(2);
});

test('acceptance check 5: a make without wheels says so', async () => {
  await launch(`/more/trials?makes=${IDS.tomme},${IDS.gouda},deleted`, { data: sample() });
  expect(cell(/^kg\/10 L, Gouda/)).toHaveTextContent('no wheels');
  expect(sees('no longer exists')).toBe(true);
});

test('Compare opens a make beside its recipe’s others, and Back returns to it', async () => {
  const app = await launch(`/makes/${IDS.tomme}`, { data: sample() });
  await press('Compare');
  await type('Near day', '30');
  expect(cell(/^Near day 30, Tomme, 7 Nov 2026: −7.4 %/)).toBeOnTheScreen();
  await press('Back');
  expect(app.getPathname()).toBe(`/makes/${IDS.tomme}`);
  await press('More', 'tab');
  expect(app.getPathname()).toBe('/more');
});

test('choices outlast a tab switch and the picker, but an age does not outlast its makes', async () => {
  const app = await launch(`/makes/${IDS.tomme}`, { data: sample() });
  await press('Compare');
  await type('Near day', '30');
  await press('Differences', 'radio');
  await press('Caves', 'tab');
  await press('Makes', 'tab');
  await press('Change');
  await press('Untick all');
  await press('Back');
  expect(app.getSearchParams()).toMatchObject({ day: '30', view: 'differences' });
  expect(sees('3 makes')).toBe(true);

  await press('Change');
  await press('Untick all');
  await press(/Gouda/, 'checkbox');
  await press(/Chèvre/, 'checkbox');
  await press('Compare 2 makes');
  expect(app.getSearchParams().day).toBeUndefined();
});

test('Export all makes writes a row for each make found, with no compared age', async () => {
  await launch('/more/trials', { data: synthetic({ makes: 300, wheels: 300, weighings: 600 }) });
  await press('Export all makes');
  await type('Search', 'gouda');
  await press('Export all makes');
  const [all, found] = phone.shared.map(({ text }) => parse(text, { header: true }).data);
  expect(all).toHaveLength(300);
  expect(found).toEqual(all.filter(({ recipe }) => recipe === 'Gouda'));
  expect(all[299]).toMatchObject({
    near_day: '',
    wheels_weighed: '1',
    weighed_to_day: expect.stringMatching(/^(2[6-9]|30)$/),
  });
});

test('an eleventh make says why it cannot be added', async () => {
  const data = synthetic({ makes: 11 });
  const ids = data.makes.map((make) => make.id);
  const app = await launch(`/more/trials?makes=${ids.slice(0, 10)}`, { data });
  await press('Change');
  await press(new RegExp(formatDay(data.makes[10].date)), 'checkbox');
  expect(sees('holds up to 10 makes')).toBe(true);
  expect(app.getSearchParams().makes).toBe(ids.slice(0, 10).join());
});
