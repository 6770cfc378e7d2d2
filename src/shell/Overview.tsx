// What the detail pane shows until a row is chosen. A narrow window shows the list instead.
import { useTranslation } from 'react-i18next';

import type { Session } from '@/db/database';
import { countMakes, listMakes } from '@/db/makes';
import { countDueTasks } from '@/db/tasks';
import { countListedWheels } from '@/db/wheels';
import { formatNumber } from '@/i18n/numbers';
import { formatDay } from '@/lib/days';
import { useRead } from '@/state/queries';
import { useToday } from '@/state/today';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Facts } from '@/ui/Fact';
import { Page } from '@/ui/Page';
import { useLayout } from '@/ui/useLayout';

async function glance(session: Session, today: string) {
  const [latest] = await listMakes(session, { search: '' }, { offset: 0, limit: 1 });
  return {
    lastMadeOn: latest?.date,
    makes: await countMakes(session),
    wheels: await countListedWheels(session, { search: '', status: 'active' }),
    due: await countDueTasks(session, today),
  };
}

type Props = { of: 'makes' | 'wheels' | 'caves' | 'milk' };

function Glance({ of }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { data } = useRead(glance, today);
  return (
    <Page title={t('overview.title')} status={formatDay(today)}>
      {data?.lastMadeOn && (
        <Card>
          <Facts
            facts={[
              { label: t('overview.wheels'), figure: formatNumber(data.wheels) },
              { label: t('overview.due'), figure: formatNumber(data.due) },
              { label: t('overview.makes'), figure: formatNumber(data.makes) },
              { label: t('overview.lastMade'), figure: formatDay(data.lastMadeOn) },
            ]}
          />
        </Card>
      )}
      <EmptyState {...t(`overview.choose.${of}`, { returnObjects: true })} />
    </Page>
  );
}

export function Overview(props: Props) {
  return useLayout().isWide ? <Glance {...props} /> : null;
}
