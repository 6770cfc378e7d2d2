import { makeHistories } from '@/db/trials';
import { compareMakes, withBaseline } from '@/lib/trials/comparison';

import { testDatabase } from './database';
import { sample } from './sample';

export async function compareSample(ids, { day, baselineId } = {}, data = sample()) {
  const { read } = await testDatabase(data);
  return withBaseline(compareMakes(await read(makeHistories, ids), day), baselineId);
}
