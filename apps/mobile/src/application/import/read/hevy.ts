import type { Layout } from './layout';

export const HEVY: Layout = {
  source: 'hevy',
  required: ['start_time', 'exercise_title', 'reps'],
  weightColumns: ['weight_kg', 'weight_lbs'],
  workoutKey: ['start_time', 'title'],
  columns: { name: 'exercise_title', workoutNote: 'description', liftNote: 'exercise_notes' },
  unescape: text => text.replaceAll('\\n', '\n'),

  readWorkout: cells => ({
    start: cells.text('start_time'),
    end: cells.text('end_time'),
    title: cells.text('title'),
  }),

  readRow(cells) {
    const isInKg = cells.has('weight_kg');
    const isInKm = cells.has('distance_km');
    return {
      isWarmUp: cells.text('set_type').toLowerCase() === 'warmup',
      reps: cells.number('reps'),
      seconds: cells.number('duration_seconds') || null,
      effort: cells.number('rpe') || null,
      weight: cells.number(isInKg ? 'weight_kg' : 'weight_lbs') ?? 0,
      unit: isInKg ? 'kg' : 'lb',
      distance: cells.number(isInKm ? 'distance_km' : 'distance_miles') ?? 0,
      distanceUnit: isInKm ? 'km' : 'mi',
    };
  },
};
