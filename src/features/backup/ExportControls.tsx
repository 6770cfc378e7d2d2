// The buttons that send a backup out. One file opens the share sheet at once; a set is offered a
// part at a time. The sheet never says what became of a file, so neither does this.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { files } from '@/device/files';
import type { OutgoingFile } from '@/device/files.types';
import { useDatabase } from '@/state/WorkspaceProvider';
import { type ButtonProps, ButtonRow } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { toast } from '@/ui/Toasts';

import { useGuarded } from '../shell/useGuarded';
import type { Exporter } from './exports';

interface Props extends Pick<ButtonProps, 'label' | 'look'> {
  exporter: Exporter;
  folderLabel: string;
}

export function ExportControls({ exporter, folderLabel, ...button }: Props) {
  const { t } = useTranslation();
  const database = useDatabase();
  const guarded = useGuarded();
  const [done, setDone] = useState<number | null>(null);
  const [parts, setParts] = useState<OutgoingFile[]>([]);
  const [opened, setOpened] = useState<OutgoingFile[]>([]);

  const write = () => {
    setDone(0);
    setParts([]);
    return exporter(database, setDone).finally(() => setDone(null));
  };
  const share = async () => {
    const written = await write();
    if (written.length > 1) setParts(written);
    else if (written[0]) await files.share(written[0]);
  };
  const sharePart = async (part: OutgoingFile) => {
    await files.share(part);
    setOpened([...opened, part]);
  };
  const saveToFolder = async () => {
    const written = await write();
    if (await files.saveToFolder?.(written)) toast(t('backup.inFolder', { count: written.length }));
  };
  const pressed = (work: () => Promise<void>) => () => guarded(work, t('backup.notExported'));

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
      {parts.length > 0 && (
        <Notice message={t('backup.isSet', { count: parts.length })}>
          <ButtonRow
            buttons={parts.map((part, position) => ({
              label: t('backup.exportPart', { index: position + 1 }),
              icon: opened.includes(part) ? 'check' : 'share',
              onPress: pressed(() => sharePart(part)),
            }))}
          />
        </Notice>
      )}
    </>
  );
}
