import * as Notifications from 'expo-notifications';

/** Asks the phone what it holds, since some may have been set before a restart. */
export async function removeNotifications(idPrefix: string, keptIds: string[] = []): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(idPrefix) && !keptIds.includes(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.identifier.startsWith(idPrefix)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}
