// One tap logs a step now. On a day that is being typed in afterwards, it asks for the time.
import find from 'lodash/find';
import { useTranslation } from 'react-i18next';

import { logStepNow } from '@/actions/steps';
import type { MakeDay } from '@/db/makeDay';
import { pulseSuccess } from '@/device/haptics';
import { now } from '@/device/system';
import { openEditor } from '@/frames/navigation';
import { useRunOnce } from '@/frames/useRunOnce';
import { formatClock } from '@/lib/days';
import { excerpt } from '@/lib/excerpt';
import { dotted } from '@/lib/figures';
import { fold } from '@/lib/fold';
import { stepsToLog } from '@/lib/makeDay/steps';
import { isLive } from '@/lib/makeDay/times';
import { measured, offsetOf } from '@/lib/makeDay/wording';
import { useToday } from '@/state/today';
import { useChange } from '@/state/useChange';
import { type ButtonProps, ButtonRow } from '@/ui/Button';
import { Text } from '@/ui/Text';

export function StepButtons({ make, timeline, lastTime }: MakeDay) {
  const { t } = useTranslation();
  const change = useChange();
  const runOnce = useRunOnce();
  const today = useToday();
  const { names, next } = stepsToLog(timeline, lastTime);
  const earlier = next ? find(lastTime, { folded: fold(next) }) : undefined;

  const log = async (step: string) => {
    if (!isLive(make, timeline, now())) openEditor('step', { makeId: make.id, step });
    else if (await change((session) => logStepNow(session, make.id, step))) pulseSuccess();
  };
  return (
    <>
      {timeline.length === 0 && (
        <Text tone="muted">
          {t(make.date === today ? 'makeDay.empty.live' : 'makeDay.empty.later')}
        </Text>
      )}
      <ButtonRow
        buttons={[
          ...names.map((name): ButtonProps => ({
            label: name,
            look: name === next ? 'main' : 'plain',
            onPress: () => runOnce(() => log(name)),
          })),
          { label: t('makeDay.other'), onPress: () => openEditor('step', { makeId: make.id }) },
        ]}
      />
      {earlier && (
        <Text variant="small" tone="muted">
          {t('makeDay.lastTime', {
            recorded: dotted(
              earlier.name,
              offsetOf(lastTime, earlier) ?? formatClock(earlier.at),
              measured(earlier),
              excerpt(earlier.note)
            ),
          })}
        </Text>
      )}
    </>
  );
}
