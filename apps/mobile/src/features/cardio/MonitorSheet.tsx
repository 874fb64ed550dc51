import { Banner, Button, List, Row, useColor } from '@rung/ui';
import type { ReactNode } from 'react';
import { ActivityIndicator, Linking } from 'react-native';
import { changePreferences } from '@/application/preferences';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { Monitor } from '@/ports/heartRate';
import { useMonitorScan } from './useMonitorScan';

type MonitorSheetProps = {
  /** Takes the place of `onClose` once a monitor is paired. */
  onPaired?: () => void;
  onClose: () => void;
};

export function nameMonitor({ name }: Monitor): string {
  return name ?? t('monitor.unnamed');
}

export function MonitorSheet({ onClose, onPaired = onClose }: MonitorSheetProps): ReactNode {
  const run = useRunAction();
  const paired = useTraining(({ preferences }) => preferences.monitor);
  const { state, found, restart } = useMonitorScan();
  const accent = useColor('accent');

  const remember = (monitor: Monitor | null): void =>
    run(context => {
      changePreferences(context, { monitor });
      if (monitor) onPaired();
      else onClose();
    });

  return (
    <Sheet title={t('monitor.title')} text={t('monitor.wear')} onClose={onClose}>
      {state === 'ready' ? (
        <List>
          {found.map(monitor => (
            <Row
              key={monitor.id}
              icon="heart-pulse"
              title={nameMonitor(monitor)}
              onPress={() => remember(monitor)}
            />
          ))}
          <Row
            leading={<ActivityIndicator color={accent} />}
            tone="quiet"
            title={t('monitor.looking')}
          />
        </List>
      ) : (
        <>
          <Banner tone="caution" icon="bluetooth-off" message={t(`monitor.states.${state}`)} />
          {state === 'refused' && (
            <Button
              label={t('common.openSettings')}
              onPress={() => run(() => Linking.openSettings())}
            />
          )}
          <Button label={t('common.tryAgain')} variant="secondary" onPress={restart} />
        </>
      )}
      {paired && (
        <Button
          label={t('monitor.forget', { name: nameMonitor(paired) })}
          variant="dangerLink"
          onPress={() => remember(null)}
        />
      )}
    </Sheet>
  );
}
