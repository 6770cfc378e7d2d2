// The chip that exports every make that a search finds, and its progress. `children` share its row.
import { type ReactNode, useState } from 'react';

import { csvOfMakes } from '@/actions/csvOfMakes';
import { files } from '@/device/files';
import { now } from '@/device/system';
import { useRunOnce } from '@/frames/useRunOnce';
import { t } from '@/i18n';
import { fileTime } from '@/lib/backup/write';
import { useDatabase } from '@/state/WorkspaceProvider';
import { Chip, ChipRow } from '@/ui/Chip';
import { ProgressBar } from '@/ui/ProgressBar';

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
