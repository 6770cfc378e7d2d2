// Keeps the pending notifications in step with the tasks: at launch, after every write and on each
// return to the foreground. It runs after a save and apart from it, so it can never fail one.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { datesToRemind } from '@/db/tasks';
import { reminders } from '@/device/reminders';
import { now } from '@/device/system';
import { planReminders } from '@/lib/schedule';

import { useDatabase } from './WorkspaceProvider';

const PERMISSION = ['reminder permission'];

export function useReminderPermission() {
  const cache = useQueryClient();
  const { data: permission } = useQuery({ queryKey: PERMISSION, queryFn: reminders.permission });
  const ask = async () => {
    await reminders.askPermission().catch(console.warn);
    await cache.invalidateQueries({ queryKey: PERMISSION });
  };
  return { permission, ask };
}

/** Call it from within the tabs: any earlier, and the opening redirect to Makes would win. */
export function useReminderTaps(): void {
  useEffect(() => reminders.onOpened(() => router.navigate('/tasks')), []);
}

/** Draws nothing. */
export function ReminderKeeper() {
  const database = useDatabase();
  const { permission } = useReminderPermission();
  const { data: dates } = useQuery({
    queryKey: ['reminder dates', permission],
    queryFn: () => (permission === 'granted' ? database.read(datesToRemind) : []),
    enabled: permission !== undefined,
    // Each read reconciles, even one that finds the same dates.
    structuralSharing: false,
  });

  useEffect(() => {
    if (dates) reminders.keepOnly(planReminders(dates, now())).catch(console.warn);
  }, [dates]);

  return null;
}
