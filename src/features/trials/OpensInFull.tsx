// Around the text of some cells. If any was cut, a tap shows the `message` with all of it.
import type { ReactNode } from 'react';

import { t } from '@/i18n';
import type { Cell } from '@/lib/trials/table';
import { useConfirm } from '@/ui/Dialogs';
import { Touch } from '@/ui/Touch';

interface Props {
  cells: Cell[];
  title: string;
  message: string;
  children: ReactNode;
}

export function OpensInFull({ cells, children, ...dialog }: Props) {
  const confirm = useConfirm();
  if (cells.every(({ brief, text }) => brief === text)) return children;
  return (
    <Touch
      accessibilityHint={t('trials.readInFull')}
      onPress={() => void confirm(dialog)}
      style={{ flexShrink: 1, justifyContent: 'flex-start' }}
    >
      {children}
    </Touch>
  );
}
