// After "Save and add another". A toast would be hidden by the sheet, so this stands in for it.
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/Notice';

export function SavedNote({ message, undo }: { message: string; undo?(): void }) {
  const { t } = useTranslation();
  return (
    <Notice
      kind="success"
      message={message}
      action={undo && { label: t('changes.undo'), onPress: undo }}
    />
  );
}
