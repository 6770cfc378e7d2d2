// Which open task a piece of newly logged care completes.
import compact from 'lodash/compact';
import find from 'lodash/find';
import map from 'lodash/map';
import partition from 'lodash/partition';

import type { Session } from '@/db/database';
import { openTasksOf } from '@/db/tasks';
import { dayOf, daysBetween } from '@/lib/days';
import { groupedBy } from '@/lib/grouped';
import type { CareEvent, CareTask } from '@/lib/model';

/** A task due this soon after the care is completed only if the person says so. */
const MOST_DAYS_EARLY = 3;

export interface Settlement {
  event: CareEvent;
  task: CareTask;
  on: string;
  isEarly: boolean;
}

/** The event's own task or else, of its type and wheel or cave, the one that is due first. */
export async function settlementsOf(session: Session, events: CareEvent[]): Promise<Settlement[]> {
  const [onWheels, onCaves] = partition(events, 'wheelId');
  const ofWheel = groupedBy(
    await openTasksOf(session, 'wheel', compact(map(onWheels, 'wheelId'))),
    'targetId'
  );
  const ofCave = groupedBy(
    await openTasksOf(session, 'cave', compact(map(onCaves, 'caveId'))),
    'targetId'
  );

  return events.flatMap((event): Settlement[] => {
    const open = event.wheelId ? ofWheel(event.wheelId) : ofCave(event.caveId ?? '');
    const task = find(open, event.taskId ? { id: event.taskId } : { type: event.type });
    const on = dayOf(event.at);
    if (!task) return [];
    if (event.taskId) return [{ event, task, on, isEarly: false }];
    const isEarly = task.dueOn > on;
    const isTooEarly = isEarly && daysBetween(on, task.dueOn) > MOST_DAYS_EARLY;
    return event.type === 'other' || on > session.today || isTooEarly
      ? []
      : [{ event, task, on, isEarly }];
  });
}
