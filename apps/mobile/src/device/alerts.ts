import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { t } from '@/i18n';
import type { Alert, Alerts } from '@/ports/cues';
import { androidSystem } from './phoneSystem';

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

function untilInFront(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

// No notification handler is set, so nothing shows while the app is in front and gives its own cue.
export function createAlerts(): Alerts {
  let latestAlert: Alert | null = null;
  // Android reports "denied" before it has ever asked, so ask once a launch whatever it reports.
  // Both systems show nothing once the user has given a final answer.
  let permissionRequest: Promise<unknown> | undefined;

  async function schedule(alert: Alert): Promise<void> {
    latestAlert = alert;
    const channelId = await openChannel(alert.hasSound);
    permissionRequest ??= Notifications.requestPermissionsAsync();
    await permissionRequest;
    const { granted } = await Notifications.getPermissionsAsync();
    // The rest may have been skipped or extended, or have run out, while the permission dialog was up.
    if (!granted || latestAlert !== alert || alert.at <= Date.now()) return;
    await Notifications.scheduleNotificationAsync({
      identifier: IDENTIFIER,
      content: { title: alert.title, sound: alert.hasSound },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        // On iOS the library rounds down to a second, and fails if that is in the past.
        date: Math.ceil(alert.at / 1000) * 1000,
        channelId,
      },
    });
  }

  return {
    schedule,
    async mayBeLate() {
      if (!androidSystem || androidSystem.canScheduleExactAlarms()) return false;
      return (await Notifications.getPermissionsAsync()).granted;
    },
    async requestExactTiming() {
      if (!androidSystem) return;
      androidSystem.openExactAlarmSettings();
      await untilInFront();
      // An alarm stays as inexact as it was when it was set.
      if (latestAlert) await schedule(latestAlert);
    },
    async cancel() {
      latestAlert = null;
      await Notifications.cancelScheduledNotificationAsync(IDENTIFIER);
      await Notifications.dismissNotificationAsync(IDENTIFIER);
    },
  };
}
