// Planned and recorded care, on a wheel and on a cave alike.
import flatMap from 'lodash/flatMap';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Owner } from '@/db/records';
import { LogCard } from '@/frames/detail/LogCard';
import { openEditor, useOpenInStack } from '@/frames/navigation';
import { ReadFailure } from '@/frames/ReadFailure';
import { ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Fact } from '@/ui/Fact';
import { Text } from '@/ui/Text';

import { careLog, taskLog } from './logs';
import { RemindersOff } from './RemindersOff';
import { TaskLine } from './TaskLine';
import { useTaskGroups } from './useTaskGroups';

function TasksCard({ owner }: { owner: Owner }) {
  const { t } = useTranslation();
  const { rows, keep, hasMore, query } = useTaskGroups(owner, 10);
  const openInStack = useOpenInStack();
  return (
    <Card title={t('logs.tasks.title')}>
      <RemindersOff owner={owner} />
      <ReadFailure query={query} />
      {rows?.length === 0 && <Text tone="muted">{t('logs.tasks.none')}</Text>}
      <View>
        {flatMap(rows, 'tasks').map((task) => (
          <TaskLine key={task.id} tasks={[task]} keep={keep} isOnOwner />
        ))}
        {hasMore && (
          <Fact
            label={t('logs.tasks.all')}
            onPress={() => openInStack({ kind: taskLog.name, id: owner.id, of: owner.kind })}
          />
        )}
      </View>
      <ButtonRow
        buttons={[
          {
            label: t('tasks.new'),
            onPress: () => openEditor('task', { [`${owner.kind}Id`]: owner.id }),
          },
        ]}
      />
    </Card>
  );
}

export function CareCards({ owner, canPlan }: { owner: Owner; canPlan: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {canPlan && <TasksCard owner={owner} />}
      <LogCard log={careLog} owner={owner} add={{ label: t('tasks.logCare'), editor: 'care' }} />
    </>
  );
}
