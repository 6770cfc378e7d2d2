// What a make's screen says of the make itself. The previous workspace shows its makes with these too.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MakeDetails } from '@/db/makes';
import { describeMilk } from '@/features/milk/describeMilk';
import { formatDay } from '@/lib/days';
import { UNITS } from '@/lib/entities';
import { dotted, kilograms, litres, lotName, measure, yieldFigure } from '@/lib/figures';
import { Card } from '@/ui/Card';
import { Facts } from '@/ui/Fact';
import { FigureCard } from '@/ui/FigureCard';
import { Text } from '@/ui/Text';

const PROCESS_FIGURES = ['rennetMl', 'setTempC', 'cutMinutes', 'cookTempC', 'millingPh'] as const;

export function YieldCard({ make }: { make: MakeDetails }) {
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

export function MilkCard({ make, onOpen }: { make: MakeDetails; onOpen?(lotId: string): void }) {
  const { t } = useTranslation();
  return (
    <Card title={t('milk.title')}>
      {make.milk.length === 0 && <Text tone="muted">{t('makes.noMilk')}</Text>}
      <Facts
        facts={make.milk.map((lot) => ({
          label: lotName(lot),
          detail: dotted(formatDay(lot.date), describeMilk(lot)),
          figure: litres(lot.litresUsed),
          onPress: onOpen && (() => onOpen(lot.id)),
        }))}
      />
    </Card>
  );
}

export function ProcessCard({ make, children }: { make: MakeDetails; children?: ReactNode }) {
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
      {children}
    </Card>
  );
}
