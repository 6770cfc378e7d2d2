// A browser cannot schedule notifications, so reminders are always off there.
import type { Reminders } from './reminders.types';

export const reminders: Reminders = {
  permission: async () => 'unsupported',
  askPermission: async () => 'unsupported',
  keepOnly: async () => {},
  onOpened: () => () => {},
};
