// No screen may crash on anything that an import accepts.
import { ENTITIES, FIELD_KINDS, schemaOf } from '@/lib/entities';

import { importFiles } from '../database';
import { launch, sees } from '../phone/app';
import { phone } from '../phone/standIns';
import { IDS, sample } from '../sample';
import { backupText } from '../synthetic';

function extreme(day, time, number) {
  const data = sample();
  for (const entity of ENTITIES) {
    for (const [field, type] of Object.entries(FIELD_KINDS[entity])) {
      const value = type && { day, instant: `${day}T${time}Z`, number }[type.kind];
      for (const record of data[entity].slice(0, 2)) {
        const fits =
          value &&
          field !== 'litresUsed' &&
          field !== 'volumeL' &&
          schemaOf(entity).safeParse({ ...record, [field]: value }).success;
        if (fits) record[field] = value;
      }
    }
  }
  return data;
}

const SCREENS = [
  `/makes/${IDS.tomme}`,
  `/wheels/${IDS.wheel}`,
  `/caves/${IDS.cave}`,
  '/tasks',
  `/more/milk/${IDS.lot}`,
  `/more/trials?makes=${IDS.tommes}`,
  `/edit/make?id=${IDS.tomme}`,
  `/edit/reading?id=${sample().climateReadings[0].id}`,
];

describe.each([
  ['9999-12-31', '23:59:59.999', 1.7e308, 'Pacific/Auckland'],
  ['0000-01-01', '00:00:00.000', -1.7e308, 'America/Los_Angeles'],
])('with records dated %s', (day, time, number, timeZone) => {
  test.each(SCREENS)('%s is shown', async (url) => {
    phone.timeZone = timeZone;
    phone.permission = { granted: true };
    await launch(url, {
      data: (await importFiles(backupText(extreme(day, time, number)))).workspace,
    });
    expect([sees('could not be shown'), sees('went wrong'), sees('NaN')]).toEqual([
      false,
      false,
      false,
    ]);
  });
});
