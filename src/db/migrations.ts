// The schema, as numbered steps: a database's user_version is how many of them it has had.
// A released step is never edited. To change the schema, add one to the end.
//
// Every foreign key has an index, without which a cascade scans the table once for each row.
// A `search` column holds the folded name; it is derived on each write and never exported.
import { labelOrder } from '@/lib/wheelLabels';

import type { Connection } from './database';

const firstRelease = `
CREATE TABLE milkLots (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  source TEXT NOT NULL,
  animal TEXT NOT NULL,
  volumeL REAL NOT NULL,
  fatPct REAL,
  proteinPct REAL,
  treatment TEXT NOT NULL,
  notes TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  search TEXT NOT NULL
) STRICT;
CREATE INDEX milkLotsByDate ON milkLots (date, createdAt, id, search, volumeL);

CREATE TABLE makes (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  recipeName TEXT NOT NULL,
  cultureNotes TEXT NOT NULL,
  rennetMl REAL,
  setTempC REAL,
  cutMinutes REAL,
  cookTempC REAL,
  millingPh REAL,
  notes TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  search TEXT NOT NULL
) STRICT;
CREATE INDEX makesByDate ON makes (date, createdAt, id, search);
CREATE INDEX makesByRecipe ON makes (search, date, createdAt);

CREATE TABLE makeMilks (
  id TEXT PRIMARY KEY,
  makeId TEXT NOT NULL REFERENCES makes ON DELETE CASCADE,
  milkLotId TEXT NOT NULL REFERENCES milkLots,
  litresUsed REAL NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX makeMilksByMake ON makeMilks (makeId);
CREATE INDEX makeMilksByLot ON makeMilks (milkLotId, litresUsed);

CREATE TABLE caves (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  targetTempC REAL,
  targetHumidityMin REAL,
  targetHumidityMax REAL,
  notes TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  search TEXT NOT NULL
) STRICT;
CREATE INDEX cavesByName ON caves (search, id);

CREATE TABLE climateReadings (
  id TEXT PRIMARY KEY,
  caveId TEXT NOT NULL REFERENCES caves ON DELETE CASCADE,
  at TEXT NOT NULL,
  tempC REAL,
  humidityPct REAL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX climateReadingsByCave ON climateReadings (caveId, at, tempC, humidityPct);

CREATE TABLE wheels (
  id TEXT PRIMARY KEY,
  makeId TEXT NOT NULL REFERENCES makes ON DELETE CASCADE,
  caveId TEXT REFERENCES caves ON DELETE SET NULL,
  label TEXT NOT NULL,
  shape TEXT,
  originalMassG REAL NOT NULL,
  formedOn TEXT NOT NULL,
  status TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  search TEXT NOT NULL
) STRICT;
CREATE INDEX wheelsByMake ON wheels (makeId, createdAt, originalMassG);
CREATE INDEX wheelsByCave ON wheels (caveId, formedOn DESC, createdAt, status);
CREATE INDEX wheelsByDate ON wheels (formedOn DESC, createdAt, id, status, search, makeId);
CREATE INDEX wheelsByLabel ON wheels (search);

CREATE TABLE weightRecords (
  id TEXT PRIMARY KEY,
  wheelId TEXT NOT NULL REFERENCES wheels ON DELETE CASCADE,
  at TEXT NOT NULL,
  massG REAL NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX weightRecordsByWheel ON weightRecords (wheelId, at);

-- The two generated columns give a task's target a real foreign key.
CREATE TABLE careTasks (
  id TEXT PRIMARY KEY,
  targetType TEXT NOT NULL,
  targetId TEXT NOT NULL,
  type TEXT NOT NULL,
  dueOn TEXT NOT NULL,
  repeatDays INTEGER,
  state TEXT NOT NULL,
  notify INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  wheelId TEXT AS (iif(targetType = 'wheel', targetId, NULL)) REFERENCES wheels ON DELETE CASCADE,
  caveId TEXT AS (iif(targetType = 'cave', targetId, NULL)) REFERENCES caves ON DELETE CASCADE
) STRICT;
CREATE INDEX careTasksByWheel ON careTasks (wheelId);
CREATE INDEX careTasksByCave ON careTasks (caveId);
CREATE INDEX careTasksOpen ON careTasks (dueOn, createdAt, id) WHERE state = 'open';
CREATE INDEX careTasksToRemind ON careTasks (dueOn) WHERE state = 'open' AND notify = 1;

CREATE TABLE careEvents (
  id TEXT PRIMARY KEY,
  wheelId TEXT REFERENCES wheels ON DELETE CASCADE,
  caveId TEXT REFERENCES caves ON DELETE SET NULL,
  taskId TEXT REFERENCES careTasks ON DELETE SET NULL,
  type TEXT NOT NULL,
  at TEXT NOT NULL,
  note TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX careEventsByWheel ON careEvents (wheelId, at);
CREATE INDEX careEventsByCave ON careEvents (caveId, wheelId, at) WHERE caveId IS NOT NULL;
CREATE INDEX careEventsByTask ON careEvents (taskId) WHERE taskId IS NOT NULL;

CREATE TABLE saltCalcs (
  id TEXT PRIMARY KEY,
  makeId TEXT REFERENCES makes ON DELETE CASCADE,
  wheelId TEXT REFERENCES wheels ON DELETE CASCADE,
  mode TEXT NOT NULL,
  baseMassG REAL NOT NULL,
  pct REAL NOT NULL,
  resultG REAL NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX saltCalcsByMake ON saltCalcs (makeId);
CREATE INDEX saltCalcsByWheel ON saltCalcs (wheelId);

CREATE TABLE observations (
  id TEXT PRIMARY KEY,
  makeId TEXT REFERENCES makes ON DELETE CASCADE,
  wheelId TEXT REFERENCES wheels ON DELETE CASCADE,
  at TEXT NOT NULL,
  text TEXT NOT NULL,
  ph REAL,
  tempC REAL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX observationsByMake ON observations (makeId);
CREATE INDEX observationsByWheel ON observations (wheelId);

CREATE TABLE tastingNotes (
  id TEXT PRIMARY KEY,
  wheelId TEXT NOT NULL REFERENCES wheels ON DELETE CASCADE,
  at TEXT NOT NULL,
  ageDays INTEGER NOT NULL,
  texture TEXT NOT NULL,
  flavour TEXT NOT NULL,
  aroma TEXT NOT NULL,
  score INTEGER,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX tastingNotesByWheel ON tastingNotes (wheelId);

-- The pre-restore copy: one row for each file of its backup. The payload comes last, so that the
-- other columns can be read without it.
CREATE TABLE workspaceSnapshots (
  id TEXT PRIMARY KEY,
  takenAt TEXT NOT NULL,
  reason TEXT NOT NULL,
  part INTEGER NOT NULL UNIQUE,
  bytes INTEGER NOT NULL,
  counts TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  payload TEXT NOT NULL
) STRICT;
`;

