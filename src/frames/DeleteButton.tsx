// Every delete goes through here: it says what goes with the record, and asks.
import { useTranslation } from 'react-i18next';

import { deleteRecords, describeDelete } from '@/actions/deletes';
import type { Entity } from '@/lib/entities';
import { useChange } from '@/state/useChange';
import { useDatabase } from '@/state/WorkspaceProvider';
import { Button } from '@/ui/Button';
import { useConfirm } from '@/ui/Dialogs';

import { useRunOnce } from './useRunOnce';

export interface Deletion {
  entity: Entity;
  id: string;
  onDeleted?(): void;
}

export function useDelete() {
  const { t } = useTranslation();
  const database = useDatabase();
  const change = useChange();
  const confirm = useConfirm();
  const runOnce = useRunOnce();

  return ({ entity, id, onDeleted }: Deletion) =>
    runOnce(async () => {
      const agreed = await confirm({
        title: t('records.deleteTitle', { kind: t(`singular.${entity}`) }),
        message: await database.read((session) => describeDelete(session, entity, [id])),
        proceed: t('common.delete'),
        isDestructive: true,
      });
      if (!agreed) return;
      await change((session) => deleteRecords(session, entity, [id]));
      onDeleted?.();
    }, t('records.notDeleted'));
}

export function DeleteButton(deletion: Deletion) {
  const { t } = useTranslation();
  const remove = useDelete();
  return (
    <Button
      label={t('common.delete')}
      look="caution"
      icon="trash-2"
      onPress={() => remove(deletion)}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
