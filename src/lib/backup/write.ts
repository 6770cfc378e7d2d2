// A workspace as backup text: one file if it fits the import limits, and otherwise a numbered set
// in which every file does. Records are serialised in batches, and the batches packed into files.
import compact from 'lodash/compact';

import { wallTime } from '../days';
import { type AnyRecord, byEntity, ENTITIES, type Entity, type Workspace } from '../entities';
import { eachBatch, type OnProgress } from '../pace';
import { APP, MOST_BYTES, MOST_RECORDS, type Part, SCHEMA } from './format';

export interface Stamp {
  exportedAt: string;
  appVersion: string;
}

export interface BackupText {
  /** Joined, they are the file. Left apart, they keep a large set from being in memory twice. */
  pieces: string[];
  bytes: number;
}

interface Batch {
  entity: Entity;
  records: AnyRecord[];
  /** The records, without the brackets of their list. */
  json: string;
  bytes: number;
}

/** A batch that fits nowhere is halved until it is this small, so that files end up nearly full. */
const SMALL_BATCH_BYTES = 256 * 1024;
const WIDEST_PART: Part = { index: 999_999, of: 999_999 };

const utf8Length = (text: string): number => new TextEncoder().encode(text).length;

const withCommas = (items: (string | string[])[]): string[] =>
  items.flatMap((item) => [',', item].flat()).slice(1);

function serialise(entity: Entity, records: AnyRecord[]): Batch {
  const json = JSON.stringify(records).slice(1, -1);
  return { entity, records, json, bytes: utf8Length(json) };
}

class Contents {
  private readonly lists = byEntity<string[]>(() => []);
  private readonly counts = byEntity(() => 0);
  private bytes = 0;

  /** Adds the batch if the records then stay within `room` bytes and their limit. */
  take({ entity, records, json, bytes }: Batch, room: number): boolean {
    const comma = this.counts[entity] > 0 ? 1 : 0;
    if (this.bytes + comma + bytes > room) return false;
    if (this.counts[entity] + records.length > MOST_RECORDS[entity]) return false;
    this.lists[entity].push(json);
    this.counts[entity] += records.length;
    this.bytes += comma + bytes;
    return true;
  }

  toFile(stamp: Stamp, part?: Part): BackupText {
    const { exportedAt, appVersion } = stamp;
    const head = JSON.stringify({ schema: SCHEMA, exportedAt, app: APP, appVersion, part });
    const wrap = (listOf: (entity: Entity) => string[]) => [
      `${head.slice(0, -1)},"data":{`,
      ...withCommas(ENTITIES.map((entity) => [`"${entity}":[`, ...listOf(entity), ']'])),
      '}}',
    ];
    return {
      pieces: wrap((entity) => withCommas(this.lists[entity])),
      bytes: utf8Length(wrap(() => []).join('')) + this.bytes,
    };
  }
}

const roomIn = (stamp: Stamp, part?: Part) => MOST_BYTES - new Contents().toFile(stamp, part).bytes;

function packSet(batches: Batch[], room: number): Contents[] {
  const files: Contents[] = [];
  const place = (batch: Batch): void => {
    if (files.some((file) => file.take(batch, room))) return;
    const { entity, records } = batch;
    if (batch.bytes > SMALL_BATCH_BYTES && records.length > 1) {
      const half = Math.floor(records.length / 2);
      place(serialise(entity, records.slice(0, half)));
      place(serialise(entity, records.slice(half)));
      return;
    }
    const fresh = new Contents();
    fresh.take(batch, Infinity);
    files.push(fresh);
  };
  batches.forEach(place);
  return files;
}

export async function writeBackup(
  workspace: Workspace,
  stamp: Stamp,
  onProgress?: OnProgress
): Promise<BackupText[]> {
  const batches: Batch[] = [];
  await eachBatch(workspace, (entity, records) => void batches.push(serialise(entity, records)), {
    onProgress,
  });

  const whole = new Contents();
  const room = roomIn(stamp);
  if (batches.every((batch) => whole.take(batch, room))) return [whole.toFile(stamp)];

  return packSet(batches, roomIn(stamp, WIDEST_PART)).map((file, position, files) =>
    file.toFile(stamp, { index: position + 1, of: files.length })
  );
}

/** The local date and time, as file names carry it: "2027-01-06-0800". */
export const fileTime = (instant: string): string =>
  wallTime(instant).replace('T', '-').replace(':', '');

export function backupFileName(exportedAt: string, { index, of }: Part, kind?: 'previous'): string {
  return `${compact([APP, kind, fileTime(exportedAt), of > 1 && `part-${index}-of-${of}`]).join('-')}.json`;
}
