// The wheels of a make or a cave, and a wheel's weighings.
import { listWeighings } from '@/db/weighings';
import { listWheelsOf } from '@/db/wheels';
import { entriesOf, type Log } from '@/frames/detail/log';
import { t } from '@/i18n';
import { daysBetween, formatDay } from '@/lib/days';
import { changeFigure, dotted, grams } from '@/lib/figures';
import { changeOf } from '@/lib/weightChange';

export const wheelLog: Log = {
  name: 'wheels',
  owners: ['make', 'cave'],
  opens: { kind: 'wheel' },
  entries: entriesOf(listWheelsOf, (wheel, owner) => ({
    label: dotted(wheel.label, grams(wheel.originalMassG)),
    detail: dotted(
      owner.kind === 'cave' && wheel.recipeName,
      wheel.status !== 'aging' && t(`statuses.${wheel.status}`)
    ),
    figure: changeFigure(wheel.change),
  })),
};

export const weighingLog: Log = {
  name: 'weighings',
  owners: ['wheel'],
  opens: { editor: 'weighing' },
  entries: entriesOf(listWeighings, (weighing) => ({
    label: grams(weighing.massG),
    detail: dotted(
      formatDay(weighing.at),
      t('wheels.day', { age: daysBetween(weighing.formedOn, weighing.at) })
    ),
    figure: changeFigure(changeOf(weighing)),
  })),
};
