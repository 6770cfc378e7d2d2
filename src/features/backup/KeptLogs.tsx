// The logs of one make, wheel or cave of the copy, worded as its own screen words them.
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';

import type { Owner } from '@/db/records';
import { readingLog } from '@/features/caves/readingLog';
import { observationLog, tastingLog } from '@/features/notes/logs';
import { saltLog } from '@/features/salt/saltLog';
import { careLog, describeDue } from '@/features/tasks/logs';
import { weighingLog } from '@/features/wheels/logs';
import type { Log } from '@/frames/detail/log';
import type { Family } from '@/lib/backup/families';
import { type Located, parentOf, standingIn } from '@/lib/backup/lineage';
import type { Entity, RecordOf } from '@/lib/entities';
import { dotted } from '@/lib/figures';
import { groupedBy } from '@/lib/grouped';
import type { Wheel } from '@/lib/model';
import { type FactProps, Facts } from '@/ui/Fact';
import { FirstFew } from '@/ui/FirstFew';
import { Text } from '@/ui/Text';

interface Props {
  family: Family;
  owner: Owner;
}

export function KeptLogs({ family, owner }: Props) {
  const { t } = useTranslation();
  const ownOf = groupedBy(
    family.members.filter((member) => parentOf(family.copy, member)?.record.id === owner.id),
    'entity'
  );

  function log<E extends Entity>(
    entity: E,
    name: Log['name'],
    describe: (record: RecordOf<E>, owner: Owner) => FactProps
  ) {
    const members = ownOf(entity).filter(({ record }) => (record.state ?? 'open') === 'open');
    const factOf = (member: Located) => {
      const fact = describe(member.record as RecordOf<E>, owner);
      const standing = family.mark === 'onlyHere' ? 'same' : standingIn([family.current], member);
      return {
        ...fact,
        detail: dotted(fact.detail, standing !== 'same' && t(`backup.copy.standings.${standing}`)),
      };
    };
    return (
      members.length > 0 && (
        <>
          <Text variant="overline" tone="muted">
            {t(`logs.${name}.title`)}
          </Text>
          <FirstFew items={sortBy(members, ({ record }) => record.at).reverse()}>
            {(shown) => <Facts facts={shown.map(factOf)} />}
          </FirstFew>
        </>
      )
    );
  }

  return (
    <>
      {log('weightRecords', 'weighings', (row) =>
        weighingLog.describe({ ...(family.copy.wheels.get(row.wheelId) as Wheel), ...row }, owner)
      )}
      {log('climateReadings', 'readings', readingLog.describe)}
      {log('careTasks', 'tasks', (task) => ({
        label: t(`careTypes.${task.type}`),
        detail: describeDue(task),
      }))}
      {log('careEvents', 'care', careLog.describe)}
      {log('observations', 'observations', (row) =>
        observationLog.describe({ ...row, label: null }, owner)
      )}
      {log('tastingNotes', 'tastings', (row) => tastingLog.describe({ ...row, label: '' }, owner))}
      {log('saltCalcs', 'salt', (row) => saltLog.describe({ ...row, label: null }, owner))}
    </>
  );
}
