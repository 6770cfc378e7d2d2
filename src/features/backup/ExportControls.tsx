// The buttons that send a backup out. One file opens the share sheet at once; a set is offered a
// part at a time. The sheet never says what became of a file, so neither does this.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { recordsRevision } from '@/db/workspace';
import { files } from '@/device/files';
import type { OutgoingFile } from '@/device/files.types';
import { useRunOnce } from '@/frames/useRunOnce';
import { useRead } from '@/state/queries';
import { useDatabase } from '@/state/WorkspaceProvider';
import { type ButtonProps, ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { toast } from '@/ui/Toasts';

import type { Exporter } from './exports';

interface WrittenSet {
  parts: OutgoingFile[];
  revision: number;
}

interface PartsProps extends WrittenSet {
  /** Shared with the export buttons, because Android throws if two share sheets overlap. */
  pressed(work: () => Promise<void>): () => void;
}

/** Withdrawn at the next change, so that an old set cannot pass for a backup of today's records. */
function SetParts({ parts, revision, pressed }: PartsProps) {
  const { t } = useTranslation();
  const { data: latest = revision } = useRead(recordsRevision, null);
  const [opened, setOpened] = useState<OutgoingFile[]>([]);
  const share = async (part: OutgoingFile) => {
    await files.share(part);
    setOpened([...opened, part]);
  };

  if (latest > revision) return <Notice message={t('backup.setIsOld')} />;
  return (
    <Notice message={t('backup.isSet', { count: parts.length })}>
      <ButtonRow
        buttons={parts.map((part, position) => ({
          label: t('backup.exportPart', { index: position + 1 }),
          icon: opened.includes(part) ? 'check' : 'share',
          onPress: pressed(() => share(part)),
        }))}
      />
    </Notice>
  );
}

interface Props extends Pick<ButtonProps, 'label' | 'look'> {
  exporter: Exporter;
  folderLabel: string;
}

export function ExportControls({ exporter, folderLabel, ...button }: Props) {
  const { t } = useTranslation();
  const database = useDatabase();
  const runOnce = useRunOnce();
  const [done, setDone] = useState<number | null>(null);
  const [offered, setOffered] = useState<WrittenSet | null>(null);

  const write = () => {
    setDone(0);
    setOffered(null);
    return exporter(database, setDone).finally(() => setDone(null));
  };
  const share = async () => {
    const revision = await database.read(recordsRevision);
    const parts = await write();
    if (parts.length > 1) setOffered({ parts, revision });
    else if (parts[0]) await files.share(parts[0]);
  };
  const saveToFolder = async () => {
    const written = await write();
    if (await files.saveToFolder?.(written)) toast(t('backup.inFolder', { count: written.length }));
  };
  const pressed = (work: () => Promise<void>) => () => runOnce(work, t('backup.notExported'));

  return (
    <>
      <ButtonRow
        buttons={[
          { ...button, icon: 'share', onPress: pressed(share) },
          files.saveToFolder && {
            label: folderLabel,
            icon: 'folder',
            onPress: pressed(saveToFolder),
          },
        ]}
      />
      {done !== null && <ProgressBar label={t('backup.progress.exporting')} done={done} />}
      {offered && <SetParts {...offered} pressed={pressed} />}
    </>
  );
}
