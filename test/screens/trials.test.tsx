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

test('an eleventh make says why it cannot be added', async () => {
  const data = synthetic({ makes: 11 });
  const ids = data.makes.map((make) => make.id);
  const app = await launch(`/more/trials?makes=${ids.slice(0, 10)}`, { data });
  await press('10 makes');
  await press(new RegExp(formatDay(data.makes[10].date)), 'checkbox');
  expect(sees('holds up to 10 makes')).toBe(true);
  expect(app.getSearchParams().makes).toBe(ids.slice(0, 10).join());
});
