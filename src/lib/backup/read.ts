// One backup file, from bytes to its envelope and unchecked records. The cheap refusals come
// first, so that a wrong file is turned away at once.
import isPlainObject from 'lodash/isPlainObject';
import { z } from 'zod';

import { t } from '@/i18n';

import { ENTITIES, type Entity, type Fields, totalOf } from '../entities';
import { timestamp } from '../fieldTypes';
import { pacer } from '../pace';
import { check } from '../problems';
import { APP, MOST_BYTES, MOST_PARTS, MOST_RECORDS, type Part, Refusal, SCHEMA } from './format';

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface BackupFile {
  name: string;
  size: number;
  exportedAt: string;
  part: Part;
  data: Record<Entity, unknown[]>;
  /** Names in the file, outside its records, that this version does not know. */
  unknown: string[];
}

const DECODE_STEP = 256 * 1024;
const MOST_BRACKETS = totalOf(MOST_RECORDS) + 100_000;
const ENVELOPE_KEYS = ['schema', 'exportedAt', 'app', 'appVersion', 'part', 'data'];

const envelope = z.object({
  exportedAt: timestamp,
  part: z
    .object({ index: z.number().int().positive(), of: z.number().int().positive() })
    .refine(({ index, of }) => index <= of)
    .nullish(),
});

export const isObject = (value: unknown): value is Fields => isPlainObject(value);

/** In steps, because on a phone the decoder is JavaScript. It drops a byte-order mark. */
async function decode(bytes: Uint8Array): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const advance = pacer(bytes.length);
  let text = '';
  try {
    for (let start = 0; start < bytes.length; start += DECODE_STEP) {
      text += decoder.decode(bytes.subarray(start, start + DECODE_STEP), { stream: true });
      await advance(DECODE_STEP);
    }
    return text + decoder.decode();
  } catch {
    throw new Refusal(t('backup.refusals.notText'));
  }
}

/** Millions of brackets take seconds to parse, and no backup has them outside its notes. */
function isFloodedWith(bracket: string, text: string): boolean {
  const isFlooded = (json: string) => json.split(bracket, MOST_BRACKETS).length === MOST_BRACKETS;
  return isFlooded(text) && isFlooded(text.replace(/\\./g, '').replace(/"[^"]*"/g, ''));
}

function parse(text: string): unknown {
  if (text.trim() === '') throw new Refusal(t('backup.refusals.empty'));
  if (isFloodedWith('[', text)) throw new Refusal(t('backup.refusals.notOurs'));
  if (isFloodedWith('{', text)) throw new Refusal(t('backup.refusals.flooded'));
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!text.trimStart().startsWith('{')) throw new Refusal(t('backup.refusals.notJson'));
    throw new Refusal(t('backup.refusals.brokenJson'), [(error as SyntaxError).message]);
  }
}

function refuseOtherSchemas(schema: unknown): void {
  if (schema === SCHEMA) return;
  if (schema === undefined) throw new Refusal(t('backup.refusals.noSchema'));
  const isNewer = typeof schema === 'number' && schema > SCHEMA;
  const shown = JSON.stringify(schema).slice(0, 20);
  throw new Refusal(
    t(isNewer ? 'backup.refusals.newerSchema' : 'backup.refusals.otherSchema', { schema: shown })
  );
}

function listsIn(data: Fields): BackupFile['data'] {
  for (const entity of ENTITIES) {
    const records = data[entity];
    const limit = MOST_RECORDS[entity];
    if (Array.isArray(records) && records.length > limit) {
      throw new Refusal(t('backup.refusals.overLimit', { entity, found: records.length, limit }));
    }
  }
  const missing = ENTITIES.filter((entity) => !Array.isArray(data[entity]));
  if (missing.length > 0) {
    throw new Refusal(t('backup.refusals.missingList', { names: missing.join(', ') }));
  }
  return data as BackupFile['data'];
}

export function readBackupText(text: string, name: string, size: number): BackupFile {
  const json = parse(text);
  if (!isObject(json) || json.app !== APP) throw new Refusal(t('backup.refusals.notOurs'));
  refuseOtherSchemas(json.schema);

  const head = check(envelope, json);
  if (head.problems) {
    const lines = Object.entries(head.problems).map(([field, problem]) => `${field}: ${problem}`);
    throw new Refusal(t('backup.refusals.envelope'), lines);
  }
  const part = head.value.part ?? { index: 1, of: 1 };
  if (part.of > MOST_PARTS)
    throw new Refusal(t('backup.refusals.tooManyParts', { of: part.of, limit: MOST_PARTS }));
  const data = isObject(json.data) ? json.data : {};
  return {
    name,
    size,
    exportedAt: head.value.exportedAt,
    part,
    data: listsIn(data),
    unknown: [
      ...Object.keys(json).filter((key) => !ENVELOPE_KEYS.includes(key)),
      ...Object.keys(data).filter((key) => !ENTITIES.includes(key as Entity)),
    ],
  };
}

function refuseIfTooLarge(bytes: number): void {
  if (bytes <= MOST_BYTES) return;
  throw new Refusal(t('backup.refusals.tooLarge', { bytes, limit: MOST_BYTES }));
}

export async function readBackupFile(file: PickedFile): Promise<BackupFile> {
  refuseIfTooLarge(file.size);
  // A provider that streams its files may report a size of 0.
  const bytes = await file.bytes();
  refuseIfTooLarge(bytes.length);
  return readBackupText(await decode(bytes), file.name, bytes.length);
}
