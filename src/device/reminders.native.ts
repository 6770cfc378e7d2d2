// Local notifications through expo-notifications. No push service is ever contacted.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '@/i18n';
import type { Reminder } from '@/lib/reminderPlan';

import type { Permission, Reminders } from './reminders.types';

const CHANNEL = 'care';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android 13 reports "denied" before it has ever asked, so the status itself is not used.
const permissionOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'denied';

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('tasks.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** iOS follows the wall clock wherever the phone goes. Android accepts only an instant. */
function triggerFor({ wallTime, instant }: Reminder): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: new Date(instant), channelId: CHANNEL };
  const [year, month, day, hour, minute] = wallTime.split(/\D/).map(Number);
  return { type: CALENDAR, year, month, day, hour, minute, repeats: false };
}

const identifierOf = ({ instant }: Reminder) => `care-${instant}`;

async function reconcile(wanted: Reminder[], afresh: boolean): Promise<void> {
  const settled = new Set<Reminder>();
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const reminder = wanted.find((each) => identifierOf(each) === identifier);
    if (!reminder) await Notifications.cancelScheduledNotificationAsync(identifier);
    else if (reminder.title === content.title && reminder.body === content.body)
      settled.add(reminder);
  }
  const missing = wanted.filter((each) => !each.isPast && (afresh || !settled.has(each)));
  if (missing.length > 0) await ensureChannel();
  // Scheduling under an identifier that is in use replaces that reminder.
  for (const reminder of missing) {
    const content = { title: reminder.title, body: reminder.body };
    await Notifications.scheduleNotificationAsync({
      identifier: identifierOf(reminder),
      content,
      trigger: triggerFor(reminder),
    });
  }
}

let lastTurn: Promise<void> = Promise.resolve();

export const reminders: Reminders = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    // Android 13 shows no prompt until there is a channel.
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  keepOnly(wanted, { afresh } = { afresh: false }) {
    // In turn, or an older list could schedule what a newer one has just cancelled.
    lastTurn = lastTurn.catch(() => {}).then(() => reconcile(wanted, afresh));
    return lastTurn;
  },

  onOpened(callback) {
    const open = () => {
      Notifications.clearLastNotificationResponse();
      callback();
    };
    if (Notifications.getLastNotificationResponse()) open();
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
