// Saved salt calculations.
import { sum } from '@/lib/decimal';

import type { Session } from './database';
import { draftOf, type DraftRequest, type Owner, type Page, paged, selectRecords } from './records';

export const listSaltCalcs = (session: Session, owner: Owner, page: Page) =>
  selectRecords(
    session,
    'saltCalcs',
    `WHERE ${owner.kind}Id = ? ORDER BY createdAt DESC, id ${paged(page)}`,
    owner.id
  );

/** The cheese mass starts as that of the wheel, or of all the make's wheels. */
export const draftSaltCalc = (session: Session, request: DraftRequest) =>
  draftOf(session, 'saltCalcs', request, async () => {
    const { makeId = null, wheelId = null } = request;
    const wheels = await selectRecords(
      session,
      'wheels',
      'WHERE id = ? OR makeId = ?',
      wheelId,
      makeId
    );
    const massG = sum(wheels.map((wheel) => wheel.originalMassG)).toNumber();
    return {
      makeId,
      wheelId,
      mode: 'dry' as const,
      baseMassG: massG || null,
      pct: null,
      resultG: 0,
    };
  });
