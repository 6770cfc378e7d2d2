import { compareSample } from '@test/comparisons';
import { GERMAN } from '@test/regions';
import { IDS, sample } from '@test/sample';
import map from 'lodash/map';
import { parse } from 'papaparse';

import { setRegion } from '@/i18n/region';

import { comparisonCsv } from './csv';
import { comparisonSummary } from './summary';
import { differingInputs, tableOf, withoutAgreement } from './table';

const rowsOf = (table) => table.flatMap((section) => section.rows);
const cells = (comparison, key, part = 'text') =>
  rowsOf(tableOf(comparison))
    .find((row) => row.key === key)
    .cells.map((cell) =>
      typeof cell[part] === 'string' ? cell[part].replace(/\s/g, ' ') : cell[part]
    );

describe('the table', () => {
  test('gives the three Tommes’ figures, oldest first', async () => {
    const trial = await compareSample([...IDS.tommes].reverse(), { day: 30 });
    expect(cells(trial, 'kgPer10L')).toEqual(['1.10', '1.16', '1.24']);
    expect(cells(trial, 'latest')).toEqual(['−9.9 %', '−7.0 %', '−7.4 %']);
    expect(cells(trial, 'latest', 'note')[2]).toBe('day 31, 1 of 2 wheels');
    expect(cells(trial, 'nearDay')).toEqual(['−5.9 %', '−4.8 %', '−7.4 %']);
    expect(cells(trial, 'turn')).toEqual(['12', '10', '6']);
    expect(cells(trial, 'turn', 'note')[0]).toBe('last 4 Nov 2026');
    expect(cells(trial, 'rennetPer10L')).toEqual(['2.50 mL', '2.50 mL', '2.50 mL']);
    expect(cells(trial, 'tasting', 'note')[0]).toBe('1 tasting, day 90');
    expect(differingInputs(tableOf(trial)).map((row) => row.key)).toEqual([
      'fat',
      'cutMinutes',
      'cookTempC',
      'millingPh',
      'notes',
    ]);
  });

  test('takes differences from the chosen baseline, between the figures as shown', async () => {
    const trial = await compareSample(IDS.tommes, { baselineId: IDS.tommes[1] });
    expect(cells(trial, 'kgPer10L', 'delta')).toEqual(['−0.06', undefined, '+0.08']);
    expect(cells(trial, 'cutMinutes', 'isMarked')).toEqual([true, false, false]);
  });

  test('never shows what was not recorded as zero, the same or different', async () => {
    const trial = await compareSample(IDS.tommes, { baselineId: IDS.tommes[2] });
    expect(cells(trial, 'millingPh')).toEqual(['6.3', '6.3', 'not recorded']);
    expect(cells(trial, 'millingPh', 'isMarked')).toEqual([false, false, false]);
    expect(cells(trial, 'millingPh', 'delta')).toEqual([undefined, undefined, undefined]);

    const kept = rowsOf(withoutAgreement(tableOf(trial))).map((row) => row.key);
    expect(kept).toContain('millingPh');
    expect(kept).not.toContain('setTempC');
  });

  test('keeps equal figures among the differences if their dates are not', async () => {
    const data = sample();
    data.careEvents = [0, 2].map((wheel) => ({
      ...data.careEvents[wheel],
      wheelId: data.wheels[wheel].id,
    }));
    const trial = await compareSample(IDS.tommes.slice(0, 2), {}, data);
    expect(cells(trial, 'turn')).toEqual(['1', '1']);
    expect(map(rowsOf(withoutAgreement(tableOf(trial))), 'key')).toContain('turn');
  });

  test('shows the latest tasting beside the mean score', async () => {
    const data = sample();
    data.tastingNotes.push({
      ...data.tastingNotes[0],
      id: 'earlier',
      at: '2026-10-05T12:00:00.000Z',
      ageDays: 30,
      score: 5,
      flavour: 'Sour',
    });
    const trial = await compareSample(IDS.tommes, {}, data);
    expect(['tasting', 'latestTasting', 'flavour'].map((key) => cells(trial, key)[0])).toEqual([
      '6.5',
      '8',
      'Nutty',
    ]);
    expect(cells(trial, 'latestTasting', 'note')[0]).toBe('day 90');
  });

  test('gives the medians of a cave’s readings, up to the compared age', async () => {
    const trial = await compareSample([...IDS.tommes, IDS.chevre], { day: 75 });
    expect(cells(trial, `cave ${IDS.cave}`)).toEqual([
      'no readings',
      '12.1 °C · 88 %',
      '12.1 °C · 88 %',
      'no wheel there',
    ]);
    expect(cells(trial, `cave ${IDS.cave}`, 'note').slice(1, 3)).toEqual([
      '2 readings, 3 Oct 2026 to 17 Dec 2026',
      '4 readings, 7 Nov 2026 to 21 Jan 2027',
    ]);
  });

  test('with no age, reads the climate up to the last care or tasting', async () => {
    const { climate } = await compareSample(
      IDS.tommes.slice(0, 2),
      {},
      { ...sample(), weightRecords: [] }
    );
    expect(map(climate, 'to')).toEqual(['2026-12-10', '2026-11-22']);
  });

  test('gives reasons where there is no figure', async () => {
    const trial = await compareSample([IDS.tomme, IDS.gouda], { day: 45 });
    expect(cells(trial, 'kgPer10L')).toEqual(['1.10', 'no wheels']);
    expect(cells(trial, 'latest')[1]).toBe('not weighed');
    expect([cells(trial, 'turn')[1], cells(trial, 'turn', 'delta')[1]]).toEqual([
      'no wheels',
      undefined,
    ]);
    expect(cells(trial, 'nearDay')[0]).toBe('no weighing within 4 days');
  });

  test('weights fat by litres, says when it covers part of the milk, and shows mixed ages', async () => {
    const data = sample();
    Object.assign(data.milkLots[4], { fatPct: 3, proteinPct: 3.2 });
    data.milkLots[5].fatPct = 6.1;
    data.weightRecords.splice(5, 3);
    const trial = await compareSample([IDS.tomme, IDS.gouda], {}, data);
    expect(cells(trial, 'fat')[1]).toBe('4.1 %');
    expect(cells(trial, 'protein', 'note')).toEqual([undefined, 'from 10 L of 15.5 L only']);
    expect(cells(trial, 'latest', 'note')[0]).toBe('days 14–90, 2 of 2 wheels');
  });
});

