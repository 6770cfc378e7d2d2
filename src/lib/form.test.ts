import { setRegion } from '@/i18n/region';
import { ENGLISH, FRENCH, GERMAN } from '@test/regions';
import { sample } from '@test/sample';

import { ENTITIES } from './entities';
import { readFormValues, toFormValues } from './form';

const edit = (entity, typed, stored = sample()[entity][0]) =>
  readFormValues(entity, { ...toFormValues(entity, stored), ...typed }, stored);

test.each([ENGLISH, GERMAN, FRENCH])('opening and saving changes no value (%#)', (region) => {
  setRegion({ ...region, timeZone: 'Pacific/Auckland' });
  const data = sample();
  Object.assign(data.makes[0], { rennetMl: 1.234, cutMinutes: -1e-7, notes: ' a\r\nb ' });
  Object.assign(data.wheels[0], { originalMassG: 1234.567, shape: '' });
  data.climateReadings[0].at = '2026-12-16T12:00:59.123Z';
  for (const entity of ENTITIES) {
    for (const record of data[entity]) expect(edit(entity, {}, record)).toEqual({ value: record });
  }
});

test.each([
  ['makes', { recipeName: '   ' }, 'A value is needed.'],
  ['makes', { recipeName: 'x'.repeat(81) }, 'Must be 80 characters or fewer.'],
  ['makes', { recipeName: 'x'.repeat(4001) }, 'Must be 80 characters or fewer.'],
  ['makes', { cultureNotes: 'x'.repeat(4001) }, 'Must be 4,000 characters or fewer.'],
  ['makes', { date: '0027-01-06' }, 'The year must be from 1900 to 2200.'],
  ['careEvents', { at: '2201-01-01T08:00' }, 'The year must be from 1900 to 2200.'],
  ['climateReadings', { tempC: '55' }, 'Must be from −10 to 40. 55 °F would be 12.8 °C.'],
  ['climateReadings', { tempC: '120' }, 'Must be from −10 to 40.'],
  ['makes', { millingPh: '9' }, 'Must be from 3 to 8.'],
  ['makes', { cutMinutes: '-5' }, 'Cannot be negative.'],
  ['makes', { rennetMl: 'some' }, 'Must be a number.'],
  ['makes', { date: '' }, 'A value is needed.'],
  ['wheels', { originalMassG: '0' }, 'Must be more than 0.'],
  ['wheels', { originalMassG: '200,001' }, 'Must be 200,000 or less.'],
  ['careTasks', { repeatDays: '1.5' }, 'Must be a whole number.'],
  ['caves', { targetHumidityMin: '95' }, 'The lowest humidity cannot be above the highest.'],
  ['climateReadings', { at: '' }, 'A value is needed.'],
])('%s with %j', (entity, typed, problem) => {
  expect(edit(entity, typed).problems).toEqual({ [Object.keys(typed)[0]]: problem });
});

test('a temperature can be below zero, and cleared text is empty', () => {
  expect(edit('makes', { setTempC: '-1,5', notes: '', rennetMl: '' }).value).toMatchObject({
    setTempC: -1.5,
    notes: '',
    rennetMl: null,
  });
});

test('a typed time is local', () => {
  setRegion({ timeZone: 'America/Los_Angeles' });
  expect(edit('climateReadings', { at: '2027-01-06T23:30' }).value.at).toBe(
    '2027-01-07T07:30:00.000Z'
  );
});
