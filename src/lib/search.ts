// What a search can mean. Its end may be a date, as a row shows it or in ISO form, whole or in part:
// "tomme dec 2026" is that name in that month, or else a name of three words.
import { format } from 'date-fns/format';
import range from 'lodash/range';

import { t } from '@/i18n';

import { fold } from './fold';
import { ANIMALS, TREATMENTS } from './model';

export interface Meaning {
  /** Folded, and "" if only a date was typed. */
  words: string;
  /** An ISO day with "?" for each digit that may be anything. */
  day: string;
}

const ANY_DAY = '????-??-??';
const MONTHS = range(12).map((month) => fold(format(new Date(2000, month), 'MMMM')));

function dayPattern(text: string): string | null {
  if (/^\d{4}(-\d{0,2}){0,2}$/.test(text)) return text + ANY_DAY.slice(text.length);
  const [, day, name, year = ''] = /^(?:(\d\d?) )?([a-z]{3,})(?: (\d{1,4}))?$/.exec(text) ?? [];
  const month = name ? MONTHS.findIndex((each) => each.startsWith(name)) + 1 : 0;
  if (month === 0) return null;
  return [year.padEnd(4, '?'), String(month).padStart(2, '0'), day?.padStart(2, '0') ?? '??'].join(
    '-'
  );
}

export function meaningsOf(search: string): Meaning[] {
  const words = fold(search).split(/\s+/);
  const dated = range(Math.max(words.length - 3, 0), words.length).flatMap((start) => {
    const day = dayPattern(words.slice(start).join(' '));
    return day ? { words: words.slice(0, start).join(' '), day } : [];
  });
  return [{ words: fold(search), day: ANY_DAY }, ...dated];
}

/** The same search, over rows that are in memory. `text` must be folded. */
export const isFound = (meanings: Meaning[], text: string, date = ''): boolean =>
  meanings.some(
    ({ words, day }) =>
      text.includes(words) &&
      [...day].every((digit, at) => '?-'.includes(digit) || digit === date[at])
  );

/** The animals and treatments whose names start with the words. */
export function kindsOfMilkIn(words: string): string[] {
  const isMeant = (name: string) => fold(name).startsWith(words.replace("'", '’'));
  return [
    ...ANIMALS.filter((animal) => isMeant(t(`milk.ofAnimal.${animal}`))),
    ...TREATMENTS.filter((treatment) => isMeant(t(`treatments.${treatment}`))),
  ];
}
