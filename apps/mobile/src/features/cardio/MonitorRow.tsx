import { Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { MonitorSheet, nameMonitor } from './MonitorSheet';

export function MonitorRow(): ReactNode {
  const monitor = useTraining(({ preferences }) => preferences.monitor);
  const [isPairing, setIsPairing] = useState(false);
  return (
    <>
      <Row
        icon="bluetooth"
        title={t('monitor.title')}
        detail={monitor ? nameMonitor(monitor) : t('monitor.offer')}
        onPress={() => setIsPairing(true)}
      />
      {isPairing && <MonitorSheet onClose={() => setIsPairing(false)} />}
    </>
  );
}
