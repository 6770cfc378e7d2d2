import { climateDuring } from '@/db/caveClimate';
import { makeHistories } from '@/db/trials';
import { staysOf } from '@/lib/trials/climate';
import { compareMakes, withBaseline } from '@/lib/trials/comparison';

import { testDatabase } from './database';
import { sample } from './sample';

export async function compareSample(ids, { day, baselineId } = {}, data = sample()) {
  const { read } = await testDatabase(data);
  const histories = await read(makeHistories, ids);
  const comparison = withBaseline(compareMakes(histories, day), baselineId);
  return { ...comparison, climate: await read(climateDuring, staysOf(histories, comparison.day)) };
}
