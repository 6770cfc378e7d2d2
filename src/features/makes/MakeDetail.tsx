// One make: its yield first, then the wheels and milk that it comes from.
import { useTranslation } from 'react-i18next';

import { findMake, type MakeDetails } from '@/db/makes';
import { withSameRecipe } from '@/db/trials';
import { DetailPage } from '@/frames/detail/DetailPage';
import { Loaded } from '@/frames/detail/Loaded';
import { LogCard } from '@/frames/detail/LogCard';
import { useOpenInStack, useOpenTrials } from '@/frames/navigation';
import { useRunOnce } from '@/frames/useRunOnce';
import { formatDay } from '@/lib/days';
import { UNITS } from '@/lib/entities';
import { dotted, kilograms, litres, lotName, measure, yieldFigure } from '@/lib/figures';
import { useRead } from '@/state/queries';
import { useDatabase } from '@/state/WorkspaceProvider';
import { Card } from '@/ui/Card';
import { Facts } from '@/ui/Fact';
import { FigureCard } from '@/ui/FigureCard';
import { Text } from '@/ui/Text';

import { describeMilk } from '../milk/describeMilk';
import { NotesCards } from '../notes/NotesCards';
import { wheelLog } from '../wheels/logs';

const PROCESS_FIGURES = ['rennetMl', 'setTempC', 'cutMinutes', 'cookTempC', 'millingPh'] as const;

function YieldCard({ make }: { make: MakeDetails }) {
  const { t } = useTranslation();
  const { kgPer10L, massKg, litres: milk } = make.yield;
  const mass = kilograms(massKg);
  return (
    <FigureCard
      title={t('yield.title')}
      figure={kgPer10L && yieldFigure(make.yield)}
      unit={t('yield.unit')}
      reason={yieldFigure(make.yield)}
      note={
        kgPer10L
          ? t('yield.from', { mass, litres: litres(milk) })
          : make.wheelCount > 0
            ? mass
            : undefined
      }
    />
  );
}

function MilkCard({ make }: { make: MakeDetails }) {
  const { t } = useTranslation();
  const openInStack = useOpenInStack();
  return (
    <Card title={t('milk.title')}>
      {make.milk.length === 0 && <Text tone="muted">{t('makes.noMilk')}</Text>}
      <Facts
        facts={make.milk.map((lot) => ({
          label: lotName(lot),
          detail: dotted(formatDay(lot.date), describeMilk(lot)),
          figure: litres(lot.litresUsed),
          onPress: () => openInStack({ kind: 'lot', id: lot.id }),
        }))}
      />
    </Card>
  );
}

function ProcessCard({ make }: { make: MakeDetails }) {
  const { t } = useTranslation();
  const facts = [
    make.cultureNotes && { label: t('fields.cultureNotes'), detail: make.cultureNotes },
    ...PROCESS_FIGURES.map((field) => {
      const value = make[field];
      return (
        value !== null && { label: t(`fields.${field}`), figure: measure(value, UNITS[field]) }
      );
    }),
    make.notes && { label: t('fields.notes'), detail: make.notes },
  ];
  return (
    <Card title={t('makes.process')}>
      {facts.some(Boolean) ? (
        <Facts facts={facts} />
      ) : (
        <Text tone="muted">{t('makes.noProcess')}</Text>
      )}
    </Card>
  );
}

export function MakeDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const runOnce = useRunOnce();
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
            otherButton={{ label: t('makes.compare'), onPress: compare }}
          />
          <MilkCard make={make} />
          <ProcessCard make={make} />
        </DetailPage>
      )}
    </Loaded>
  );
}
