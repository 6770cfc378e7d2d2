// The kept copy as families: a make, a lot or a cave with all that belongs to it, each set beside
// the workspace as it is now.
import compact from 'lodash/compact';
import once from 'lodash/once';
import orderBy from 'lodash/orderBy';
import upperFirst from 'lodash/upperFirst';

import { t } from '@/i18n';
import type { AnyRecord, Entity, RecordOf, Workspace } from '@/lib/entities';
import { fold } from '@/lib/fold';
import { eachBatch } from '@/lib/pace';
import { ownName } from '@/lib/recordNames';

import { type Index, indexed, type Located, rootOf, standingIn } from './lineage';
import { describeChanges, describeParts } from './naming';

const ROOTS: Entity[] = ['makes', 'milkLots', 'caves'];
const MARKS = ['onlyHere', 'moreHere', 'different', 'lessHere', null] as const;
const CHANGES_NAMED = 3;

export class Family {
  readonly id: string;
  /** The root first. */
  readonly members: Located[] = [];
  readonly missing: Located[] = [];
  readonly different: Located[] = [];
  /** In the workspace, but not in the copy. */
  readonly newer: Located[] = [];

  constructor(
    readonly root: Located,
    readonly copy: Index,
    readonly current: Index
  ) {
    this.id = `${root.entity} ${root.record.id}`;
  }

  recordsOf<E extends Entity>(entity: E): RecordOf<E>[] {
    return this.members.flatMap((member) =>
      member.entity === entity ? [member.record as RecordOf<E>] : []
    );
  }

  get mark(): (typeof MARKS)[number] {
    if (this.missing[0]?.record === this.root.record) return 'onlyHere';
    if (this.missing.length > 0) return 'moreHere';
    if (this.different.length > 0) return 'different';
    return this.newer.length > 0 ? 'lessHere' : null;
  }

  get findings(): string[] {
    const changes = this.different
      .slice(0, CHANGES_NAMED)
      .flatMap((each) => describeChanges(this.copy, this.current, each));
    const moreChanged = describeParts(this.different.slice(CHANGES_NAMED));
    const newer = describeParts(this.newer);
    return compact([
      upperFirst(describeParts(this.missing)),
      ...changes,
      moreChanged && t('backup.copy.alsoDifferent', { records: moreChanged }),
      newer && t('backup.copy.onlyNow', { records: newer }),
    ]);
  }

  /** What a search looks in: its name and its wheels' labels. */
  readonly searchText = once(() =>
    fold(this.members.flatMap(({ entity, record }) => ownName(entity, record) ?? []).join('\n'))
  );
}

/** Every make, and the lots and caves that differ. Those that differ come first, then the newest. */
export async function familiesOf(kept: Workspace, now: Workspace): Promise<Family[]> {
  const [copy, current] = [await indexed(kept), await indexed(now)];
  const families = new Map<AnyRecord | undefined, Family>();
  await eachBatch(kept, (entity, records) => {
    for (const record of records) {
      const located = { entity, record };
      if (ROOTS.includes(entity)) families.set(record, new Family(located, copy, current));
      const family = families.get(rootOf(copy, located).record);
      const standing = standingIn([current], located);
      family?.members.push(located);
      if (standing !== 'same') family?.[standing].push(located);
    }
  });
  await eachBatch(now, (entity, records) => {
    for (const record of records.filter(({ id }) => !copy[entity].has(id))) {
      const root = rootOf(current, { entity, record });
      families.get(copy[root.entity].get(root.record.id))?.newer.push({ entity, record });
    }
  });
  return orderBy(
    [...families.values()].filter(({ root, mark }) => mark || root.entity === 'makes'),
    [
      ({ mark }) => mark === null,
      ({ root }) => ROOTS.indexOf(root.entity),
      ({ mark }) => MARKS.indexOf(mark),
      'root.record.date',
    ],
    ['asc', 'asc', 'asc', 'desc']
  ) as Family[];
}
