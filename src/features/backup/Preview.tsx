// What a restore would do, and the confirmation that lets it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestorePreview } from '@/actions/restore';
import { SCHEMA } from '@/lib/backup/format';
import { formatInstant } from '@/lib/days';
import { dotted, fileSize, firstOf } from '@/lib/figures';
import { useRestoreFlow } from '@/state/restoreFlow';
import { ButtonColumn } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { browseButton } from './browseButton';
import { describeCopyLoss } from './describeLoss';
import { DifferenceTable } from './DifferenceTable';
import { ExportCopy } from './ExportButtons';
import { LossCard } from './LossCard';
import { TypedConfirmation } from './TypedConfirmation';

const UNKNOWN_NAMED = 20;

export function Preview({ preview }: { preview: RestorePreview }) {
  const flow = useRestoreFlow();
  const [discardCopy, setDiscardCopy] = useState(false);
  const { t } = useTranslation();
  const { backup, difference, isCopy, lostWithCopy } = preview;
  const exported = formatInstant(backup.exportedAt);
  const unknown = backup.unknown.slice(0, UNKNOWN_NAMED).map((name) => name.slice(0, 80));
  const names = firstOf(unknown, backup.unknown.length);
  return (
    <>
      {lostWithCopy && (
        <Notice
          kind="problem"
          message={`${t('backup.drop.why')}\n\n${describeCopyLoss(lostWithCopy)}`}
        >
          {lostWithCopy !== 'unreadable' && <ButtonColumn buttons={[browseButton()]} />}
          <ExportCopy />
        </Notice>
      )}
      <LossCard loss={difference.loss} isCopy={isCopy} />
      {backup.exportedAt < difference.lastSavedAt && (
        <Notice
          message={t(isCopy ? 'backup.olderCopy' : 'backup.olderFile', {
            changed: formatInstant(difference.lastSavedAt),
          })}
        />
      )}
      {names !== '' && <Notice message={t('backup.unknown', { names })} />}
      <DifferenceTable difference={difference} isCopy={isCopy} />
      <Text variant="small" tone="muted">
        {dotted(
          t('backup.schema', { schema: SCHEMA }),
          t(isCopy ? 'backup.taken' : 'backup.exported', { time: exported }),
          fileSize(backup.size)
        )}
      </Text>
      {lostWithCopy && (
        <>
          <Text>{t('backup.drop.reminder')}</Text>
          <Checkbox
            label={t('backup.drop.tick')}
            isTicked={discardCopy}
            onChange={setDiscardCopy}
          />
        </>
      )}
      <TypedConfirmation
        label={t('backup.replace')}
        onConfirm={!lostWithCopy || discardCopy ? () => flow.confirm(discardCopy) : undefined}
      />
    </>
  );
}
