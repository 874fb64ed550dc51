import type { Instant } from '@rung/domain';
import { useSyncExternalStore } from 'react';
import { useAppContext } from './useAppContext';

const TICK_MS = 200;

function everyTick(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_MS);
  return () => clearInterval(interval);
}

/** Something read from the time. The component is redrawn only when that changes. */
export function useClock<Value extends string | number | boolean>(
  read: (now: Instant) => Value,
): Value {
  const { clock } = useAppContext().services;
  return useSyncExternalStore(everyTick, () => read(clock.now()));
}
