// The report's CSV for every make that a search finds, worked out a batch at a time.
import chunk from 'lodash/chunk';

import type { Session } from '@/db/database';
import { listMakeIds } from '@/db/makes';
import { makeHistories } from '@/db/trials';
import { t } from '@/i18n';
import { type OnProgress, pacer } from '@/lib/pace';
import { RuleError } from '@/lib/problems';
import { compareMakes } from '@/lib/trials/comparison';
import { comparisonCsv } from '@/lib/trials/csv';

const BATCH = 250;

export async function csvOfMakes(session: Session, search: string, onProgress: OnProgress) {
  const ids = await listMakeIds(session, search);
  if (ids.length === 0) throw new RuleError(t('trials.noneToExport'));
  const advance = pacer(ids.length, onProgress);
  let csv = '';
  for (const batch of chunk(ids, BATCH)) {
    const histories = await makeHistories(session, batch, 'latest');
    csv += comparisonCsv(compareMakes(histories, null), { continues: csv !== '' });
    await advance(batch.length);
  }
  return csv;
}
