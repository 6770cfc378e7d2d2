// A make, lot or cave of the previous workspace, to read but not to change.
import { useTranslation } from 'react-i18next';

import { describeTarget } from '@/features/caves/describeClimate';
import { MilkCard, ProcessCard, YieldCard } from '@/features/makes/MakeCards';
import { LotCard } from '@/features/milk/LotCard';
import type { Family } from '@/lib/backup/families';
import { standingIn } from '@/lib/backup/lineage';
import { formatDay } from '@/lib/days';
import { dotted, grams } from '@/lib/figures';
import type { Cave, Make, MilkLot, Wheel } from '@/lib/model';
import { nameOfRecords } from '@/lib/recordNames';
import { yieldOf } from '@/lib/yield';
import { Card } from '@/ui/Card';
import { Fact } from '@/ui/Fact';
import { FirstFew } from '@/ui/FirstFew';
import { Page } from '@/ui/Page';

import { Findings } from './Findings';
import { KeptLogs } from './KeptLogs';

function KeptWheel({ family, wheel }: { family: Family; wheel: Wheel }) {
  const { t } = useTranslation();
  const cave = family.copy.caves.get(wheel.caveId) as Cave | undefined;
  const standing = standingIn([family.current], { entity: 'wheels', record: wheel });
  return (
    <Card
      title={dotted(
        t('kinds.wheel'),
        standing !== 'same' && t(`backup.copy.standings.${standing}`)
      )}
    >
      <Fact
        isTitle
        label={wheel.label}
        detail={dotted(
          t(`statuses.${wheel.status}`),
          t('wheels.formedOn', { day: formatDay(wheel.formedOn) }),
          cave?.name,
          wheel.shape
        )}
        figure={grams(wheel.originalMassG)}
      />
      <KeptLogs family={family} owner={{ kind: 'wheel', id: wheel.id }} />
    </Card>
  );
}

function KeptMake({ family, make }: { family: Family; make: Make }) {
  const wheels = family.recordsOf('wheels');
  const milk = family
    .recordsOf('makeMilks')
    .map((use) => ({ ...use, ...(family.copy.milkLots.get(use.milkLotId) as MilkLot) }));
  const details = { ...make, milk, yield: yieldOf(milk, wheels), wheelCount: wheels.length };
  return (
    <>
      <YieldCard make={details} />
      <MilkCard make={details} />
      <ProcessCard make={details}>
        <KeptLogs family={family} owner={{ kind: 'make', id: make.id }} />
      </ProcessCard>
      <FirstFew items={wheels}>
        {(shown) =>
          shown.map((wheel) => <KeptWheel key={wheel.id} family={family} wheel={wheel} />)
        }
      </FirstFew>
    </>
  );
}

export function FamilyDetail({ family, onBack }: { family: Family; onBack?(): void }) {
  const { t } = useTranslation();
  const { entity, record } = family.root;
  const day = typeof record.date === 'string' && formatDay(record.date);
  return (
    <Page
      title={nameOfRecords(entity, [record])}
      status={dotted(t('backup.copy.inCopy'), day)}
      onBack={onBack}
    >
      {/* Beside the list, its card says all this. */}
      {onBack && <Findings family={family} />}
      {entity === 'makes' && <KeptMake family={family} make={record as Make} />}
      {entity === 'milkLots' && <LotCard lot={record as MilkLot} />}
      {entity === 'caves' && (
        <Card>
          <Fact label={describeTarget(record as Cave)} detail={(record as Cave).notes} />
          <KeptLogs family={family} owner={{ kind: 'cave', id: record.id }} />
        </Card>
      )}
    </Page>
  );
}
