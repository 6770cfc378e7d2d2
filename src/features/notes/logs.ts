// Observations and tastings. On a make, each says which wheel it is about.
import { listObservations } from '@/db/notes';
import { listTastings } from '@/db/tastings';
import { entriesOf, type Log } from '@/frames/detail/log';
import { t } from '@/i18n';
import { dayOf, formatDay, formatInstant } from '@/lib/days';
import { dotted } from '@/lib/figures';
import { measured } from '@/lib/makeDay/wording';

export const observationLog = {
  name: 'observations',
  owners: ['make', 'wheel'],
  opens: { editor: 'observation' },
  ...entriesOf(listObservations, ({ text, at, label, ph, tempC }, owner) => ({
    label: text || t('notes.observation'),
    detail: dotted(owner.kind === 'make' && label, formatInstant(at), measured({ ph, tempC })),
  })),
} satisfies Log;

export const tastingLog = {
  name: 'tastings',
  owners: ['make', 'wheel'],
  opens: { editor: 'tasting' },
  ...entriesOf(listTastings, (tasting, owner) => ({
    label: dotted(tasting.texture, tasting.flavour, tasting.aroma) || t('notes.tasting'),
    detail: dotted(
      owner.kind === 'make' && tasting.label,
      formatDay(dayOf(tasting.at)),
      t('wheels.age', { count: tasting.ageDays })
    ),
    figure: tasting.score === null ? null : t('notes.score', { score: tasting.score }),
  })),
} satisfies Log;
