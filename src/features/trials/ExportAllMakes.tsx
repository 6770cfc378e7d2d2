// The report's CSV for every make that a search finds, worked out a batch at a time.
import chunk from 'lodash/chunk';
import { type ReactNode, useState } from 'react';

import type { Session } from '@/db/database';
import { listMakeIds } from '@/db/makes';
import { makeHistories } from '@/db/trials';
import { files } from '@/device/files';
import { now } from '@/device/system';
import { useRunOnce } from '@/frames/useRunOnce';
import { t } from '@/i18n';
import { fileTime } from '@/lib/backup/write';
import { type OnProgress, pacer } from '@/lib/pace';
import { RuleError } from '@/lib/problems';
import { compareMakes } from '@/lib/trials/comparison';
import { comparisonCsv } from '@/lib/trials/csv';
import { useDatabase } from '@/state/WorkspaceProvider';
import { Chip, ChipRow } from '@/ui/Chip';
import { ProgressBar } from '@/ui/ProgressBar';

const BATCH = 250;

async function csvOfMakes(session: Session, search: string, onProgress: OnProgress) {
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

export function ExportAllMakes({ search, children }: { search: string; children: ReactNode }) {
  const database = useDatabase();
  const runOnce = useRunOnce();
  const [done, setDone] = useState<number | null>(null);
  const share = async () => {
    setDone(0);
    const csv = await database
      .read((session) => csvOfMakes(session, search, setDone))
      .finally(() => setDone(null));
    await files.share(files.write(`makes-${fileTime(now())}.csv`, 'csv', csv));
  };
  return (
    <>
      <ChipRow>
        <Chip
          label={t('trials.exportAll')}
          icon="share"
          onPress={() => runOnce(share, t('backup.notExported'))}
        />
        {children}
      </ChipRow>
      {done !== null && <ProgressBar label={t('trials.exporting')} done={done} />}
    </>
  );
}
