// Adds to the workspace what it lacks of one family in the kept copy. Rows come exactly as they were
// stored, so this goes past the entities' saves: nothing is stamped, and nothing follows.
import chunk from 'lodash/chunk';
import map from 'lodash/map';
import stubTrue from 'lodash/stubTrue';

import type { Session } from '@/db/database';
import { findLots } from '@/db/milkLots';
import { idsAmong } from '@/db/records';
import { writeRows } from '@/db/rowWrites';
import { t } from '@/i18n';
import type { Family } from '@/lib/backup/families';
import { lackingOf } from '@/lib/backup/lacking';
import type { Located } from '@/lib/backup/lineage';
import { describeParts } from '@/lib/backup/naming';
import { formatDay } from '@/lib/days';
import { byEntity, ENTITIES } from '@/lib/entities';
import { litres, lotName } from '@/lib/figures';
import { groupedBy } from '@/lib/grouped';
import { RuleError } from '@/lib/problems';
import { nameOfRecords } from '@/lib/recordNames';

import type { Outcome } from './action';

const BATCH = 2000;

export async function whatWouldCome(session: Session, family: Family): Promise<Located[]> {
  const candidatesOf = groupedBy(lackingOf(family, stubTrue), 'entity');
  const present = byEntity(() => new Set<string>());
  for (const entity of ENTITIES) {
    present[entity] = new Set(
      await idsAmong(
        session,
        entity,
        candidatesOf(entity).map(({ record }) => record.id)
      )
    );
  }
  return lackingOf(family, ({ entity, record }) => !present[entity].has(record.id));
}

export async function bringBack(session: Session, family: Family): Promise<Outcome> {
  const coming = await whatWouldCome(session, family);
  const comingOf = groupedBy(coming, 'entity');
  for (const entity of ENTITIES) {
    for (const batch of chunk(comingOf(entity), BATCH))
      await writeRows(session, entity, map(batch, 'record'));
  }

  const lots = await findLots(
    session,
    comingOf('makeMilks').map(({ record }) => String(record.milkLotId))
  );
  const overdrawn = lots.find((lot) => lot.left.lt(0));
  if (overdrawn) {
    throw new RuleError(
      t('backup.bring.overdrawn', {
        lot: lotName(overdrawn),
        day: formatDay(overdrawn.date),
        short: litres(overdrawn.left.neg()),
      })
    );
  }
  const { entity, record } = family.root;
  const what =
    coming[0]?.record === record ? nameOfRecords(entity, [record]) : describeParts(coming);
  return { summary: t('backup.bring.done', { what }) };
}
