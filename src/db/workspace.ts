// The workspace as a whole: read for a backup, or replaced by one. Both go in batches, which keeps
// each message to SQLite small and lets the screen draw between them.
import { byEntity, ENTITIES, type Workspace, workspaceOf } from '@/lib/entities';
import { eachBatch, type OnProgress, pacer } from '@/lib/pace';

import type { Session } from './database';
import { selectRecords, writeRecords } from './records';

const BATCH = 2000;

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
    for (let after = 0; after < lastRows[entity]; after += BATCH) {
      const batch = 'WHERE rowid > ? AND rowid <= ? ORDER BY rowid';
      lists[entity].push(...(await selectRecords(session, entity, batch, after, after + BATCH)));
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
  for (const entity of [...ENTITIES].reverse()) await session.run(`DELETE FROM ${entity}`);
  await eachBatch(workspace, (entity, records) => writeRecords(session, entity, records), {
    onProgress,
    size: BATCH,
  });
}
