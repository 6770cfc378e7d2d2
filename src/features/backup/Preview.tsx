// What a restore would do, and the confirmation that lets it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestorePreview } from '@/actions/restore';
import { SCHEMA } from '@/lib/backup/format';
import { formatInstant } from '@/lib/days';
import { countedRecords, dotted, fileSize, firstOf } from '@/lib/figures';
import { useRestoreFlow } from '@/state/restoreFlow';
import { ButtonRow } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Labelled } from '@/ui/form/Labelled';
import { TextBox } from '@/ui/form/TextBox';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { DifferenceTable } from './DifferenceTable';
import { ExportCopy } from './ExportCopy';
import { LossCard } from './LossCard';

const UNKNOWN_NAMED = 20;

/** Shown disabled, with no `onPress`, wherever a restore cannot go ahead. */
export function ReplaceButton({ onPress }: { onPress?(): void }) {
  const { t } = useTranslation();
  return (
    <ButtonRow
      buttons={[
        {
          label: t('backup.replace'),
          look: 'danger',
          disabled: !onPress,
          onPress: () => onPress?.(),
        },
      ]}
    />
  );
}

function Confirmation({ lostWithCopy }: Pick<RestorePreview, 'lostWithCopy'>) {
  const { t } = useTranslation();
  const flow = useRestoreFlow();
  const [typed, setTyped] = useState('');
  const [discardCopy, setDiscardCopy] = useState(false);
  const word = t('backup.word');
  const label = t('backup.typeWord', { word });
  const isConfirmed = typed.trim().toUpperCase() === word && (!lostWithCopy || discardCopy);
  return (
    <>
      {lostWithCopy && (
        <Notice
          kind="problem"
          message={
            lostWithCopy === 'unreadable'
              ? t('backup.drop.unreadable')
              : t('backup.drop.holds', { records: countedRecords(lostWithCopy) })
          }
        >
          <ExportCopy />
          <Checkbox
            label={t('backup.drop.tick')}
            isTicked={discardCopy}
            onChange={setDiscardCopy}
          />
        </Notice>
      )}
      <Labelled label={label}>
        <TextBox
          aria-label={label}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Labelled>
      <ReplaceButton onPress={isConfirmed ? () => flow.confirm(discardCopy) : undefined} />
    </>
  );
}

export function Preview({ preview }: { preview: RestorePreview }) {
  const { t } = useTranslation();
  const { backup, difference, isCopy, lostWithCopy } = preview;
  const exported = formatInstant(backup.exportedAt);
  const unknown = backup.unknown.slice(0, UNKNOWN_NAMED).map((name) => name.slice(0, 80));
  const names = firstOf(unknown, backup.unknown.length);
  return (
    <>
      <LossCard difference={difference} isCopy={isCopy} />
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
      <Confirmation lostWithCopy={lostWithCopy} />
    </>
  );
}
