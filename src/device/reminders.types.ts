import type { Reminder } from '@/lib/schedule';

export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface Reminders {
  permission(): Promise<Permission>;
  /** Shows the system's prompt, if it still can. */
  askPermission(): Promise<Permission>;
  /** Leaves exactly these pending. */
  keepOnly(wanted: Reminder[]): Promise<void>;
  /** Calls back when a reminder is tapped, also if that is what launched the app. */
  onOpened(callback: () => void): () => void;
}
