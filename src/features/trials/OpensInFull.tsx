// Around a cell's text. If that was cut, a tap shows all of it.
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import type { Cell } from '@/lib/trials/table';
import { useConfirm } from '@/ui/Dialogs';
import { Touch } from '@/ui/Touch';

interface Props {
  cell: Cell;
  title: string;
  children: ReactNode;
}

export function OpensInFull({ cell, title, children }: Props) {
  const confirm = useConfirm();
  if (cell.brief === cell.text) return children;
  return (
    <Touch
      accessibilityHint={t('trials.readInFull')}
      onPress={() => void confirm({ title, message: cell.text })}
      style={{ flexShrink: 1, justifyContent: 'flex-start' }}
    >
      {children}
    </Touch>
  );
}
