import type { CopyLoss } from '@/actions/copyBrowsing';
import { t } from '@/i18n';
import { countedBriefly } from '@/lib/figures';

/** A paragraph for the records that only the copy has, and one for those that it has otherwise. */
export function describeCopyLoss(loss: NonNullable<CopyLoss>): string {
  if (loss === 'unreadable') return t('backup.drop.unreadable');
  return (['missing', 'different'] as const)
    .filter((kind) => loss[kind].names !== '')
    .map((kind) =>
      t(`backup.drop.${kind}`, {
        records: countedBriefly(loss[kind].counts),
        names: loss[kind].names,
      })
    )
    .join('\n\n');
}
