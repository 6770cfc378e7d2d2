// The twelve kinds of record. Each type, range and unit is written here once; editors, writes and
// the importer all check against it. What may be left out of a file is filled in as null or "".
import { z } from 'zod';

import { t } from '@/i18n';

import {
  between,
  day,
  freeText,
  id,
  instant,
  optional,
  positive,
  quantity,
  text,
  textUpTo,
  timestamp,
} from './fieldTypes';

export const ANIMALS = ['cow', 'goat', 'sheep', 'buffalo', 'mixed', 'other'] as const;
export const TREATMENTS = ['raw', 'thermized', 'pasteurized', 'unknown'] as const;
export const ACTIVE_STATUSES = ['pressing', 'brining', 'aging'] as const;
export const STATUSES = [...ACTIVE_STATUSES, 'consumed', 'discarded'] as const;
export const CARE_TYPES = ['turn', 'brush', 'wash', 'wax', 'salt', 'inspect', 'other'] as const;
export const TARGET_TYPES = ['wheel', 'cave'] as const;
export const SALT_MODES = ['dry', 'brine'] as const;

const record = <Shape extends z.ZodRawShape>(fields: Shape) =>
  z.object({ id, ...fields, createdAt: timestamp, updatedAt: timestamp });

export const milkLot = record({
  date: day,
  source: freeText(textUpTo(80)),
  animal: z.enum(ANIMALS),
  volumeL: quantity('L', positive.max(10_000)),
  fatPct: quantity('%', optional(between(0, 20))),
  proteinPct: quantity('%', optional(between(0, 20))),
  treatment: z.enum(TREATMENTS),
  notes: freeText(textUpTo(2000)),
});

export const make = record({
  date: day,
  recipeName: textUpTo(80).min(1),
  cultureNotes: freeText(),
  rennetMl: quantity('mL', optional(z.number())),
  setTempC: quantity('°C', optional(z.number())),
  cutMinutes: quantity('min', optional(z.number())),
  cookTempC: quantity('°C', optional(z.number())),
  millingPh: quantity('', optional(between(3, 8))),
  notes: freeText(textUpTo(4000)),
});

export const makeMilk = record({ makeId: id, milkLotId: id, litresUsed: quantity('L', positive) });

export const cave = record({
  name: textUpTo(60).min(1),
  targetTempC: quantity('°C', optional(z.number())),
  targetHumidityMin: quantity('%', optional(between(0, 100))),
  targetHumidityMax: quantity('%', optional(between(0, 100))),
  notes: freeText(),
}).refine((row) => (row.targetHumidityMin ?? 0) <= (row.targetHumidityMax ?? 100), {
  path: ['targetHumidityMin'],
  error: () => t('problems.humidityRange'),
});

export const climateReading = record({
  caveId: id,
  at: instant,
  tempC: quantity('°C', optional(between(-10, 40))),
  humidityPct: quantity('%', optional(between(0, 100))),
}).refine((row) => row.tempC !== null || row.humidityPct !== null, {
  path: ['tempC'],
  error: () => t('problems.emptyReading'),
});

export const wheel = record({
  makeId: id,
  caveId: optional(id),
  label: textUpTo(40).min(1),
  shape: optional(text),
  originalMassG: quantity('g', positive.max(200_000)),
  formedOn: day,
  status: z.enum(STATUSES),
});

export const weightRecord = record({ wheelId: id, at: day, massG: quantity('g', positive) });

export const careTask = record({
  targetType: z.enum(TARGET_TYPES),
  targetId: id,
  type: z.enum(CARE_TYPES),
  dueOn: day,
  repeatDays: quantity('days', optional(between(1, 365).int())),
  state: z.enum(['open', 'done', 'skipped']),
  notify: z.boolean(),
});

export const careEvent = record({
  wheelId: optional(id),
  caveId: optional(id),
  taskId: optional(id),
  type: z.enum(CARE_TYPES),
  at: instant,
  note: freeText(),
});

export const saltCalc = record({
  makeId: optional(id),
  wheelId: optional(id),
  mode: z.enum(SALT_MODES),
  baseMassG: quantity('g', z.number()),
  pct: quantity('%', z.number()),
  resultG: quantity('g', z.number()),
});

export const observation = record({
  makeId: optional(id),
  wheelId: optional(id),
  at: instant,
  text: freeText(textUpTo(4000)),
  ph: quantity('', optional(z.number())),
  tempC: quantity('°C', optional(z.number())),
});

export const tastingNote = record({
  wheelId: id,
  at: instant,
  ageDays: quantity('', z.number().int()),
  texture: freeText(),
  flavour: freeText(),
  aroma: freeText(),
  score: quantity('', optional(between(1, 10).int())),
});

export type MilkLot = z.infer<typeof milkLot>;
export type Make = z.infer<typeof make>;
export type MakeMilk = z.infer<typeof makeMilk>;
export type Cave = z.infer<typeof cave>;
export type ClimateReading = z.infer<typeof climateReading>;
export type Wheel = z.infer<typeof wheel>;
export type WeightRecord = z.infer<typeof weightRecord>;
export type CareTask = z.infer<typeof careTask>;
export type CareEvent = z.infer<typeof careEvent>;
export type SaltCalc = z.infer<typeof saltCalc>;
export type Observation = z.infer<typeof observation>;
export type TastingNote = z.infer<typeof tastingNote>;

export type Status = Wheel['status'];
export type CareType = CareEvent['type'];

export const isActive = (status: Status): boolean =>
  ACTIVE_STATUSES.some((active) => active === status);
