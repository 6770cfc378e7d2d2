// Long jobs run in short stretches, so that the screen can draw their progress.
import {
  type AnyRecord,
  countsOf,
  ENTITIES,
  type Entity,
  totalOf,
  type Workspace,
} from './entities';

/** Told how far a job has come, from 0 to 1. */
export type OnProgress = (done: number) => void;

const STRETCH_MS = 50;
const BATCH = 500;

/** Await the result between small steps. It pauses only once a stretch has been used up. */
export function pacer(total: number, onProgress?: OnProgress): (steps: number) => Promise<void> {
  let done = 0;
  let stretchStart = Date.now();
  return async (steps) => {
    done += steps;
    if (Date.now() - stretchStart < STRETCH_MS) return;
    onProgress?.(done / total);
    await new Promise((resolve) => setTimeout(resolve));
    stretchStart = Date.now();
  };
}

/** Visits every record, parents first, in batches with pauses between them. */
export async function eachBatch(
  workspace: Workspace,
  visit: (entity: Entity, records: AnyRecord[], offset: number) => void | Promise<void>,
  { onProgress, size = BATCH }: { onProgress?: OnProgress; size?: number } = {}
): Promise<void> {
  const advance = pacer(totalOf(countsOf(workspace)), onProgress);
  for (const entity of ENTITIES) {
    for (let offset = 0; offset < workspace[entity].length; offset += size) {
      const records = workspace[entity].slice(offset, offset + size);
      await visit(entity, records, offset);
      await advance(records.length);
    }
  }
}

/** Progress for the stretch of a larger job that runs from `start` to `end`. */
export const progressBetween =
  (onProgress: OnProgress | undefined, start: number, end: number): OnProgress =>
  (done) =>
    onProgress?.(start + done * (end - start));
