// The present minute and the local calendar day, which move on while the app is open.
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { now } from '@/device/system';
import { dayOf, MINUTE_MS } from '@/lib/days';

const TodayContext = createContext('');

export const useToday = () => use(TodayContext);

/** Redraws its caller every minute. */
export function useNow(): string {
  const [instant, setInstant] = useState(now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      clearTimeout(timer);
      setInstant(now());
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tick();
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return instant;
}

export function TodayProvider({ children }: { children: ReactNode }) {
  return <TodayContext value={dayOf(useNow())}>{children}</TodayContext>;
}
