// Keeps the pending notifications in step with the tasks: at launch, after every write and on each
// return to the foreground. It runs after a save and apart from it, so it can never fail one.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useRef, useState } from 'react';

import { tasksToRemind } from '@/db/tasks';
import { reminders } from '@/device/reminders';
import { now } from '@/device/system';
import { planReminders } from '@/lib/reminderPlan';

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

const RetryContext = createContext<(() => unknown) | null>(null);

/** If the last attempt to schedule failed, the way to try again. */
export const useSchedulingRetry = () => use(RetryContext);

export function ReminderKeeper({ children }: { children: ReactNode }) {
  const database = useDatabase();
  const { permission } = useReminderPermission();
  const [hasFailed, setHasFailed] = useState(false);
  // A force stop on Android clears the alarms but not their list, so each launch distrusts the list.
  const hasScheduled = useRef(false);
  const { data: tasks, refetch } = useQuery({
    queryKey: ['tasks to remind', permission],
    queryFn: () => (permission === 'granted' ? database.read(tasksToRemind) : []),
    enabled: permission !== undefined,
    // Each read reconciles, even one that finds the same tasks.
    structuralSharing: false,
  });

  useEffect(() => {
    if (!tasks) return;
    reminders.keepOnly(planReminders(tasks, now()), { afresh: !hasScheduled.current }).then(
      () => {
        hasScheduled.current = true;
        setHasFailed(false);
      },
      () => setHasFailed(true)
    );
  }, [tasks]);

  return <RetryContext value={hasFailed ? refetch : null}>{children}</RetryContext>;
}
