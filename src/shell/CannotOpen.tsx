// Shown in place of the app when its records cannot be opened. Nothing is ever wiped to get past it.
import { useTranslation } from 'react-i18next';

import type { Opening } from '@/state/WorkspaceProvider';

import { DeadEnd } from './DeadEnd';

export function CannotOpen({ opening }: { opening: Exclude<Opening, { status: 'open' }> }) {
  const { t } = useTranslation();
  if (opening.status === 'opening') return null;
  return (
    <DeadEnd
      {...t(`app.${opening.status}`, { returnObjects: true })}
      error={opening.status === 'failed' ? opening.error : undefined}
    />
  );
}
