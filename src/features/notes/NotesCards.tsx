// What can be noted on a make and on a wheel alike.
import { useTranslation } from 'react-i18next';

import type { Owner } from '@/db/records';
import { LogCard } from '@/frames/detail/LogCard';

import { saltLog } from '../salt/saltLog';
import { observationLog, tastingLog } from './logs';

export function NotesCards({ owner, canTaste }: { owner: Owner; canTaste: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <LogCard
        log={observationLog}
        owner={owner}
        add={{ label: t('notes.addObservation'), editor: 'observation' }}
      />
      <LogCard
        log={tastingLog}
        owner={owner}
        add={canTaste ? { label: t('notes.addTasting'), editor: 'tasting' } : undefined}
      />
      <LogCard log={saltLog} owner={owner} add={{ label: t('salt.title'), editor: 'salt' }} />
    </>
  );
}
