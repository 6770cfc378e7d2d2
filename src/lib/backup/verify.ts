// Checks a whole backup against the model: each record, then ids, references and milk use across
// all of its files. Only what passes here can be restored.
import isString from 'lodash/isString';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import upperFirst from 'lodash/upperFirst';
import { z } from 'zod';

import { t } from '@/i18n';
import { formatDay } from '@/lib/days';
import { excerpt } from '@/lib/excerpt';
import { litres, lotName } from '@/lib/figures';

import {
  byEntity,
  type Entity,
  type Fields,
  FIELDS,
  idThrough,
  REFERENCES,
  schemaOf,
  type Workspace,
  workspaceOf,
} from '../entities';
import { groupedBy } from '../grouped';
import { litresLeft } from '../milkUse';
import { eachBatch, type OnProgress } from '../pace';
import { check } from '../problems';
import { ProblemList, Refusal } from './format';
import { describeMissing, missingParts } from './parts';
import { type BackupFile, isObject } from './read';

export interface Backup {
  name: string;
  size: number;
  exportedAt: string;
  workspace: Workspace;
  /** Fields and lists that this version does not know, and so does not restore. */
  unknown: string[];
}

const KNOWN_FIELDS = byEntity((entity) => new Set(FIELDS[entity]));

/** Compiling costs a few milliseconds, and repays them many times over on a phone's interpreter. */
const compiledSchemaOf = memoize((entity: Entity) => z.compile(schemaOf(entity)));

/** The record is unchecked, so any part of it may be anything. */
function placeOf(entity: Entity, record: unknown, position: number) {
  const { id, recipeName, label, name, source } = isObject(record) ? record : ({} as Fields);
  const ownName = [recipeName, label, name, source].find(isString);
  return {
    entity,
    id: isString(id) && id ? id.slice(0, 64) : t('backup.position', { number: position + 1 }),
    name: ownName && `${upperFirst(t(`singular.${entity}`))} ${excerpt(ownName.slice(0, 80), 40)}`,
  };
}

function checkMilkUse({ milkLots, makeMilks }: Workspace, problems: ProblemList): void {
  const usesOf = groupedBy(makeMilks, 'milkLotId');
  for (const lot of milkLots) {
    const uses = usesOf(lot.id);
    const left = litresLeft(lot, uses);
    if (left.gte(0)) continue;
    problems.add(
      {
        name: `${lotName(lot)}, ${formatDay(lot.date)}`,
        entity: 'makeMilks',
        id: uses.at(-1)?.id ?? '',
        field: 'litresUsed',
      },
      t('problems.overdrawn', {
        lot: lot.id,
        volume: litres(lot.volumeL),
        used: litres(left.neg().plus(lot.volumeL)),
      })
    );
  }
}

/** SQLite does not notice damage inside a value, and a backup of such a record would be refused. */
export async function fitsModel(workspace: Workspace): Promise<boolean> {
  let fits = true;
  await eachBatch(workspace, (entity, records) => {
    fits &&= records.every((record) => compiledSchemaOf(entity).safeParse(record).success);
  });
  return fits;
}

export async function verifyBackup(files: BackupFile[], onProgress?: OnProgress): Promise<Backup> {
  const [first] = files;
  const missing = missingParts(files);
  if (!first || missing.length > 0) throw new Refusal(describeMissing(missing));

  const problems = new ProblemList();
  const unknown = new Set(files.flatMap((file) => file.unknown));
  const ids = byEntity(() => new Set<unknown>());
  const accepted = byEntity<unknown[]>(() => []);

  const verify = (entity: Entity, record: unknown, position: number) => {
    const report = (field: string, problem: string) =>
      problems.add({ ...placeOf(entity, record, position), field }, problem);
    if (!isObject(record)) return report('id', t('problems.notRecord'));

    const checked = check(compiledSchemaOf(entity), record);
    if (checked.problems) Object.entries(checked.problems).forEach((found) => report(...found));
    else accepted[entity].push(checked.value);

    // A faulty record's id still counts, so that its children are not blamed too.
    if (record.id && ids[entity].has(record.id)) report('id', t('problems.duplicate'));
    ids[entity].add(record.id);

    // Parents come first, so every id that may be referred to has been seen by now.
    for (const reference of REFERENCES[entity]) {
      const { field, to } = reference;
      const id = idThrough(reference, record);
      if (id == null || checked.problems?.[field] || ids[to].has(id)) continue;
      report(field, t('problems.reference', { entity: to, id: String(id) }));
    }
    for (const field in record) {
      if (!KNOWN_FIELDS[entity].has(field)) unknown.add(`${entity}.${field}`);
    }
  };

  await eachBatch(
    workspaceOf((entity) => files.flatMap((file) => file.data[entity])),
    (entity, records, offset) =>
      records.forEach((record, index) => verify(entity, record, offset + index)),
    { onProgress }
  );
  const workspace = workspaceOf((entity) => accepted[entity]);
  checkMilkUse(workspace, problems);
  problems.refuseIfAny();

  const { name, exportedAt } = first;
  return { name, exportedAt, size: sumBy(files, 'size'), workspace, unknown: [...unknown] };
}
