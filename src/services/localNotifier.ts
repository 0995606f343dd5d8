// The production Notifier, on expo-notifications. It never registers for push notifications.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminder } from '../lock/plan/reminders';
import type { Notifier } from './notifier';

const CHANNEL_ID = 'reminders';
/** Distinguishes reminders from the shield's notifications. */
const IDENTIFIER_PREFIX = 'reminder-';

function isReminder({ identifier }: Notifications.NotificationRequest): boolean {
  return identifier.startsWith(IDENTIFIER_PREFIX);
}

async function requestPermission(channelName: string): Promise<boolean> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
    });
  }
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true },
    android: {},
  });
  return granted;
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const scheduledRequests = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    scheduledRequests
      .filter(isReminder)
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
  await Promise.all(
    reminders.map(({ dueAtMs, title, body }) =>
      Notifications.scheduleNotificationAsync({
        identifier: IDENTIFIER_PREFIX + dueAtMs,
        content: { title, body, sound: false },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: dueAtMs,
          channelId: CHANNEL_ID,
        },
      }),
    ),
  );
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (isReminder(request)) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

function addTapListener(listener: () => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response || !isReminder(response.notification.request)) return;
    // Otherwise a remount would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export const localNotifier: Notifier = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
  requestPermission,
  openSettings: () => Linking.openSettings(),
  replaceReminders,
  addTapListener,
};
