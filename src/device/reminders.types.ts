import type { Reminder } from '@/lib/reminderPlan';

export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface Reminders {
  permission(): Promise<Permission>;
  /** Shows the system's prompt, if it still can. */
  askPermission(): Promise<Permission>;
  /** Leaves exactly these pending. With `afresh`, those already listed are scheduled again too. */
  keepOnly(wanted: Reminder[], options?: { afresh: boolean }): Promise<void>;
  /** Calls back when a reminder is tapped, also if that is what launched the app. */
  onOpened(callback: () => void): () => void;
}
