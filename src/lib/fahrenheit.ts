// Many recipes are in Fahrenheit, so a temperature that is too high for Celsius probably is one.
import { Big } from 'big.js';

import { rounded } from '@/i18n/numbers';

export const fromFahrenheit = (degrees: number): number =>
  rounded(new Big(degrees).minus(32).div(1.8), 1).toNumber();
