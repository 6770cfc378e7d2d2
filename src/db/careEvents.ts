// Care that was given. A cave's own events are those that belong to no wheel.
import type { CareType } from '@/lib/model';

import type { Session } from './database';
import { draftOf, type DraftRequest, type Owner, type Page, paged, selectRecords } from './records';

export const OF_CAVE_ALONE = 'caveId = ?1 AND wheelId IS NULL';

export const listCareEvents = (session: Session, owner: Owner, page: Page) =>
  selectRecords(
    session,
    'careEvents',
    `WHERE ${owner.kind === 'cave' ? OF_CAVE_ALONE : 'wheelId = ?1'}
     ORDER BY at DESC, rowid DESC ${paged(page)}`,
    owner.id
  );

export const likeliestCare = ({ caveId }: DraftRequest): CareType => (caveId ? 'inspect' : 'turn');

export const draftCareEvent = (session: Session, request: DraftRequest) =>
  draftOf(session, 'careEvents', request, async () => ({
    wheelId: request.wheelId ?? null,
    caveId: request.caveId ?? null,
    taskId: null,
    type: likeliestCare(request),
    at: session.now,
    note: '',
  }));
