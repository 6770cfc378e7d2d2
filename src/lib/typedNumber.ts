// Numbers as people type them: on any keypad, with either decimal mark, and with or without the
// field's unit.
import { Big } from 'big.js';

import { t } from '@/i18n';
import { plainNumber } from '@/i18n/numbers';
import { region } from '@/i18n/region';

import type { Unit } from './fieldTypes';

export type TypedNumber = { value: number | null; problem?: undefined } | { problem: string };

const SPELLINGS: Record<Unit | 'kg', RegExp> = {
  L: /^(l|ltr|lit(re|er)s?)?$/i,
  mL: /^(ml|millilit(re|er)s?)?$/i,
  g: /^(gr?|gram(me?)?s?)?$/i,
  kg: /^(kg|kilo(gram(me?)?)?)s?$/i,
  '%': /^[%٪％]?(rh)?$/i,
  '°C': /^([°º˚]?c?|℃)$/i,
  min: /^(min(ute)?s?)?$/i,
  days: /^(d|days?)?$/i,
  '': /^$/,
};

const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** Unicode lays out every script's digits in runs of ten, from zero. */
function westernDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let zero = codePoint;
  while (isDigit(zero - 1)) zero -= 1;
  return String((codePoint - zero) % 10);
}

const inWesternScript = (typed: string): string =>
  typed
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/\p{Nd}/gu, westernDigit)
    .replace(/^[−–－]/, '-')
    .replace(/(\d)[٬'’](?=\d{3}(\D|$))/g, '$1')
    .replace(/٫/g, region.decimalMark)
    .replace(/[．。]/g, '.')
    .replace(/[،，]/g, ',');

/** Before three digits, the mark that is not the region's decimal mark could mean thousands. */
function readDigits(text: string, isGrams: boolean): TypedNumber {
  const mark = region.decimalMark === ',' ? '.' : ',';
  const isGrouped = new RegExp(
    `^[+-]?[1-9]\\d{0,2}([${mark}]\\d{3})+([${region.decimalMark}]\\d+)?$`
  ).test(text);
  const readsEitherWay = new RegExp(`^[+-]?[1-9]\\d*[${mark}]\\d{3}$`).test(text);
  const isDecimal = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(text);
  const asThousands = Number(text.replaceAll(mark, '').replace(',', '.'));
  const asDecimal = Number(text.replace(',', '.'));

  if (!(isGrouped || isDecimal) || !Number.isFinite(asThousands))
    return { problem: t('problems.types.number') };
  if (readsEitherWay && !(isGrams && isGrouped)) {
    return {
      problem: t('problems.ambiguous', {
        whole: plainNumber(asThousands),
        decimal: plainNumber(asDecimal),
      }),
    };
  }
  return { value: isGrouped ? asThousands : asDecimal };
}

/** Blank reads as null. In grams, "1,200" is read the way the app prints it, and so is "1.2 kg". */
export function readNumber(typed: string, unit: Unit = ''): TypedNumber {
  const text = inWesternScript(typed);
  if (text === '') return { value: null };
  const [, digits = '', typedUnit = ''] = /^([+-]?[\d.,]+)([^\d.,]*)\.?$/.exec(text) ?? [];
  const isKilograms = unit === 'g' && SPELLINGS.kg.test(typedUnit);
  const read = readDigits(digits, unit === 'g' && !isKilograms);

  if (read.problem !== undefined || SPELLINGS[unit].test(typedUnit)) return read;
  if (isKilograms) return { value: new Big(read.value ?? 0).times(1000).toNumber() };
  return { problem: t(unit ? 'problems.otherUnit' : 'problems.noUnit', { typedUnit, unit }) };
}
