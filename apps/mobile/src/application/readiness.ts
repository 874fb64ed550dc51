import {
  addDays,
  BASELINE_DAYS,
  datesFrom,
  MONITOR_SOURCE,
  nightEnding,
  TYPED_SOURCE,
  withHealthSamples,
  type ReadinessDay,
} from '@rung/domain';
import { dequal } from 'dequal/lite';
import { readDay, saveEditedDay } from '@/data/local/rows';
import type { HealthAccess } from '@/ports/health';
import type { UserContext } from './context';
import { changePreferences } from './preferences';
import { refreshAndSync } from './refresh';

function changeToday(context: UserContext, changes: Partial<ReadinessDay>): void {
  const { storage, training } = context;
  saveEditedDay(storage, { ...readDay(storage, training.getState().today), ...changes });
  refreshAndSync(context);
}

export function saveSleep(context: UserContext, hours: number): void {
  changeToday(context, { sleep: { value: hours, source: TYPED_SOURCE } });
}

export function saveRestingHeartRate(context: UserContext, bpm: number): void {
  changeToday(context, { restingHeartRate: { value: bpm, source: MONITOR_SOURCE } });
}

export async function importHealth(context: UserContext): Promise<void> {
  const { services, storage, training } = context;
  const { today, preferences } = training.getState();
  if (!preferences.readsHealth) return;

  const firstDate = addDays(today, -BASELINE_DAYS);
  const period = { start: nightEnding(firstDate).start, end: services.clock.now() };
  // A locked phone or a busy store is routine. The stored values stand until the next try.
  const samples = await services.health.read(period).catch(services.reportError);
  if (!samples) return;

  const changed = datesFrom(firstDate, today).flatMap(date => {
    const stored = readDay(storage, date);
    const filled = withHealthSamples(stored, samples);
    return dequal(stored, filled) ? [] : [filled];
  });
  changed.forEach(day => saveEditedDay(storage, day));
  if (changed.length > 0) refreshAndSync(context);
}

export async function connectHealth(context: UserContext): Promise<HealthAccess> {
  const access = await context.services.health.requestAccess();
  changePreferences(context, { readsHealth: access === 'asked' });
  await importHealth(context);
  return access;
}
