// Makes named as briefly as will tell them apart: five Tommes need only their dates.
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';

import { formatDay, formatDayOfYear } from '@/lib/days';
import type { ComparedMake } from '@/lib/trials/comparison';

export function shortNames(compared: ComparedMake[]): string[] {
  const makes = compared.map(({ make }) => make);
  const hasOneRecipe = uniq(makes.map((make) => make.recipeName)).length === 1;
  const hasOneYear = uniq(makes.map((make) => make.date.slice(0, 4))).length === 1;
  return makes.map((make) => {
    const day = hasOneYear ? formatDayOfYear(make.date) : formatDay(make.date);
    return hasOneRecipe
      ? day
      : `${day} ${truncate(make.recipeName, { length: 24, omission: '…' })}`;
  });
}
