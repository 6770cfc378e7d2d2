// The local calendar day. It moves on at midnight while the app is open.
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { now } from '@/device/system';
import { dayOf } from '@/lib/days';

const MINUTE_MS = 60_000;

const TodayContext = createContext('');

export const useToday = () => use(TodayContext);

export function TodayProvider({ children }: { children: ReactNode }) {
  const [today, setToday] = useState(() => dayOf(now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      clearTimeout(timer);
      setToday(dayOf(now()));
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tick();
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}
