// The comparison for a spreadsheet: one header row, then one row for each make.
// docs/formats.md lists the columns.
import { unparse } from 'papaparse';

import { t } from '@/i18n';
import { type Amount, plainNumber } from '@/i18n/numbers';
import { region } from '@/i18n/region';
import { findStep, STEP_KEYS } from '@/lib/makeDay/steps';
import { minutesFromRennet } from '@/lib/makeDay/times';

import { PLACES } from '../figures';
import { CARE_TYPES, STATUSES } from '../model';
import type { ComparedMake, Comparison } from './comparison';

const BYTE_ORDER_MARK = '\uFEFF';

const number = (value: Amount | null | undefined, places?: number): string =>
  value === null || value === undefined ? '' : plainNumber(value, places);

// Papa Parse's own guard would also turn every negative figure into text.
const text = (value: string): string => (/^(\s*[=+\-@]|[\t\r])/.test(value) ? `'${value}` : value);

function rowOf(compared: ComparedMake, day: number | null): Record<string, string> {
  const { make, yield: result, latest, nearDay, tasting, latestTasting } = compared;
  const hasWheels = compared.wheels.length > 0;
  return {
    date: make.date,
    recipe: text(make.recipeName),
    litres: number(result.reason === 'noMilk' ? null : result.litres),
    original_mass_kg: number(hasWheels ? result.massKg : null, PLACES.kg),
    kg_per_10_l: number(result.kgPer10L, PLACES.yield),
    yield_note: result.reason ? t(`yield.${result.reason}`) : '',
    wheels: number(compared.wheels.length),
    wheels_weighed: number(latest?.weighed ?? 0),
    weight_change_pct: number(latest?.pct, PLACES.percent),

    milk_source: text(compared.sources.join(', ')),
    animal: compared.animals.join(', '),
    treatment: compared.treatments.join(', '),
    fat_pct: number(compared.fat?.pct, PLACES.percent),
    fat_litres: number(compared.fat?.litres),
    protein_pct: number(compared.protein?.pct, PLACES.percent),
    protein_litres: number(compared.protein?.litres),
    culture: text(make.cultureNotes),
    rennet_ml: number(make.rennetMl),
    rennet_ml_per_10_l: number(compared.rennetPer10L, PLACES.rennet),
    set_temp_c: number(make.setTempC),
    cut_minutes: number(make.cutMinutes),
    cook_temp_c: number(make.cookTempC),
    milling_ph: number(make.millingPh),
    notes: text(make.notes),

    mean_wheel_g: number(compared.meanWheelG, PLACES.meanWheel),
    ...Object.fromEntries(
      STATUSES.map((status) => [`wheels_${status}`, number(compared.statuses[status] ?? 0)])
    ),
    caves: text(compared.caves.join(', ')),
    weighed_from_day: number(latest?.ages.from),
    weighed_to_day: number(latest?.ages.to),
    near_day: number(day),
    near_day_wheels: number(nearDay?.weighed),
    near_day_change_pct: number(nearDay?.pct, PLACES.percent),
    tastings_scored: number(tasting?.count ?? 0),
    tasting_mean_score: number(tasting?.score, PLACES.score),

    ...Object.fromEntries(
      CARE_TYPES.flatMap((type) => [
        [`${type}_count`, number(hasWheels ? (compared.care[type]?.count ?? 0) : null)],
        [`${type}_last`, compared.care[type]?.lastOn ?? ''],
      ])
    ),
    latest_tasting_day: number(latestTasting?.ageDays),
    latest_tasting_score: number(latestTasting?.score),
    latest_tasting_texture: text(latestTasting?.texture ?? ''),
    latest_tasting_flavour: text(latestTasting?.flavour ?? ''),
    latest_tasting_aroma: text(latestTasting?.aroma ?? ''),
    ...Object.fromEntries(
      STEP_KEYS.flatMap((key) => {
        const step = findStep(compared.timeline, key);
        return [
          [`step_${key}_minutes`, number(minutesFromRennet(compared.timeline, step))],
          [`step_${key}_ph`, number(step?.ph)],
        ];
      })
    ),
    disclaimer: t('trials.disclaimer'),
  };
}

/** With `continues`, it gives rows to append to an earlier result. */
export function comparisonCsv({ makes, day }: Comparison, { continues = false } = {}): string {
  const rows = makes.map((make) => rowOf(make, day));
  // A spreadsheet may be set to split on either separator, so a cell that holds one is quoted.
  const quotes = (cell: string) =>
    /[;\t]/.test(cell) || (/,/.test(cell) && !/^-?\d+,\d+$/.test(cell));
  const delimiter = region.decimalMark === ',' ? ';' : ',';
  const newline = '\r\n';
  return (
    (continues ? newline : BYTE_ORDER_MARK) +
    unparse(rows, { delimiter, quotes, newline, header: !continues })
  );
}
