import * as Notifications from 'expo-notifications';
import { t } from '@/i18n';
import type { Alert, Alerts } from '@/ports/cues';

const IDENTIFIER = 'timer';

/** On Android the channel decides the sound, and one must exist before permission is asked. */
async function openChannel(hasSound: boolean): Promise<string> {
  const channelId = hasSound ? 'timers' : 'silent-timers';
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t(hasSound ? 'session.alerts.channel' : 'session.alerts.silentChannel'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    ...(hasSound ? {} : { sound: null }),
  });
  return channelId;
}

// No notification handler is set, so nothing shows while the app is in front and gives its own cue.
export function createAlerts(): Alerts {
  let latestAlert: Alert | null = null;
  // Android reports "denied" before it has ever asked, so ask once a launch whatever it reports.
  // Both systems show nothing once the user has given a final answer.
  let permissionRequest: Promise<unknown> | undefined;
  return {
    async schedule(alert) {
      latestAlert = alert;
      const channelId = await openChannel(alert.hasSound);
      permissionRequest ??= Notifications.requestPermissionsAsync();
      await permissionRequest;
      const { granted } = await Notifications.getPermissionsAsync();
      // The rest may have been skipped or extended while the permission dialog was up.
      if (!granted || latestAlert !== alert) return;
      await Notifications.scheduleNotificationAsync({
        identifier: IDENTIFIER,
        content: { title: alert.title, sound: alert.hasSound },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: alert.at,
          channelId,
        },
      });
    },
    async cancel() {
      latestAlert = null;
      await Notifications.cancelScheduledNotificationAsync(IDENTIFIER);
      await Notifications.dismissNotificationAsync(IDENTIFIER);
    },
  };
}
