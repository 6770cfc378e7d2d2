// A make, lot or cave in the list of the previous workspace.
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';

import type { Family } from '@/lib/backup/families';
import { formatDay } from '@/lib/days';
import { dotted, litres, yieldFigure } from '@/lib/figures';
import { nameOfRecords } from '@/lib/recordNames';
import { yieldOf } from '@/lib/yield';
import { Card } from '@/ui/Card';
import { Fact } from '@/ui/Fact';

import { Findings } from './Findings';

interface Props {
  family: Family;
  isOpen: boolean;
  onOpen(): void;
}

export function FamilyCard({ family, isOpen, onOpen }: Props) {
  const { t } = useTranslation();
  const { entity, record } = family.root;
  const result =
    entity === 'makes' && yieldOf(family.recordsOf('makeMilks'), family.recordsOf('wheels'));
  const day = typeof record.date === 'string' && formatDay(record.date);
  return (
    <Card isMarked={isOpen}>
      <Fact
        isTitle
        label={nameOfRecords(entity, [record])}
        detail={
          result
            ? dotted(day, litres(result.litres))
            : dotted(upperFirst(t(`singular.${entity}`)), day)
        }
        figure={result ? yieldFigure(result) : null}
        onPress={onOpen}
      />
      <Findings family={family} />
    </Card>
  );
}
