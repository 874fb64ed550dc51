export type Limit = { min: number; max: number };

/** What may be stored. Forms and the API both check against these. */
export const LIMITS = {
  reps: { min: 0, max: 500 },
  holdSeconds: { min: 0, max: 3600 },
  workSeconds: { min: 5, max: 3600 },
  loadKg: { min: 0, max: 100 },
  effort: { min: 1, max: 10 },
  rounds: { min: 1, max: 1000 },
  setsInSession: { min: 0, max: 1000 },
  cardioInSession: { min: 0, max: 100 },
  bellKg: { min: 1, max: 100 },
  bells: { min: 1, max: 40 },
  weekdays: { min: 2, max: 5 },
  cardioSeconds: { min: 1, max: 10 * 3600 },
  distanceM: { min: 1, max: 1_000_000 },
  sessionMinutes: { min: 5, max: 240 },
  sleepHours: { min: 0, max: 24 },
  hrvMs: { min: 1, max: 1000 },
  heartRate: { min: 25, max: 250 },
  maxHeartRate: { min: 100, max: 230 },
  age: { min: 13, max: 100 },
} as const satisfies Record<string, Limit>;

export function isWithin(value: number, { min, max }: Limit): boolean {
  return value >= min && value <= max;
}
