// Records in words that a person would know them by: "Wheel G1-1 of Gouda, 19 Dec 2026".
import compact from 'lodash/compact';
import find from 'lodash/find';
import map from 'lodash/map';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import upperFirst from 'lodash/upperFirst';
import without from 'lodash/without';

import { t } from '@/i18n';
import { dayOf, formatDay, formatInstant } from '@/lib/days';
import { type AnyRecord, FIELD_KINDS, FIELDS, REFERENCES } from '@/lib/entities';
import { cutApart } from '@/lib/excerpt';
import { BY_WEIGHT, countPhrases, dotted, firstOf, listed, measure } from '@/lib/figures';
import { groupedBy } from '@/lib/grouped';
import type { CareType, Make } from '@/lib/model';
import { makeName, nameOfRecords, ownName } from '@/lib/recordNames';

import { countLocated, type Index, type Located, parentOf } from './lineage';

const MOST_NAMED = 4;

function shortName({ entity, record }: Located): string {
  if (entity === 'makes') return makeName(record as Make);
  const when = (record.date ?? record.at ?? record.dueOn) as string | undefined;
  const day = when && formatDay(FIELD_KINDS[entity].at?.kind === 'instant' ? dayOf(when) : when);
  return compact([
    t(`singular.${entity}`),
    ownName(entity, record),
    typeof record.type === 'string' && t(`careTypes.${record.type as CareType}`),
    day && `(${day})`,
  ]).join(' ');
}

function fullName(index: Index, located: Located): string {
  const parent = parentOf(index, located);
  return parent
    ? t('backup.partOf', { part: shortName(located), whole: fullName(index, parent) })
    : shortName(located);
}

/** The first few, weightiest and newest first. A record that goes with its parent is not named too. */
export function nameFirstFew(index: Index, records: Located[]): string {
  const all = new Set<AnyRecord | undefined>(map(records, 'record'));
  const ofEntity = groupedBy(
    records.filter((each) => !all.has(parentOf(index, each)?.record)),
    'entity'
  );
  const tops = BY_WEIGHT.flatMap((entity) => ofEntity(entity).reverse());
  return firstOf(
    tops.slice(0, MOST_NAMED).map((each) => upperFirst(fullName(index, each))),
    tops.length,
    '; '
  );
}

/** "Wheel G1-1, 2 weighings and its milk" */
export function describeParts(records: Located[]): string {
  const { makeMilks, ...counts } = countLocated(records);
  const wheel = counts.wheels === 1 && find(records, { entity: 'wheels' });
  return listed(
    compact([
      ...countPhrases(pick(counts, 'makes')),
      wheel && shortName(wheel),
      ...countPhrases(omit(counts, wheel ? ['makes', 'wheels'] : 'makes')),
      makeMilks > 0 && counts.milkLots === 0 && t('makes.itsMilk'),
    ])
  );
}

function shownValue(index: Index, { entity, record }: Located, field: string): string {
  const value = record[field];
  if (value === null || value === '') return t('backup.copy.noValue');
  const type = FIELD_KINDS[entity][field];
  if (type?.kind === 'number') return measure(value as number, type.unit);
  if (type) return (type.kind === 'day' ? formatDay : formatInstant)(value as string);
  const referred = REFERENCES[entity].flatMap(({ to, field: key }) => {
    const target = key === field && index[to].get(value);
    return target ? nameOfRecords(to, [target]) : [];
  });
  return referred[0] ?? String(value);
}

/** "Cut time: 55 min here, 60 min now", for each field that differs. */
export function describeChanges(copy: Index, current: Index, here: Located): string[] {
  const { entity, record } = here;
  const now = { entity, record: current[entity].get(record.id) ?? record };
  return without(FIELDS[entity], 'createdAt', 'updatedAt')
    .filter((field) => record[field] !== now.record[field])
    .map((field) => {
      const [kept = '', latest = ''] = cutApart(
        [shownValue(copy, here, field), shownValue(current, now, field)],
        40
      );
      const name = dotted(
        parentOf(copy, here) && upperFirst(shortName(here)),
        t(`fields.${field as 'date'}`)
      );
      return t('backup.copy.hereAndNow', { name, here: kept, now: latest });
    });
}
