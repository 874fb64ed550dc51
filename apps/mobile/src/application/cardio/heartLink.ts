import { heartRateIn, parseHeartRatePacket, READING_LASTS_MS } from '@rung/domain';
import type { HeartRateMonitors } from '@/ports/heartRate';
import type { Stop } from '@/ports/phone';
import type { HeartLink } from '@/stores/heart';

const RETRY_MS = 3000;

/** Keeps a monitor connected until stopped, and reports each change in the state of the link. */
export function linkMonitor(
  monitors: HeartRateMonitors,
  monitorId: string,
  onChange: (link: HeartLink) => void,
): Stop {
  let isStopped = false;
  let disconnect: Stop | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  /** Reports a state, and what happens if nothing else does for a while. */
  function enter(link: HeartLink, afterMs?: number, then?: () => void): void {
    if (isStopped) return;
    clearTimeout(timeout);
    if (then) timeout = setTimeout(then, afterMs);
    onChange(link);
  }

  const awaitPacket = (link: HeartLink): void =>
    enter(link, READING_LASTS_MS, () => enter({ status: 'silent' }));
  const retry = (link: HeartLink): void => enter(link, RETRY_MS, () => void connect());

  function onPacket(bytes: Uint8Array): void {
    const packet = parseHeartRatePacket(bytes);
    const bpm = packet && heartRateIn(packet);
    if (bpm !== null) awaitPacket({ status: 'live', bpm });
    else if (packet?.hasContact === false) awaitPacket({ status: 'no_contact' });
  }

  async function connect(): Promise<void> {
    try {
      const state = await monitors.prepare();
      if (state === 'off') return retry({ status: state });
      if (state !== 'ready') return enter({ status: state });

      enter({ status: 'connecting' });
      disconnect = await monitors.connect(monitorId, {
        onPacket,
        onLost: () => retry({ status: 'connecting' }),
      });
      if (isStopped) disconnect();
      awaitPacket({ status: 'connecting' });
    } catch {
      retry({ status: 'connecting' });
    }
  }

  enter({ status: 'connecting' });
  void connect();

  return () => {
    enter({ status: 'idle' });
    isStopped = true;
    disconnect?.();
  };
}
