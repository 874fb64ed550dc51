import {
  addDays,
  BASELINE_DAYS,
  datesFrom,
  instantAt,
  MONITOR_SOURCE,
  NO_HEALTH_SNAPSHOT,
  sortIntoDays,
  TYPED_SOURCE,
  withHealthChanges,
  type HealthSamples,
  type ReadinessDay,
  type SignalName,
} from '@rung/domain';
import { dequal } from 'dequal/lite';
import { readDay, saveDerivedDay, saveEditedDay } from '@/data/local/rows';
import type { HealthAccess } from '@/ports/health';
import type { UserContext } from './context';
import { changePreferences } from './preferences';
import { refreshAndSync } from './refresh';

function changeToday(context: UserContext, changes: Partial<ReadinessDay>): void {
  const { services, storage, training } = context;
  const day = { ...readDay(storage, training.getState().today), ...changes };
  saveEditedDay(storage, day, services.clock.now());
  refreshAndSync(context);
}

export function saveSleep(context: UserContext, hours: number): void {
  changeToday(context, { sleep: { value: hours, source: TYPED_SOURCE } });
}

export function saveRestingHeartRate(context: UserContext, bpm: number): void {
  changeToday(context, { restingHeartRate: { value: bpm, source: MONITOR_SOURCE } });
}

/** Takes back what the user typed or measured today. A health store's reading then counts again. */
export function clearReading(context: UserContext, signal: SignalName): void {
  changeToday(context, { [signal]: null });
}

/** Apple Health answers like this when it may not be read, so it does not show that data was deleted. */
function isSilent(samples: HealthSamples): boolean {
  return Object.values(samples).every(list => list.length === 0);
}

export async function importHealth(context: UserContext): Promise<void> {
  const { services, storage, training } = context;
  const { today, preferences } = training.getState();
  if (!preferences.readsHealth) return;

  const firstDate = addDays(today, -BASELINE_DAYS);
  // The first night began a day earlier, and perhaps in another time zone.
  const period = { start: instantAt(addDays(firstDate, -2), 0), end: services.clock.now() };
  // A locked phone or a busy store is routine. The stored values stand until the next try.
  const samples = await services.health.read(period).catch(services.reportError);
  if (!samples || isSilent(samples)) return;

  const days = datesFrom(firstDate, today).map(date => readDay(storage, date));
  const previous = storage.get('healthSnapshot') ?? NO_HEALTH_SNAPSHOT;
  const current = { at: period.end, days: sortIntoDays(samples, days, previous.at) };
  const changed = days.flatMap(day => {
    const updated = withHealthChanges(day, previous, current);
    return dequal(updated, day) ? [] : updated;
  });
  for (const day of changed) saveDerivedDay(storage, day, current.at);
  storage.set('healthSnapshot', current);
  if (changed.length > 0) refreshAndSync(context);
}

export async function connectHealth(context: UserContext): Promise<HealthAccess> {
  const access = await context.services.health.requestAccess();
  changePreferences(context, { readsHealth: access === 'asked' });
  await importHealth(context);
  return access;
}
