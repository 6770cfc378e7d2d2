// What a new make takes from an earlier one: what was chosen, and never what was measured or noted.
import pick from 'lodash/pick';

import type { Session } from '@/db/database';
import { milkUsedBy } from '@/db/makes';
import type { Make } from '@/lib/model';

import { freshLots } from './makeMilk';

export const repeatedFields = (source: Make) =>
  pick(source, 'recipeName', 'cultureNotes', 'rennetMl', 'setTempC', 'cookTempC');

/** A row for each of the earlier ones: a recent lot of that animal with enough left, or new milk. */
export async function repeatedMilk(session: Session, source: Make) {
  const lots = await freshLots(session, session.today);
  return (await milkUsedBy(session, [source.id])).map(({ litresUsed, ...earlier }) => {
    const lot = lots.find(({ animal, left }) => animal === earlier.animal && left.gte(litresUsed));
    if (lot) lot.left = lot.left.minus(litresUsed);
    return {
      litresUsed,
      lotId: lot?.id ?? null,
      ofNewMilk: pick(earlier, 'source', 'animal', 'treatment'),
    };
  });
}
