// One wheel: how its weight has changed, where it came from, and the care that it has had.
import { useTranslation } from 'react-i18next';

import { findWheel, type WheelRow } from '@/db/wheels';
import { DetailPage } from '@/frames/detail/DetailPage';
import { Loaded } from '@/frames/detail/Loaded';
import { LogCard } from '@/frames/detail/LogCard';
import { openEditor, useOpenInStack } from '@/frames/navigation';
import { formatSigned } from '@/i18n/numbers';
import { formatDay } from '@/lib/days';
import { dotted, grams, PLACES } from '@/lib/figures';
import { isActive } from '@/lib/model';
import { useRead } from '@/state/queries';
import { useToday } from '@/state/today';
import { ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Facts } from '@/ui/Fact';
import { FigureCard } from '@/ui/FigureCard';

import { NotesCards } from '../notes/NotesCards';
import { CareCards } from '../tasks/CareCards';
import { weighingLog } from './logs';
import { WeightCurve } from './WeightCurve';
import { wheelAge } from './wheelAge';

function ChangeCard({ wheel: { change, originalMassG } }: { wheel: WheelRow }) {
  const { t } = useTranslation();
  const original = grams(originalMassG);
  return (
    <FigureCard
      title={t('wheels.change')}
      figure={change && formatSigned(change.pct, PLACES.percent)}
      unit="%"
      reason={t('yield.notWeighed')}
      note={
        change
          ? t('wheels.nowFrom', { now: grams(change.grams.plus(originalMassG)), original })
          : t('wheels.whenFormed', { original })
      }
    />
  );
}

function AboutCard({ wheel }: { wheel: WheelRow }) {
  const { t } = useTranslation();
  const openInStack = useOpenInStack();
  const { caveId } = wheel;
  return (
    <Card title={t('records.details')}>
      <Facts
        facts={[
          {
            label: t('fields.makeId'),
            detail: dotted(wheel.recipeName, formatDay(wheel.makeDate)),
            onPress: () => openInStack({ kind: 'make', id: wheel.makeId }),
          },
          {
            label: t('fields.caveId'),
            detail: wheel.caveName ?? t('wheels.noCave'),
            onPress: caveId ? () => openInStack({ kind: 'cave', id: caveId }) : undefined,
          },
          { label: t('fields.originalMassG'), figure: grams(wheel.originalMassG) },
          { label: t('fields.formedOn'), figure: formatDay(wheel.formedOn) },
          wheel.shape && { label: t('fields.shape'), figure: wheel.shape },
        ]}
      />
      {isActive(wheel.status) && (
        <ButtonRow
          buttons={[
            { label: t('wheels.move'), onPress: () => openEditor('move', { id: wheel.id }) },
          ]}
        />
      )}
    </Card>
  );
}

export function WheelDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const record = { kind: 'wheel', id } as const;
  return (
    <Loaded query={useRead(findWheel, id)} what="wheel">
      {(wheel) => (
        <DetailPage
          record={record}
          title={wheel.label}
          status={dotted(t(`statuses.${wheel.status}`), wheelAge(wheel, today))}
          aside={
            <>
              <CareCards owner={record} canPlan={isActive(wheel.status)} />
              <NotesCards owner={record} canTaste />
            </>
          }
        >
          <ChangeCard wheel={wheel} />
          <LogCard
            log={weighingLog}
            owner={record}
            add={{ label: t('wheels.addWeighing'), look: 'main', editor: 'weighing' }}
          />
          <WeightCurve wheel={wheel} />
          <AboutCard wheel={wheel} />
        </DetailPage>
      )}
    </Loaded>
  );
}
