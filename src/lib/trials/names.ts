// Telling the makes of a comparison apart, where there is little room.
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';

import { formatDay, formatDayOfYear } from '@/lib/days';
import { cutApart } from '@/lib/excerpt';
import type { Make } from '@/lib/model';

/** The same in the key, the table, the charts and the summary. */
export const letterOf = (index: number): string => String.fromCharCode('A'.charCodeAt(0) + index);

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
