import { heartRateIn, parseHeartRatePacket, READING_LASTS_MS } from '@rung/domain';
import type { Unsubscribe } from '@/ports/phone';
import type { Services } from '@/ports/services';
import type { MonitorConnection } from '@/stores/heart';

const RETRY_MS = 3000;
const QUICK_RETRIES = 3;

/** Keeps a monitor connected until stopped, and reports each change in the state of the connection. */
export function connectMonitor(
  { monitors, clock, reportError }: Services,
  monitorId: string,
  onChange: (connection: MonitorConnection) => void,
): Unsubscribe {
  let isStopped = false;
  let hasConnected = false;
  let quickFailures = 0;
  let disconnect: Unsubscribe | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  /** Reports a state, and what happens if nothing else does for a while. */
  function setState(connection: MonitorConnection, afterMs?: number, then?: () => void): void {
    if (isStopped) return;
    clearTimeout(timeout);
    if (then) timeout = setTimeout(then, afterMs);
    onChange(connection);
  }

  const awaitPacket = (connection: MonitorConnection): void =>
    setState(connection, READING_LASTS_MS, () => setState({ status: 'silent' }));
  const retry = (connection: MonitorConnection): void =>
    setState(connection, RETRY_MS, () => void connect());

  function onPacket(bytes: Uint8Array): void {
    const packet = parseHeartRatePacket(bytes);
    const bpm = packet && heartRateIn(packet);
    if (bpm !== null) awaitPacket({ status: 'live', bpm });
    else if (packet?.hasContact === false) awaitPacket({ status: 'no_contact' });
  }

  function onConnected(): void {
    hasConnected = true;
    awaitPacket({ status: 'connecting' });
  }

  /** Android runs no timers with the screen off, so only attempts that keep failing at once wait. */
  function reconnect(attemptMs: number): void {
    quickFailures = attemptMs < RETRY_MS ? quickFailures + 1 : 0;
    if (quickFailures > QUICK_RETRIES) retry({ status: 'connecting' });
    else void connect();
  }

  async function connect(): Promise<void> {
    try {
      const state = await monitors.prepare();
      if (isStopped) return;
      if (state === 'off') return retry({ status: state });
      if (state !== 'ready') return setState({ status: state });

      setState({ status: 'connecting' });
      const startedAt = clock.now();
      const onLost = (): void => reconnect(clock.now() - startedAt);
      disconnect = monitors.connect(
        monitorId,
        { onConnected, onPacket, onLost },
        { waits: hasConnected },
      );
    } catch (error) {
      reportError(error);
      retry({ status: 'connecting' });
    }
  }

  setState({ status: 'connecting' });
  void connect();

  return () => {
    setState({ status: 'idle' });
    isStopped = true;
    disconnect?.();
  };
}
