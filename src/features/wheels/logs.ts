// The wheels of a make, a cave or a lot, and a wheel's weighings.
import { listWeighings } from '@/db/weighings';
import { listWheelsOf } from '@/db/wheels';
import { entriesOf, type Log } from '@/frames/detail/log';
import { t } from '@/i18n';
import { daysBetween, formatDay } from '@/lib/days';
import { changeFigure, dotted, grams } from '@/lib/figures';
import { changeOf } from '@/lib/weightChange';

export const wheelLog = {
  name: 'wheels',
  owners: ['make', 'cave', 'lot'],
  opens: { kind: 'wheel' },
  ...entriesOf(listWheelsOf, (wheel, owner) => ({
    label: dotted(wheel.label, grams(wheel.originalMassG)),
    detail: dotted(
      owner.kind !== 'make' && wheel.recipeName,
      wheel.status !== 'aging' && t(`statuses.${wheel.status}`)
    ),
    figure: changeFigure(wheel.change),
  })),
} satisfies Log;

export const weighingLog = {
  name: 'weighings',
  owners: ['wheel'],
  opens: { editor: 'weighing' },
  ...entriesOf(listWeighings, (weighing) => ({
    label: grams(weighing.massG),
    detail: dotted(
      formatDay(weighing.at),
      t('wheels.day', { age: daysBetween(weighing.formedOn, weighing.at) })
    ),
    figure: changeFigure(changeOf(weighing)),
  })),
} satisfies Log;
