// One make: its yield first, then the wheels and milk that it comes from.
import { useTranslation } from 'react-i18next';

import { findMake } from '@/db/makes';
import { withSameRecipe } from '@/db/trials';
import { StepsInBrief } from '@/features/makeDay/StepsInBrief';
import { roundButton } from '@/features/wheels/roundButton';
import { DetailPage } from '@/frames/detail/DetailPage';
import { Loaded } from '@/frames/detail/Loaded';
import { LogCard } from '@/frames/detail/LogCard';
import { openEditor, useOpenInStack, useOpenTrials } from '@/frames/navigation';
import { useRunOnce } from '@/frames/useRunOnce';
import { formatDay } from '@/lib/days';
import { useRead } from '@/state/queries';
import { useDatabase } from '@/state/WorkspaceProvider';
import { ButtonRow } from '@/ui/Button';

import { NotesCards } from '../notes/NotesCards';
import { wheelLog } from '../wheels/logs';
import { MilkCard, ProcessCard, YieldCard } from './MakeCards';

export function MakeDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const runOnce = useRunOnce();
  const openInStack = useOpenInStack();
  const openTrials = useOpenTrials();
  const record = { kind: 'make', id } as const;
  const compare = () =>
    runOnce(async () => openTrials(await database.read((session) => withSameRecipe(session, id))));
  return (
    <Loaded query={useRead(findMake, id)} what="make">
      {(make) => (
        <DetailPage
          record={record}
          title={make.recipeName}
          status={formatDay(make.date)}
          aside={<NotesCards owner={record} canTaste={make.wheelCount > 0} />}
        >
          <YieldCard make={make} />
          <LogCard
            log={wheelLog}
            owner={record}
            shown={12}
            add={{ label: t('wheels.add'), look: 'main', editor: 'wheel' }}
            otherButton={make.wheelCount > 0 && roundButton({ makeId: id })}
          />
          <ButtonRow
            buttons={[
              { label: t('makeDay.title'), onPress: () => openInStack({ kind: 'day', id }) },
              { label: t('makes.again'), onPress: () => openEditor('make', { makeId: id }) },
              { label: t('makes.compare'), onPress: compare },
            ]}
          />
          <StepsInBrief makeId={id} />
          <MilkCard make={make} onOpen={(lotId) => openInStack({ kind: 'lot', id: lotId })} />
          <ProcessCard make={make} />
        </DetailPage>
      )}
    </Loaded>
  );
}
