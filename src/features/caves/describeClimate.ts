import { t } from '@/i18n';
import { celsius, dotted } from '@/lib/figures';
import type { Cave } from '@/lib/model';

function humidityTarget({ targetHumidityMin: min, targetHumidityMax: max }: Cave): string | null {
  if (min !== null && max !== null) return t('caves.humidityBetween', { min, max });
  if (min !== null) return t('caves.humidityFrom', { min });
  return max === null ? null : t('caves.humidityUpTo', { max });
}

export function describeTarget(cave: Cave): string {
  const target = dotted(
    cave.targetTempC !== null && celsius(cave.targetTempC),
    humidityTarget(cave)
  );
  return target ? t('caves.target', { target }) : t('caves.noTarget');
}
