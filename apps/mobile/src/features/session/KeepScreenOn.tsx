import { LONGEST_GAP_MS, scheduledSeconds } from '@rung/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import type { OpenSession } from '@/types/session';

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

type KeepScreenOnProps = { open: OpenSession };

/** Lets the screen sleep once the session has long stood still, as when its lifter has walked away. */
export function KeepScreenOn({ open }: KeepScreenOnProps): ReactNode {
  const [idleSession, setIdleSession] = useState<OpenSession | null>(null);

  useEffect(() => {
    const { block } = open.progress;
    const timedMs = block ? scheduledSeconds(block) * 1000 : 0;
    const timeout = setTimeout(() => setIdleSession(open), timedMs + LONGEST_GAP_MS);
    return () => clearTimeout(timeout);
  }, [open]);

  return open !== idleSession && <KeepAwake />;
}
