import { makeHistories } from '@/db/trials';
import { compareMakes } from '@/lib/trials/comparison';

import { testDatabase } from './database';
import { sample } from './sample';

export async function compareSample(ids, choice = {}, data = sample()) {
  const { read } = await testDatabase(data);
  return compareMakes(await read(makeHistories, ids), choice);
}
