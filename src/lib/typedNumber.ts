// Numbers as people type them. A comma or a point is a decimal mark, except that the region's own
// thousands mark before three digits could mean either.
import escapeRegExp from 'lodash/escapeRegExp';

import { t } from '@/i18n';
import { plainNumber } from '@/i18n/numbers';
import { region } from '@/i18n/region';

export type TypedNumber = { value: number | null; problem?: undefined } | { problem: string };

/** Blank reads as null. In grams, "1,200" is read the way the app prints it. */
export function readNumber(typed: string, { grams = false } = {}): TypedNumber {
  const text = typed.replace(/\s/g, '').replace(/^[\u2212\u2013]/, '-');
  if (text === '') return { value: null };

  const mark = escapeRegExp(region.groupMark);
  const grouped = new RegExp(`^[+-]?[1-9]\\d{0,2}(${mark}\\d{3})+((?!${mark})[.,]\\d+)?$`);
  const eitherWay = new RegExp(`^[+-]?[1-9]\\d*${mark}\\d{3}$`);
  const asThousands = Number(text.split(region.groupMark).join('').replace(',', '.'));
  const asDecimal = Number(text.replace(',', '.'));

  if (eitherWay.test(text) && !Number.isNaN(asDecimal) && !(grams && grouped.test(text))) {
    return {
      problem: t('problems.ambiguous', {
        whole: plainNumber(asThousands),
        decimal: plainNumber(asDecimal),
      }),
    };
  }
  const isDecimal = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(text);
  const value = grouped.test(text) ? asThousands : isDecimal ? asDecimal : NaN;
  return Number.isFinite(value) ? { value } : { problem: t('problems.types.number') };
}
