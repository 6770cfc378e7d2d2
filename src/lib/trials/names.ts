// Telling the makes of a comparison apart, where there is little room.
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';

import { formatDay, formatDayOfYear } from '@/lib/days';
import { excerpt } from '@/lib/figures';
import type { Make } from '@/lib/model';

/** The same in the key, the table, the charts and the summary. */
export const letterOf = (index: number): string => String.fromCharCode('A'.charCodeAt(0) + index);

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
}

/** Cuts each text to `length`. One that would then read like another starts where they part. */
export const cutApart = (texts: string[], length: number): string[] =>
  texts.map((text) => {
    const shared = Math.max(0, ...without(texts, text).map((other) => sharedLength(text, other)));
    if (text.length <= length || shared < length * 0.6) return excerpt(text, length);
    const wordStart = text.slice(0, shared).search(/\S{0,12}$/u);
    return excerpt(`…${text.slice(wordStart)}`, length);
  });

/** Five Tommes need only their dates, and makes of one year need no year. */
export function headingsOf(makes: Pick<Make, 'recipeName' | 'date'>[]) {
  const hasOneRecipe = uniqBy(makes, 'recipeName').length === 1;
  const hasOneYear = uniqBy(makes, ({ date }) => date.slice(0, 4)).length === 1;
  const names = cutApart(map(makes, 'recipeName'), 22);
  return makes.map(({ date }, index) => ({
    day: hasOneYear ? formatDayOfYear(date) : formatDay(date),
    name: hasOneRecipe ? undefined : names[index],
  }));
}
