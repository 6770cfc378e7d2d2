// The buttons that send a backup out. One file opens the share sheet at once; a set is offered a
// part at a time. The sheet never says what became of a file, so neither does this.
import noop from 'lodash/noop';
import without from 'lodash/without';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { recordsRevision } from '@/db/workspace';
import { files } from '@/device/files';
import type { OutgoingFile } from '@/device/files.types';
import { useRunOnce } from '@/frames/useRunOnce';
import { useRead, useRefresh } from '@/state/queries';
import { useDatabase } from '@/state/WorkspaceProvider';
import { ButtonColumn, type ButtonProps } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { toast } from '@/ui/Toasts';

import type { Export, Exporter } from './exports';

interface PartsProps extends Export {
  /** Shared with the export buttons, because Android throws if two share sheets overlap. */
  pressed(work: () => Promise<void>): () => void;
}

/** Withdrawn at the next change, so that an old set cannot pass for a backup of today's records. */
function SetParts({ parts, revision = Infinity, onSent, pressed }: PartsProps) {
  const { t } = useTranslation();
  const { data: latest = revision } = useRead(recordsRevision, null);
  const [opened, setOpened] = useState<OutgoingFile[]>([]);
  const share = async (part: OutgoingFile) => {
    await files.share(part);
    setOpened([...opened, part]);
    if (without(parts, part, ...opened).length === 0) await onSent?.();
  };

  if (latest > revision) return <Notice message={t('backup.setIsOld')} />;
  return (
    <Notice message={t('backup.isSet', { count: parts.length })}>
      <ButtonColumn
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
  const [offered, setOffered] = useState<Export | null>(null);
  const [isDamaged, setIsDamaged] = useState<boolean>();
  const refresh = useRefresh();

  const write = async () => {
    setDone(0);
    setOffered(null);
    const written = await exporter(database, setDone).finally(() => setDone(null));
    setIsDamaged(written.isDamaged);
    // The file has gone out, even if a full disk keeps that from being noted.
    return { ...written, onSent: async () => written.onSent?.().then(refresh, noop) };
  };
  const share = async () => {
    const written = await write();
    const [only, second] = written.parts;
    if (!only || second) return setOffered(written);
    await files.share(only);
    await written.onSent();
  };
  const saveToFolder = async () => {
    const { parts, onSent } = await write();
    if (!(await files.saveToFolder?.(parts))) return;
    toast(t('backup.inFolder', { count: parts.length }));
    await onSent();
  };
  const pressed = (work: () => Promise<void>) => () => runOnce(work, t('backup.notExported'));

  return (
    <>
      <ButtonColumn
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
      {isDamaged && <Notice kind="problem" message={t('damage.exported')} />}
      {offered && <SetParts {...offered} pressed={pressed} />}
    </>
  );
}