// Over the years nearly every wheel is eaten, and the everyday lists want only the rest.
const activeWheelIndexes = `
CREATE INDEX activeWheelsByCave ON wheels (caveId, formedOn DESC, createdAt, id, status)
  WHERE status IN ('pressing', 'brining', 'aging');
CREATE INDEX activeWheelsByDate ON wheels (formedOn DESC, createdAt, id, status, search, makeId)
  WHERE status IN ('pressing', 'brining', 'aging');
DROP INDEX wheelsByCave;
CREATE INDEX wheelsByCave ON wheels (caveId);
`;

// Neither holds records. endedTasks has no foreign key, so that it outlasts a delete that is undone.
const appMemory = `
CREATE TABLE appState (key TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;
INSERT INTO appState SELECT 'unexportedSince', json_quote(strftime('%FT%H:%M:%fZ'))
  WHERE EXISTS (SELECT 1 FROM makes);
CREATE TABLE endedTasks (
  wheelId TEXT NOT NULL,
  taskId TEXT NOT NULL,
  PRIMARY KEY (wheelId, taskId)
) STRICT;
`;

const labelOrderColumn = `
ALTER TABLE wheels ADD COLUMN labelOrder TEXT NOT NULL DEFAULT '';
CREATE INDEX wheelsInLabelOrder ON wheels (labelOrder, id, status, caveId);
DROP INDEX wheelsByDate;
CREATE INDEX wheelsByDate ON wheels (formedOn DESC, labelOrder, id, status, search, makeId, caveId);
DROP INDEX activeWheelsByCave;
CREATE INDEX activeWheelsByCave ON wheels (caveId, formedOn DESC, labelOrder, id, status)
  WHERE status IN ('pressing', 'brining', 'aging');
DROP INDEX activeWheelsByDate;
CREATE INDEX activeWheelsByDate ON wheels (formedOn DESC, labelOrder, id, status, search, makeId, caveId)
  WHERE status IN ('pressing', 'brining', 'aging');
`;

async function fillLabelOrder(connection: Connection): Promise<void> {
  const wheels = await connection.all<{ id: string; label: string }>(
    'SELECT id, label FROM wheels',
    []
  );
  await connection.all(
    'UPDATE wheels SET labelOrder = value ->> 1 FROM json_each(?) WHERE wheels.id = value ->> 0',
    [JSON.stringify(wheels.map(({ id, label }) => [id, labelOrder(label)]))]
  );
}

export type Migration = string | ((connection: Connection) => Promise<void>);

export const MIGRATIONS: Migration[] = [
  firstRelease,
  activeWheelIndexes,
  appMemory,
  labelOrderColumn,
  fillLabelOrder,
];
