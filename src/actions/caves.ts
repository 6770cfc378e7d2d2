// Caves and their readings.
import type { Session } from '@/db/database';
import type { Cave, ClimateReading } from '@/lib/model';
import { questionTime } from '@/lib/questions';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { putRecords } from './put';

export const caveDefaults: Defaults<'caves'> = async () => ({
  name: '',
  targetTempC: null,
  targetHumidityMin: null,
  targetHumidityMax: null,
  notes: '',
});

export async function saveCaves(session: Session, caves: Cave[]): Promise<Outcome> {
  await putRecords(session, 'caves', caves);
  return {};
}

export const readingDefaults: Defaults<'climateReadings'> = async (session, request) => ({
  caveId: request.caveId ?? null,
  at: session.now,
  tempC: null,
  humidityPct: null,
});

export async function saveReadings(session: Session, readings: ClimateReading[]): Promise<Outcome> {
  await putRecords(session, 'climateReadings', readings);
  return { questions: readings.flatMap(({ at }) => questionTime(at, session.today)) };
}
