// What the device says about itself: the time, the region and the app's version.
import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';

import { setRegion } from '@/i18n/region';

export const now = (): string => new Date().toISOString();

export const appVersion = (): string => Constants.expoConfig?.version ?? '';

export function adoptRegion(): void {
  const [{ decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ timeZone }] = getCalendars();
  // Figures are shown in Western digits, so other scripts' marks fall back to the point.
  const usesComma = decimalSeparator === ',';
  setRegion({
    decimalMark: usesComma ? ',' : '.',
    groupMark: digitGroupingSeparator || (usesComma ? '.' : ','),
    timeZone: timeZone ?? 'UTC',
  });
}
