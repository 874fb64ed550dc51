import { List, Row, Toggle } from '@rung/ui';
import { useCallback, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { changePreferences } from '@/application/preferences';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';

export function ReminderList(): ReactNode {
  const run = useRunAction();
  const { reminders, reportError } = useUserContext().services;
  const { isAllowed, requestAccess, TimePicker } = reminders;
  const { hasReminders, reminderTime } = useTraining(({ preferences }) => preferences);
  const [isBlocked, setIsBlocked] = useState(false);

  useOnForeground(
    useCallback(
      () => run(async () => setIsBlocked(hasReminders && !(await isAllowed()))),
      [run, hasReminders, isAllowed],
    ),
  );

  const turn = (isOn: boolean): void =>
    run(async context => {
      if (isOn) await requestAccess();
      changePreferences(context, { hasReminders: isOn });
    });

  return (
    <List>
      <Row
        icon="calendar"
        title={t('reminders.name')}
        detail={t('reminders.detail')}
        trailing={<Toggle label={t('reminders.name')} isOn={hasReminders} onChange={turn} />}
      />
      {hasReminders && (
        <Row
          icon="timer"
          title={t('reminders.time')}
          trailing={
            <TimePicker
              label={t('reminders.time')}
              time={reminderTime}
              onChange={time => run(context => changePreferences(context, { reminderTime: time }))}
              onFailed={reportError}
            />
          }
        />
      )}
      {isBlocked && (
        <Row
          icon="circle-exclamation-point"
          tone="caution"
          title={t('reminders.blocked')}
          detail={t('reminders.blockedDetail')}
          onPress={() => run(() => Linking.openSettings())}
        />
      )}
    </List>
  );
}
