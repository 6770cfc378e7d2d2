// What a transaction did to the records, cascades included. Temporary triggers note each row as it
// was and as it became, after https://sqlite.org/undoredo.html. Nothing of this reaches the file.
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import { type AnyRecord, ENTITIES, type Entity, type Fields, FIELDS } from '@/lib/entities';

import type { Connection } from './database';
import { asRecords } from './records';

export interface RowChange {
  entity: Entity;
  /** Null for a row that was added. */
  before: AnyRecord | null;
  /** Null for a row that was deleted. */
  after: AnyRecord | null;
  /** Its place among the table's rows, which orders those added together. */
  rowid: number;
}

type Side = 'old' | 'new';
type LogEntry = Fields & { entity: Entity; side: Side; place: number };

const SIDES_OF: Record<string, Side[]> = {
  INSERT: ['new'],
  UPDATE: ['old', 'new'],
  DELETE: ['old'],
};

// Untyped columns hold any entity's values exactly, which SQL's JSON would not.
const slots = (count: number) => range(count).map((index) => `value${index}`);

function triggersOf(entity: Entity): string[] {
  const fields = FIELDS[entity];
  const note = (side: Side) =>
    `INSERT INTO changeLog (entity, side, place, ${slots(fields.length)})
     VALUES ('${entity}', '${side}', ${side}.rowid, ${fields.map((field) => `${side}.${field}`)});`;
  return Object.entries(SIDES_OF).map(
    ([event, sides]) =>
      `CREATE TEMP TRIGGER IF NOT EXISTS ${entity}_${event} AFTER ${event} ON main.${entity}
       BEGIN ${sides.map(note).join(' ')} END`
  );
}

const MOST_FIELDS = Math.max(...ENTITIES.map((entity) => FIELDS[entity].length));
const START_LOG = [
  `CREATE TEMP TABLE IF NOT EXISTS changeLog (entity, side, place, ${slots(MOST_FIELDS)})`,
  ...ENTITIES.flatMap(triggersOf),
].join(';');

/** Run for every change, since a restore drops the tables and their triggers with them. */
export const startChangeLog = (connection: Connection) => connection.exec(START_LOG);

function recordIn(entry: LogEntry): AnyRecord {
  const pairs = FIELDS[entry.entity].map((field, index) => [field, entry[`value${index}`]]);
  return asRecords(entry.entity, [Object.fromEntries(pairs)])[0] as AnyRecord;
}

/** One change for each row that ended up different, however often it was written. */
export async function takeChanges(connection: Connection): Promise<RowChange[]> {
  const log = await connection.all<LogEntry>('SELECT * FROM changeLog ORDER BY rowid', []);
  await connection.exec('DELETE FROM changeLog');

  const changes = new Map<string, RowChange>();
  for (const entry of log) {
    const { entity, side, place } = entry;
    const record = recordIn(entry);
    const key = `${entity} ${record.id}`;
    const first = changes.get(key) ?? {
      entity,
      rowid: place,
      before: side === 'old' ? record : null,
    };
    changes.set(key, { ...first, after: side === 'new' ? record : null });
  }
  return [...changes.values()].filter(({ before, after }) => !isEqual(before, after));
}
