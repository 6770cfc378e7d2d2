// Planned and recorded care, on a wheel and on a cave alike.
import { useTranslation } from 'react-i18next';

import type { Owner } from '@/db/records';
import { LogCard } from '@/frames/detail/LogCard';

import { careLog, taskLog } from './logs';
import { RemindersOff } from './RemindersOff';

export function CareCards({ owner, canPlan }: { owner: Owner; canPlan: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {canPlan && (
        <LogCard log={taskLog} owner={owner} add={{ label: t('tasks.new'), editor: 'task' }}>
          <RemindersOff owner={owner} />
        </LogCard>
      )}
      <LogCard log={careLog} owner={owner} add={{ label: t('tasks.logCare'), editor: 'care' }} />
    </>
  );
}
