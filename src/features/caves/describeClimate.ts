import { Big } from 'big.js';
import compact from 'lodash/compact';

import type { CaveRow } from '@/db/caves';
import { t } from '@/i18n';
import { celsius, dotted } from '@/lib/figures';
import type { Cave } from '@/lib/model';

function humidityTarget({ targetHumidityMin: min, targetHumidityMax: max }: Cave): string | null {
  if (min !== null && max !== null) return t('caves.humidityBetween', { min, max });
  if (min !== null) return t('caves.humidityFrom', { min });
  return max === null ? null : t('caves.humidityUpTo', { max });
}

const MOST_DEGREES_OFF = 2;

/** A sentence for each way in which the latest reading misses the cave's targets. */
export function offTarget({ tempC, humidityPct, ...cave }: CaveRow): string[] {
  const degrees = new Big(
    tempC === null || cave.targetTempC === null ? 0 : new Big(tempC).minus(cave.targetTempC)
  );
  return compact([
    degrees.abs().gt(MOST_DEGREES_OFF) &&
      t(degrees.gt(0) ? 'caves.off.warm' : 'caves.off.cold', { degrees: celsius(degrees.abs()) }),
    humidityPct !== null && humidityPct < (cave.targetHumidityMin ?? 0) && t('caves.off.dry'),
    humidityPct !== null && humidityPct > (cave.targetHumidityMax ?? 100) && t('caves.off.damp'),
  ]);
}

export function describeTarget(cave: Cave): string {
  const target = dotted(
    cave.targetTempC !== null && celsius(cave.targetTempC),
    humidityTarget(cave)
  );
  return target ? t('caves.target', { target }) : t('caves.noTarget');
}
