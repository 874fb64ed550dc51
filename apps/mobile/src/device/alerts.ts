import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { oneAtATime } from '@/application/sync/oneAtATime';
import { t } from '@/i18n';
import type { Alert, Alerts } from '@/ports/cues';
import { androidSystem } from './phoneSystem';
import { removeNotifications } from './removeNotifications';

/** It sets alerts apart from reminders, which must be left alone. */
const ID_PREFIX = 'timer';

/** iOS keeps 64 pending notifications for an app and drops the rest. Reminders take up to 20. */
const MOST_PENDING = 44;

/** On Android the channel decides the sound, and one must exist before permission is asked. */
function channelOf({ hasSound }: Alert): string {
  return hasSound ? 'timers' : 'silent-timers';
}

async function openChannel(alert: Alert): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelOf(alert), {
    name: t(alert.hasSound ? 'session.alerts.channel' : 'session.alerts.silentChannel'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    ...(alert.hasSound ? {} : { sound: null }),
  });
}

function identifierOf({ at }: Alert): string {
  return `${ID_PREFIX}-${at}`;
}

/** It takes the place of a pending one for the same instant. */
async function add(alert: Alert, body: string | undefined): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: identifierOf(alert),
    content: { title: alert.title, body, sound: alert.hasSound },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // On iOS the library rounds down to a second, and fails if that is in the past.
      date: Math.ceil(alert.at / 1000) * 1000,
      channelId: channelOf(alert),
    },
  });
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
  let wanted: Alert[] = [];
  // Android reports "denied" before it has ever asked, so ask once a launch whatever it reports.
  // Both systems show nothing once the user has given a final answer.
  let permissionRequest: Promise<unknown> | undefined;

  async function isAllowed(alert: Alert): Promise<boolean> {
    await openChannel(alert);
    permissionRequest ??= Notifications.requestPermissionsAsync();
    await permissionRequest;
    return (await Notifications.getPermissionsAsync()).granted;
  }

  const apply = oneAtATime(async () => {
    await removeNotifications(ID_PREFIX, wanted.map(identifierOf));
    const [first] = wanted;
    if (!first || !(await isAllowed(first))) return;

    // The timer may have been changed, or have run out, while the permission dialog was up.
    const upcoming = wanted.filter(({ at }) => at > Date.now());
    const lastThatFits = upcoming.length > MOST_PENDING ? upcoming[MOST_PENDING - 1] : undefined;
    await Promise.all(
      upcoming
        .slice(0, MOST_PENDING)
        .map(alert => add(alert, alert === lastThatFits ? t('formats.alerts.last') : undefined)),
    );
  });

  function schedule(alerts: Alert[]): Promise<void> {
    wanted = alerts;
    return apply();
  }

  return {
    schedule,
    cancel: () => schedule([]),
    async mayBeLate() {
      if (!androidSystem || androidSystem.canScheduleExactAlarms()) return false;
      return (await Notifications.getPermissionsAsync()).granted;
    },
    async requestExactTiming() {
      if (!androidSystem) return;
      androidSystem.openExactAlarmSettings();
      await untilInFront();
      // An alarm stays as inexact as it was when it was set.
      await apply();
    },
  };
}
