// The make sheet: a clock, a button for each step still to log, and the steps so far.
import { useTranslation } from 'react-i18next';

import { takeOver } from '@/actions/steps';
import { findMakeDay, type MakeDay } from '@/db/makeDay';
import { Loaded } from '@/frames/detail/Loaded';
import { goBack } from '@/frames/navigation';
import { useRunOnce } from '@/frames/useRunOnce';
import { formatDay } from '@/lib/days';
import { UNITS } from '@/lib/entities';
import { dotted, measure } from '@/lib/figures';
import { findStep, originOf } from '@/lib/makeDay/steps';
import { figuresToTakeOver, phCurve } from '@/lib/makeDay/times';
import { inSentence } from '@/lib/makeDay/wording';
import { useRead } from '@/state/queries';
import { useChange } from '@/state/useChange';
import { Button } from '@/ui/Button';
import { Page } from '@/ui/Page';

import { Clock } from './Clock';
import { Flocculation } from './Flocculation';
import { PhChart } from './PhChart';
import { StepButtons } from './StepButtons';
import { Timeline } from './Timeline';

function TakeOver({ make, timeline }: MakeDay) {
  const { t } = useTranslation();
  const change = useChange();
  const runOnce = useRunOnce();
  return figuresToTakeOver(make, timeline).map(({ field, value }) => (
    <Button
      key={field}
      label={t(`makeDay.takeOver.${field}`, { value: measure(value, UNITS[field]) })}
      onPress={() => runOnce(() => change((session) => takeOver(session, make, field, value)))}
    />
  ));
}

export function MakeDayScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useRead(findMakeDay, id)} what="make">
      {(day) => {
        const { make, timeline } = day;
        // Until the cut, the flocculation times are what is being watched, so they come before the steps.
        const isCut = findStep(timeline, 'cut') !== undefined;
        const origin = originOf(timeline) ?? timeline[0];
        return (
          <Page
            title={t('makeDay.title')}
            status={dotted(make.recipeName, formatDay(make.date))}
            onBack={goBack}
            hasWholeWidth
            aside={
              origin && (
                <>
                  {isCut && <Flocculation timeline={timeline} />}
                  <PhChart
                    from={inSentence(origin)}
                    series={[{ index: 0, lines: [phCurve(timeline, origin)] }]}
                  />
                </>
              )
            }
          >
            <Clock timeline={timeline} />
            <StepButtons {...day} />
            {!isCut && <Flocculation timeline={timeline} />}
            <Timeline timeline={timeline} date={make.date} />
            <TakeOver {...day} />
          </Page>
        );
      }}
    </Loaded>
  );
}
