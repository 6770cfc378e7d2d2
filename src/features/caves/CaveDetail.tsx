// One cave: its climate, the wheels that it holds, and its own care.
import { useTranslation } from 'react-i18next';

import { findCave } from '@/db/caves';
import { roundButton } from '@/features/wheels/roundButton';
import { DetailPage } from '@/frames/detail/DetailPage';
import { Loaded } from '@/frames/detail/Loaded';
import { LogCard } from '@/frames/detail/LogCard';
import { openEditor } from '@/frames/navigation';
import { formatInstant } from '@/lib/days';
import { describeReading } from '@/lib/figures';
import { useRead } from '@/state/queries';
import { ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { CareCards } from '../tasks/CareCards';
import { wheelLog } from '../wheels/logs';
import { ClimateCharts } from './ClimateCharts';
import { describeTarget, offTarget } from './describeClimate';
import { readingLog } from './readingLog';

export function CaveDetail({ id }: { id: string }) {
  const { t } = useTranslation();
  const record = { kind: 'cave', id } as const;
  return (
    <Loaded query={useRead(findCave, id)} what="cave">
      {(cave) => (
        <DetailPage
          record={record}
          title={cave.name}
          status={t('counted.wheels', { count: cave.wheelCount })}
          aside={
            <>
              <LogCard log={wheelLog} owner={record} />
              <LogCard log={readingLog} owner={record} />
              <CareCards owner={record} canPlan />
              {cave.notes !== '' && (
                <Card title={t('fields.notes')}>
                  <Text>{cave.notes}</Text>
                </Card>
              )}
            </>
          }
        >
          <Card title={t('caves.latestTitle')} isFilled>
            <Text variant="figureLarge" tone="onFill">
              {cave.readAt ? describeReading(cave) : '—'}
            </Text>
            {offTarget(cave).map((words) => (
              <Text key={words} variant="strong" tone="onFill">
                {words}
              </Text>
            ))}
            <Text tone="onFill">
              {cave.readAt && `${formatInstant(cave.readAt)}\n`}
              {describeTarget(cave)}
            </Text>
          </Card>
          <ButtonRow
            buttons={[
              {
                label: t('caves.addReading'),
                look: 'main',
                onPress: () => openEditor('reading', { caveId: id }),
              },
              cave.wheelCount > 0 && roundButton({ caveId: id }),
            ]}
          />
          <ClimateCharts cave={cave} />
        </DetailPage>
      )}
    </Loaded>
  );
}
