// New wheels' defaults, and what else must follow when a wheel is saved.
import min from 'lodash/min';

import { t } from '@/i18n';
import { dayOf, formatDay } from '@/lib/days';
import { doubtWheel } from '@/lib/doubts';
import { isActive, type Make, type Wheel } from '@/lib/model';
import { RuleError } from '@/lib/problems';
import { firstLabel, labelAfter, recipeInitial } from '@/lib/wheelLabels';
import { yieldOf } from '@/lib/yield';

import type { Session } from './database';
import { draftOf, type DraftRequest, findRecord, putRecord, selectRecords } from './records';
import { refreshTastingAges } from './tastings';

async function labelForFirstWheel(session: Session, make: Make): Promise<string> {
  const initial = recipeInitial(make.recipeName);
  // ":" sorts just after "9", so this range is the labels that have a digit after the initial.
  const highest = await session.count(
    `SELECT max(CAST(substr(search, 2, 6) AS INTEGER)) FROM wheels WHERE search >= ? AND search < ?`,
    `${initial}0`,
    `${initial}:`
  );
  return firstLabel(initial, highest + 1);
}

/** A new wheel takes after its make's last one, or else goes where the last wheel went. */
export async function draftWheel(session: Session, request: DraftRequest) {
  if (request.id) return findRecord(session, 'wheels', request.id);
  const [make] = request.makeId
    ? await selectRecords(session, 'makes', 'WHERE id = ?', request.makeId)
    : await selectRecords(session, 'makes', 'ORDER BY date DESC, createdAt DESC LIMIT 1');
  if (!make) return null;

  const lastOfMake = 'WHERE makeId = ? ORDER BY createdAt DESC, rowid DESC LIMIT 1';
  const [sibling] = await selectRecords(session, 'wheels', lastOfMake, make.id);
  const [newest] = await selectRecords(session, 'wheels', 'ORDER BY formedOn DESC LIMIT 1');
  const caves = await session.all<{ id: string }>('SELECT id FROM caves LIMIT 2');
  const usualCave = newest?.caveId ?? (caves.length === 1 ? caves[0]?.id : null);

  return draftOf(session, 'wheels', {}, async () => ({
    makeId: make.id,
    caveId: sibling ? sibling.caveId : (usualCave ?? null),
    label: sibling ? labelAfter(sibling.label) : await labelForFirstWheel(session, make),
    shape: sibling?.shape ?? null,
    originalMassG: null,
    formedOn: sibling?.formedOn ?? make.date,
    status: sibling && isActive(sibling.status) ? sibling.status : 'aging',
  }));
}

export async function questionWheel(session: Session, wheel: Wheel): Promise<string | null> {
  const milk = await selectRecords(session, 'makeMilks', 'WHERE makeId = ?', wheel.makeId);
  const stored = await selectRecords(session, 'wheels', 'WHERE makeId = ?', wheel.makeId);
  if (
    stored.some(({ id, originalMassG }) => id === wheel.id && originalMassG === wheel.originalMassG)
  ) {
    return null;
  }
  const after = [...stored.filter(({ id }) => id !== wheel.id), wheel];
  return doubtWheel(wheel.originalMassG, yieldOf(milk, stored), yieldOf(milk, after));
}

async function refuseIfRecordedEarlier(session: Session, { id, formedOn }: Wheel): Promise<void> {
  const earliest = 'WHERE wheelId = ? ORDER BY at LIMIT 1';
  const weighings = await selectRecords(session, 'weightRecords', earliest, id);
  const tastings = await selectRecords(session, 'tastingNotes', earliest, id);
  const day = min([...weighings.map(({ at }) => at), ...tastings.map(({ at }) => dayOf(at))]);
  if (day && day < formedOn)
    throw new RuleError(t('wheels.afterRecords', { day: formatDay(day) }), 'formedOn');
}

export async function saveWheel(session: Session, wheel: Wheel): Promise<void> {
  const stored = await findRecord(session, 'wheels', wheel.id);
  await putRecord(session, 'wheels', wheel);
  if (!stored) return;

  if (wheel.formedOn > stored.formedOn) await refuseIfRecordedEarlier(session, wheel);
  if (stored.formedOn !== wheel.formedOn) await refreshTastingAges(session, wheel);
  if (stored.status !== wheel.status && !isActive(wheel.status)) {
    await session.run(
      `UPDATE careTasks SET state = 'skipped', updatedAt = ? WHERE wheelId = ? AND state = 'open'`,
      session.now,
      wheel.id
    );
  }
}
