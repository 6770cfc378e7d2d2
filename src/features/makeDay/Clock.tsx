// Counts up from the rennet and from the latest step, until that is two days old.
import { useTranslation } from 'react-i18next';

import { type DayEntry, originOf, stepsIn } from '@/lib/makeDay/steps';
import { hasClockStopped, minutesBetween } from '@/lib/makeDay/times';
import { duration, inSentence } from '@/lib/makeDay/wording';
import { useNow } from '@/state/today';
import { FigureCard } from '@/ui/FigureCard';

export function Clock({ timeline }: { timeline: DayEntry[] }) {
  const { t } = useTranslation();
  const present = useNow();
  const [origin, latest] = [originOf(timeline), stepsIn(timeline).at(-1)];
  if (!origin || !latest) return null;

  if (hasClockStopped(latest, present)) {
    return (
      <FigureCard
        title={t('makeDay.span', { from: inSentence(origin), to: inSentence(latest) })}
        figure={duration(minutesBetween(origin.at, latest.at))}
      />
    );
  }
  const since = (entry: DayEntry) => ({
    step: inSentence(entry),
    time: duration(Math.max(minutesBetween(entry.at, present), 0)),
  });
  return (
    <FigureCard
      title={t('makeDay.since', since(origin))}
      figure={since(origin).time}
      note={latest === origin ? undefined : t('makeDay.sinceLatest', since(latest))}
    />
  );
}
