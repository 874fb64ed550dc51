import { addDays, type LocalDate } from '../calendar.ts';
import { READINESS_TO_ADD } from './judge.ts';
import { todayIn } from './queue.ts';
import type { CoachState } from './state.ts';

export type Advice =
  'resume' | 'rest_done' | 'program_day' | 'rest_tired' | 'train_early' | 'one_off' | 'easy_cardio';

export const EASY_CARDIO_MINUTES = 20;

type Situation = { today: LocalDate; readiness: number | null; hasUnfinishedSession: boolean };

/** The answer to "what should I train today?". The first case that fits wins. */
export function adviseToday(
  coach: CoachState,
  { today, readiness, hasUnfinishedSession }: Situation,
): Advice {
  const { kind } = todayIn(coach, today);
  if (hasUnfinishedSession) return 'resume';
  // A morning run does not use up a program day.
  if (kind === 'program_day') return 'program_day';
  if (kind === 'done' || coach.lastSessionDate === today) return 'rest_done';
  if (readiness !== null && readiness < READINESS_TO_ADD) return 'rest_tired';
  if (coach.lastLiftingDate === addDays(today, -1)) return 'easy_cardio';
  return kind === 'no_program' ? 'one_off' : 'train_early';
}
