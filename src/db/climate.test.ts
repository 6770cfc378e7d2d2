import { testDatabase } from '@test/database';
import { IDS, sample } from '@test/sample';
import { synthetic } from '@test/synthetic';

import { climateSeries } from './climate';

const values = (points) => points.map((point) => point.value);

test('each chart gets only the readings that have its value, within its range', async () => {
  const { read } = await testDatabase(sample(), '2026-12-24T00:00:00.000Z');
  const all = await read(climateSeries, { caveId: IDS.cave, days: null });
  expect([values(all.tempC), values(all.humidityPct)]).toEqual([
    [11.8, 12.4, 12.1],
    [88, 84, 90],
  ]);
  expect(values((await read(climateSeries, { caveId: IDS.cave, days: 7 })).tempC)).toEqual([
    12.4, 12.1,
  ]);
});

test('the last 7 days end today', async () => {
  const { read } = await testDatabase(sample(), '2026-12-17T08:00:00.000Z');
  expect(values((await read(climateSeries, { caveId: IDS.cave, days: 7 })).tempC)).toEqual([
    11.8, 12.4,
  ]);
});

test('a long series is thinned without losing its highs and lows', async () => {
  const data = synthetic({ readings: 5000 });
  data.climateReadings.forEach((reading) => (reading.humidityPct = null));
  data.climateReadings[0].tempC = -4;
  data.climateReadings[2500].humidityPct = 70;
  data.climateReadings[4999].tempC = 31.5;
  const { read } = await testDatabase(data);
  const { tempC, humidityPct } = await read(climateSeries, {
    caveId: data.caves[0].id,
    days: null,
  });
  expect(tempC.length).toBeLessThanOrEqual(400);
  expect([Math.min(...values(tempC)), Math.max(...values(tempC))]).toEqual([-4, 31.5]);
  expect(values(humidityPct)).toEqual([70]);
});