describe('the CSV', () => {
  const awkward = () => {
    const data = sample();
    ['=1+1', 'Chèvre; "frais", no. 2', '熟成'].forEach(
      (name, index) => (data.makes[index].recipeName = name)
    );
    data.makes[1].notes = '@first\nsecond';
    return compareSample([...IDS.tommes, IDS.gouda], {}, data);
  };
  const read = (csv, delimiter) => parse(csv, { header: true, delimiter });

  test('has a mark, CRLF, the stated columns and one row for each make', async () => {
    const csv = comparisonCsv(await awkward());
    const { data, meta, errors } = read(csv, ',');
    expect(
      csv.startsWith(
        '\uFEFFdate,recipe,litres,original_mass_kg,kg_per_10_l,yield_note,wheels,wheels_weighed,weight_change_pct,'
      )
    ).toBe(true);
    expect([meta.linebreak, errors, data.length]).toEqual(['\r\n', [], 4]);
    expect(meta.fields.join()).toMatch(/other_count,other_last,latest_tasting_day,.*,disclaimer$/);
    expect(data[0]).toMatchObject({
      kg_per_10_l: '1.10',
      weight_change_pct: '-9.9',
      turn_last: '2026-11-04',
    });
    expect(data[3]).toMatchObject({
      kg_per_10_l: '',
      original_mass_kg: '',
      yield_note: 'no wheels',
    });
  });

  test('keeps formulas as text', async () => {
    const { data } = read(comparisonCsv(await awkward()), ',');
    expect(data.map((row) => row.recipe)).toEqual([
      "'=1+1",
      'Chèvre; "frais", no. 2',
      '熟成',
      'Gouda',
    ]);
    expect(data[1].notes).toBe("'@first\nsecond");
  });

  test('uses semicolons and decimal commas in German', async () => {
    setRegion(GERMAN);
    const csv = comparisonCsv(await awkward());
    expect(csv).toContain(';20;2,20;1,10;;2;2;-9,9;');
    expect(read(csv, ';').data[1].mean_wheel_g).toBe('1395');
  });
});

test('the summary has each make’s figures, what differs, the date and the disclaimer', async () => {
  const summary = comparisonSummary(await compareSample(IDS.tommes), '2027-01-06');
  expect(summary).toContain('3 makes compared on 6 Jan 2027');
  expect(summary).toContain('C. Tomme, 7 Nov 2026\n   kg/10 L: 1.24');
  expect(summary).toContain('Latest change: −7.4 % (day 31, 1 of 2 wheels)');
  expect(summary).toContain('- Cut time: (A) 45 min, (B) 55 min, (C) 55 min');
  expect(summary).toContain('- pH at milling: (A) 6.3, (B) 6.3, (C) not recorded');
  expect(summary).toContain('does not show causes, validate recipes or determine food safety');
  expect(summary).not.toMatch(/best|because/i);
});
