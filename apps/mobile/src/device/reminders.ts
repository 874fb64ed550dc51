import type { Instant } from '@rung/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { oneAtATime } from '@/application/sync/oneAtATime';
import { t } from '@/i18n';
import type { Reminder, Reminders } from '@/ports/reminders';
import { removeNotifications } from './removeNotifications';
import { TimePicker } from './TimePicker';

/** It sets reminders apart from the timer's alert, which must be left alone. */
const ID_PREFIX = 'reminder-';
const CHANNEL_ID = 'reminders';

/** On Android a channel must exist before permission is asked. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isAllowed(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

/**
 * A weekly trigger cannot skip a day, so each reminder has its own. On iOS it follows the phone
 * into another time zone. Android has no such trigger, and keeps the instant until it is set again.
 */
function triggerFor(at: Instant): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS !== 'ios') return { type: DATE, date: at, channelId: CHANNEL_ID };
  const date = new Date(at);
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

async function schedule(reminders: Reminder[]): Promise<void> {
  if (reminders.length === 0 || !(await isAllowed())) return;
  await openChannel();
  for (const { at, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${ID_PREFIX}${at}`,
      content: { title, body, sound: true },
      trigger: triggerFor(at),
    });
  }
}

export function createReminders(): Reminders {
  let wanted: Reminder[] = [];
  // Two replacements that overlapped could each leave some of the other's reminders behind.
  const replace = oneAtATime(async () => {
    await removeNotifications(ID_PREFIX);
    await schedule(wanted);
  });

  return {
    async requestAccess() {
      await openChannel();
      await Notifications.requestPermissionsAsync();
    },
    isAllowed,
    replaceAll(reminders) {
      wanted = reminders;
      return replace();
    },
    TimePicker,
  };
}
