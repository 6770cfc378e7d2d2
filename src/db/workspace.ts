// The workspace as a whole: read for a backup, or replaced by one. Both go in batches, which keeps
// each message to SQLite small and lets the screen draw between them.
import partition from 'lodash/partition';

import {
  byEntity,
  ENTITIES,
  type Entity,
  FIELDS,
  type Fields,
  type Workspace,
  workspaceOf,
} from '@/lib/entities';
import { eachBatch, type OnProgress, pacer, progressBetween } from '@/lib/pace';

import type { Session } from './database';
import { asRecords, IN_LIST } from './records';
import { writeRows } from './rowWrites';

const BATCH = 2000;

export const recordsRevision = async (session: Session) => session.revisions.records;

export const revisionsOf = async (session: Session) => session.revisions;

export const holdsRecords = async (session: Session) =>
  (await session.count(
    `SELECT ${['makes', 'milkLots', 'caves'].map((table) => `EXISTS (SELECT 1 FROM ${table})`).join(' OR ')}`
  )) === 1;

export const isIntact = async (session: Session) =>
  (await session.first<{ quick_check: string }>('PRAGMA quick_check(1)'))?.quick_check === 'ok';

/** SQLite's own JSON keeps 15 digits, which changes some numbers. This is exact from 1e-80 to 1e80. */
const inFull = (column: string) =>
  `json(iif(${column} IS NULL, NULL, format('%!.20g', ${column})))`;

/** A range of rows as one JSON text, which reaches JavaScript much sooner than the rows would. */
async function batchQuery(session: Session, entity: Entity): Promise<string> {
  const reals = await session.all<{ name: string }>(
    `SELECT name FROM pragma_table_info(?) WHERE type = 'REAL'`,
    entity
  );
  const pairs = FIELDS[entity].map(
    (field) => `'${field}', ${reals.some(({ name }) => name === field) ? inFull(field) : field}`
  );
  return `SELECT json_group_array(json_object(${pairs.join(', ')})) AS json
    FROM (SELECT * FROM ${entity} WHERE rowid > ? AND rowid <= ? ORDER BY rowid)`;
}

export async function readWorkspace(session: Session, onProgress?: OnProgress): Promise<Workspace> {
  const lastRows = byEntity(() => 0);
  let total = 0;
  for (const entity of ENTITIES) {
    lastRows[entity] = await session.count(`SELECT max(rowid) FROM ${entity}`);
    total += lastRows[entity];
  }

  const lists = byEntity<unknown[]>(() => []);
  const advance = pacer(total, onProgress);
  for (const entity of ENTITIES) {
    const sql = await batchQuery(session, entity);
    for (let after = 0; after < lastRows[entity]; after += BATCH) {
      const batch = await session.first<{ json: string }>(sql, after, after + BATCH);
      lists[entity].push(...asRecords(entity, JSON.parse(batch?.json ?? '[]') as Fields[]));
      await advance(Math.min(BATCH, lastRows[entity] - after));
    }
  }
  return workspaceOf((entity) => lists[entity]);
}

export async function replaceWorkspace(
  session: Session,
  workspace: Workspace,
  onProgress?: OnProgress
): Promise<void> {
  const schema = await session.all<{ type: string; sql: string }>(
    `SELECT type, sql FROM sqlite_schema WHERE sql IS NOT NULL AND tbl_name ${IN_LIST} ORDER BY rowid`,
    JSON.stringify(ENTITIES)
  );
  const [tables, indexes] = partition(schema, { type: 'table' });

  // Under foreign keys, DELETE unpicks every index a row at a time. Dropping frees whole pages, and
  // an index is built faster from a full table than kept up while the table fills.
  for (const entity of [...ENTITIES].reverse()) await session.run(`DROP TABLE ${entity}`);
  for (const { sql } of tables) await session.run(sql);
  await eachBatch(workspace, (entity, records) => writeRows(session, entity, records), {
    onProgress: progressBetween(onProgress, 0, 0.8),
    size: BATCH,
  });
  const advance = pacer(indexes.length, progressBetween(onProgress, 0.8, 1));
  for (const { sql } of indexes) {
    await session.run(sql);
    await advance(1);
  }
}
