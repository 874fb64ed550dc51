import {
  addDays,
  isWithin,
  KNOWN_LIFTS,
  type LiftId,
  type LocalDate,
  type Profile,
  type Session,
  type SetLog,
} from '@rung/domain';
import type { BellSuggestion } from '@/types/import';

/** The sets that show a bell to be well in hand. */
const PROOF: Record<BellSuggestion['lift'], { liftIds: LiftId[]; reps: number }> = {
  press: { liftIds: ['press', 'clean-and-press'], reps: 5 },
  squat: { liftIds: ['goblet-squat', 'rack-squat'], reps: 8 },
  swing: { liftIds: ['two-hand-swing', 'one-arm-swing', 'hand-to-hand-swing'], reps: 10 },
};

const BELL_KG = { min: 4, max: 48 };
const HARDEST_EFFORT = 8;

/** Strength fades, so only the file's last months count, and none from over a year ago. */
const DAYS_BEFORE_LAST_SESSION = 90;
const DAYS_BEFORE_TODAY = 365;

function isProof({ liftId, reps, loadKg, effort }: SetLog, lift: BellSuggestion['lift']): boolean {
  const wasInHand = effort === 'unrated' || (effort !== null && effort <= HARDEST_EFFORT);
  const proof = PROOF[lift];
  return (
    proof.liftIds.includes(liftId) && reps >= proof.reps && wasInHand && isWithin(loadKg, BELL_KG)
  );
}

/** For each lift of which the user has not named a bell themselves. `sessions` run oldest first. */
export function suggestBells(
  sessions: Session[],
  { knownBellsKg }: Profile,
  today: LocalDate,
): BellSuggestion[] {
  const lastMonthsFrom = addDays(sessions.at(-1)?.date ?? today, -DAYS_BEFORE_LAST_SESSION);
  const lastYearFrom = addDays(today, -DAYS_BEFORE_TODAY);
  const recent = sessions.filter(({ date }) => date >= lastMonthsFrom && date >= lastYearFrom);

  return KNOWN_LIFTS.filter(lift => knownBellsKg[lift] === undefined).flatMap(lift => {
    const heaviestFirst = recent
      .flatMap(({ date, sets }) =>
        sets
          .filter(set => isProof(set, lift))
          .map(({ loadKg, reps }) => ({ lift, loadKg, reps, date })),
      )
      .reverse()
      .sort((a, b) => b.loadKg - a.loadKg);
    // The second, because a single set may be a slip of the thumb.
    return heaviestFirst[1] ?? [];
  });
}
