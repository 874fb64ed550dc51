import { inHistoryOrder, isChoice, LIFTS, type Session } from '@rung/domain';
import Papa from 'papaparse';
import { entriesIn, monthsOf } from '@/data/local/indexes';
import type { UserContext } from '../context';

const COLUMNS = [
  'date',
  'session_id',
  'kind',
  'name',
  'complex',
  'round',
  'side',
  'reps',
  'seconds',
  'load_kg',
  'effort',
  'method',
  'distance_m',
  'average_bpm',
] as const;

type Row = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

function rowsOf({ id, date, sets, cardio }: Session): Row[] {
  const setRows = sets.map((set): Row => ({
    kind: set.effort === null ? 'warm-up' : 'set',
    name: LIFTS[set.exerciseId].name,
    complex: set.liftId === set.exerciseId ? null : LIFTS[set.liftId].name,
    round: set.round,
    side: set.side,
    reps: set.reps,
    seconds: set.seconds,
    load_kg: set.loadKg,
    effort: set.effort,
    method: set.method,
  }));
  const cardioRows = cardio.map((log): Row => ({
    kind: 'cardio',
    name: log.modality,
    seconds: log.durationS,
    effort: log.effort,
    distance_m: log.distanceM,
    average_bpm: log.averageHeartRate,
  }));
  return [...setRows, ...cardioRows].map(row => ({ date, session_id: id, ...row }));
}

export async function exportHistory(
  { services, shelf, training }: UserContext,
  format: 'csv' | 'json',
): Promise<void> {
  const { today, coach } = training.getState();
  const entries = monthsOf(shelf)
    .flatMap(month => entriesIn(shelf, month))
    .sort(inHistoryOrder);
  const sessions = entries.flatMap(entry => (isChoice(entry) ? [] : [entry]));
  const name = `rung-${today}.${format}`;

  if (format === 'csv') {
    const text = Papa.unparse(
      { fields: [...COLUMNS], data: sessions.flatMap(rowsOf) },
      { escapeFormulae: true },
    );
    return services.shareFile({ name, mimeType: 'text/csv', text });
  }
  const readiness = shelf
    .keysUnder('day')
    .sort()
    .flatMap(key => shelf.get(key)?.row ?? []);
  const text = JSON.stringify({
    profile: coach.profile,
    sessions,
    choices: entries.filter(isChoice),
    readiness,
  });
  return services.shareFile({ name, mimeType: 'application/json', text });
}
