// The condition for rows with a `search` and a `date` that a search finds.
import flatMap from 'lodash/flatMap';
import map from 'lodash/map';

import { meaningsOf } from '@/lib/search';

import type { SqlValue } from './database';

export type Condition = [sql: string, ...params: SqlValue[]];

const inName = (words: string): Condition => ['instr(search, ?)', words];

export function foundBy(search: string, byWords = inName): Condition {
  const conditions = meaningsOf(search).map(({ words, day }) => {
    const [sql, ...params] = byWords(words);
    return { sql: `(${sql}) AND date GLOB ?`, params: [...params, day] };
  });
  return [`(${map(conditions, 'sql').join(' OR ')})`, ...flatMap(conditions, 'params')];
}
