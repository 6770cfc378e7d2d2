// How a family of the copy differs from the workspace, and the button that brings it back.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { bringBack, whatWouldCome } from '@/actions/bringBack';
import { useRunOnce } from '@/frames/useRunOnce';
import type { Family } from '@/lib/backup/families';
import { canBringBack } from '@/lib/backup/lacking';
import { describeParts } from '@/lib/backup/naming';
import { RuleError } from '@/lib/problems';
import { nameOfRecords } from '@/lib/recordNames';
import { useChange } from '@/state/useChange';
import { useDatabase } from '@/state/WorkspaceProvider';
import { Button } from '@/ui/Button';
import { useConfirm } from '@/ui/Dialogs';
import { Text } from '@/ui/Text';

export function Findings({ family }: { family: Family }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const confirm = useConfirm();
  const change = useChange();
  const runOnce = useRunOnce();
  const { mark, root } = family;
  const name = nameOfRecords(root.entity, [root.record]);
  if (!mark) return null;

  const bring = async () => {
    const records = describeParts(await database.read((session) => whatWouldCome(session, family)));
    if (records === '') throw new RuleError(t('backup.bring.nothing'));
    const question = {
      title: t('backup.bring.title', { name }),
      message: t('backup.bring.message', { records }),
      proceed: t('backup.bring.button'),
    };
    if (await confirm(question)) await change((session) => bringBack(session, family));
  };
  return (
    <>
      <View>
        <Text variant="overline" tone="wax">
          {t(`backup.copy.marks.${mark}`)}
        </Text>
        {family.findings.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
        {family.missing.length > 0 && !canBringBack(family) && (
          <Text variant="small" tone="muted">
            {t('backup.bring.notAlone')}
          </Text>
        )}
      </View>
      {canBringBack(family) && (
        <Button
          label={t('backup.bring.button')}
          hint={name}
          icon="corner-up-left"
          onPress={() => runOnce(bring, t('backup.bring.failed'))}
        />
      )}
    </>
  );
}
