// Tasks as lists read them: those of one due date, type and cave together, in label order.
import sortedUniqBy from 'lodash/sortedUniqBy';

import { groupedBy } from '@/lib/grouped';
import type { CareTask } from '@/lib/model';

import type { Session } from './database';
import { limitedTo, type RowRange } from './paging';
import { IN_LIST, type Owner } from './records';
import { ownedBy } from './tasks';

export type ListedTask = Pick<CareTask, 'id' | 'type' | 'dueOn' | 'repeatDays' | 'state'> & {
  targetName: string;
  recipeName: string | null;
  caveName: string | null;
};

export interface TaskGroup {
  id: string;
  dueOn: string;
  tasks: ListedTask[];
}

export interface TaskFilter {
  /** With none, everyone's. */
  owner: Owner | null;
  /** Listed even though they are no longer open. */
  kept: Set<string>;
}

export async function listTaskGroups(
  session: Session,
  { owner, kept }: TaskFilter,
  range: RowRange
): Promise<TaskGroup[]> {
  const { condition, params } = ownedBy(owner);
  const tasks = await session.all<ListedTask & { groupId: string }>(
    `WITH listed AS MATERIALIZED (
       SELECT task.*, label, labelOrder, makeId, coalesce(wheels.caveId, task.caveId) AS placeId,
         concat_ws(' ', dueOn, type, wheels.caveId, iif(wheels.id IS NULL, task.id, '')) AS groupId
       FROM (
         SELECT * FROM careTasks WHERE state = 'open' AND ${condition}
         UNION ALL SELECT * FROM careTasks WHERE state != 'open' AND id ${IN_LIST}
       ) AS task LEFT JOIN wheels ON wheels.id = wheelId
     )
     SELECT listed.id, groupId, type, dueOn, repeatDays, state, coalesce(label, name) AS targetName,
       (SELECT recipeName FROM makes WHERE id = makeId) AS recipeName,
       iif(label NOT NULL, name, NULL) AS caveName
     FROM listed LEFT JOIN caves ON caves.id = placeId
     WHERE groupId IN (SELECT DISTINCT groupId FROM listed ORDER BY 1 ${limitedTo(range)})
     ORDER BY groupId, labelOrder, listed.createdAt, listed.id`,
    ...params,
    JSON.stringify([...kept])
  );
  const tasksOf = groupedBy(tasks, 'groupId');
  return sortedUniqBy(tasks, 'groupId').map(({ groupId, dueOn }) => ({
    id: groupId,
    dueOn,
    tasks: tasksOf(groupId),
  }));
}
