// A make's steps in one paragraph, on its own screen.
import { useTranslation } from 'react-i18next';

import { findMakeDay } from '@/db/makeDay';
import { formatClock } from '@/lib/days';
import { excerpt } from '@/lib/excerpt';
import { dotted } from '@/lib/figures';
import { stepsIn } from '@/lib/makeDay/steps';
import { useRead } from '@/state/queries';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

export function StepsInBrief({ makeId }: { makeId: string }) {
  const { t } = useTranslation();
  const steps = stepsIn(useRead(findMakeDay, makeId).data?.timeline ?? []);
  if (steps.length === 0) return null;
  return (
    <Card title={t('makeDay.title')}>
      <Text>
        {excerpt(dotted(...steps.map(({ at, name }) => `${formatClock(at)} ${name}`)), 400)}
      </Text>
    </Card>
  );
}
