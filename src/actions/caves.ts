// Caves and their readings.
import type { Session } from '@/db/database';
import type { Cave, ClimateReading } from '@/lib/model';
import { questionTemperature, questionTime } from '@/lib/questions';
import { savedSummary } from '@/lib/recordNames';

import type { Outcome } from './action';
import type { Defaults } from './blank';
import { changedIn, putRecords } from './put';

export const caveDefaults: Defaults<'caves'> = async () => ({
  name: '',
  targetTempC: null,
  targetHumidityMin: null,
  targetHumidityMax: null,
  notes: '',
});

export async function saveCaves(session: Session, caves: Cave[]): Promise<Outcome> {
  const edits = await putRecords(session, 'caves', caves);
  return {
    summary: savedSummary('caves', caves),
    questions: changedIn(edits, 'targetTempC').flatMap((cave) =>
      questionTemperature('targetTempC', cave.targetTempC)
    ),
  };
}

export const readingDefaults: Defaults<'climateReadings'> = async (session, request) => ({
  caveId: request.caveId ?? null,
  at: session.now,
  tempC: null,
  humidityPct: null,
});

export async function saveReadings(session: Session, readings: ClimateReading[]): Promise<Outcome> {
  const edits = await putRecords(session, 'climateReadings', readings);
  return {
    summary: savedSummary('climateReadings', readings),
    questions: changedIn(edits, 'at').flatMap(({ at }) => questionTime(at, session.today)),
  };
}
