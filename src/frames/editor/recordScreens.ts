// Where an editor leads if there is no screen beneath it, as after a browser's reload or a link.
import type { Href } from 'expo-router';

import type { ListPath } from '@/frames/navigation';
import type { Entity, Fields } from '@/lib/entities';

/** These have a screen of their own. */
export const LIST_OF: Partial<Record<Entity, ListPath>> = {
  makes: '/makes',
  wheels: '/wheels',
  caves: '/caves',
  milkLots: '/more/milk',
};

export function ownerScreenOf({ wheelId, makeId, caveId }: Fields): Href {
  if (wheelId) return screenOf('wheels', { id: wheelId });
  if (makeId) return screenOf('makes', { id: makeId });
  return caveId ? screenOf('caves', { id: caveId }) : '/tasks';
}

export function screenOf(entity: Entity, record: Fields): Href {
  const list = LIST_OF[entity];
  return list
    ? { pathname: `${list}/[id]`, params: { id: String(record.id) } }
    : ownerScreenOf(record);
}
