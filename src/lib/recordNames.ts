// What to call records in a sentence: "Tomme", "the weighing", "3 wheels".
import { t } from '@/i18n';

import { formatDay } from './days';
import type { Entity, Fields } from './entities';
import { lotName } from './figures';
import type { Make, MilkLot } from './model';

export function ownName(entity: Entity, record: Fields): string | undefined {
  if (entity === 'milkLots') return lotName(record as MilkLot);
  return (record.recipeName ?? record.label ?? record.name) as string | undefined;
}

export function nameOfRecords(entity: Entity, records: Fields[]): string {
  const [only] = records;
  if (!only || records.length > 1) return t(`counted.${entity}`, { count: records.length });
  return ownName(entity, only) ?? t('changes.the', { kind: t(`singular.${entity}`) });
}

export const makeName = (make: Pick<Make, 'recipeName' | 'date'>): string =>
  `${make.recipeName}, ${formatDay(make.date)}`;

export const savedSummary = (entity: Entity, records: Fields[]): string =>
  t('changes.saved', { what: nameOfRecords(entity, records) });
