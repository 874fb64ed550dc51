import { useEffect, useState } from 'react';
import { useAppContext } from '@/hooks/useAppContext';
import type { BluetoothState, Monitor } from '@/ports/heartRate';
import type { Unsubscribe } from '@/ports/phone';

type MonitorScan = {
  state: BluetoothState | 'failed';
  found: Monitor[];
  restart: () => void;
};

export function useMonitorScan(): MonitorScan {
  const { monitors, reportError } = useAppContext().services;
  const [state, setState] = useState<MonitorScan['state']>('ready');
  const [found, setFound] = useState<Monitor[]>([]);
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isWanted = true;
    let stop: Unsubscribe | undefined;
    const add = (monitor: Monitor): void =>
      setFound(known => (known.some(({ id }) => id === monitor.id) ? known : [...known, monitor]));
    function fail(error: unknown): void {
      reportError(error);
      setState('failed');
    }

    monitors.prepare().then(prepared => {
      setState(prepared);
      if (isWanted && prepared === 'ready') stop = monitors.scan(add, fail);
    }, fail);

    return () => {
      isWanted = false;
      stop?.();
    };
  }, [monitors, reportError, tries]);

  return { state, found, restart: () => setTries(tries + 1) };
}
