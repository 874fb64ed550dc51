// A block runs a lift's sets by the clock. Once it is stopped they are timed sets, and once those are
// confirmed they are ordinary logs.

import {
  isInSlot,
  isWorkingSet,
  offPlanDose,
  setsDoneBy,
  slotsByTimedSet,
  timelineOf,
  timingOf,
  type LiftId,
  type Slot,
} from '@rung/domain';
import type { UserContext } from '../context';
import { agendaLift, type AgendaLift } from './agenda';
import { phaseOfBlock } from './clock';
import { movementSlots, newMovementSet } from './complexes';
import { changeLogs, nextLogAt, requireOpen, updateProgress } from './open';
import { restAfterRound } from './timers';
import { liftOnTheClock } from './unlogged';

/** Time to put the phone down and get to the bell. */
const BLOCK_LEAD_IN_S = 10;

const OFF_PLAN_ROUNDS = 3;

/** The prescribed sets that are neither logged nor timed. */
export function untimedSets({ target, openSlots, timedSets }: AgendaLift): number {
  return Math.max(0, slotsByTimedSet(openSlots, target?.ranges.format).length - timedSets);
}

/** How many sets the clock would run for a lift: those that are left, or else an extra one. */
export function setsToTime(lift: AgendaLift): number {
  return Math.max(1, lift.target ? untimedSets(lift) : OFF_PLAN_ROUNDS - lift.timedSets);
}

export function startBlock(context: UserContext, liftId: LiftId): void {
  const open = requireOpen(context);
  if (liftOnTheClock(open) || open.progress.isBackdated) return;

  const lift = agendaLift(open, liftId);
  const { coach } = context.training.getState();
  const timing = timingOf(liftId, lift.target ?? offPlanDose(coach, liftId));
  if (!timing) throw new Error(`No clock runs for ${liftId} in this session.`);

  updateProgress(context, {
    pickedLiftId: liftId,
    timer: null,
    block: {
      liftId,
      ...timing,
      sets: setsToTime(lift),
      leadInS: BLOCK_LEAD_IN_S,
      startedAt: context.services.clock.now(),
      pausedAt: null,
    },
  });
}

export function pauseBlock(context: UserContext): void {
  const { block } = requireOpen(context).progress;
  if (!block || block.pausedAt !== null) return;
  updateProgress(context, { block: { ...block, pausedAt: context.services.clock.now() } });
}

export function resumeBlock(context: UserContext): void {
  const { block } = requireOpen(context).progress;
  if (!block || block.pausedAt === null) return;
  const pausedMs = context.services.clock.now() - block.pausedAt;
  updateProgress(context, {
    block: { ...block, startedAt: block.startedAt + pausedMs, pausedAt: null },
  });
}

/** Ends the round or the rest that is running, and brings all that follows forward. */
export function skipPhase(context: UserContext): void {
  const { block } = requireOpen(context).progress;
  const now = context.services.clock.now();
  const phase = block && phaseOfBlock(block, now);
  if (!phase) return;
  const leftMs = phase.endsAt - (block.pausedAt ?? now);
  updateProgress(context, { block: { ...block, startedAt: block.startedAt - leftMs } });
}

/** Ends the block, early or after its last set. What it has run then waits to be confirmed. */
export function stopBlock(context: UserContext): void {
  const { block, timedSets } = requireOpen(context).progress;
  if (!block) return;
  const { liftId, startedAt, pausedAt } = block;
  const done = setsDoneBy(timelineOf(block, startedAt), pausedAt ?? context.services.clock.now());
  updateProgress(context, {
    block: null,
    timedSets: { ...timedSets, [liftId]: (timedSets[liftId] ?? 0) + done },
  });
}

export function dropTimedSets(context: UserContext, liftId: LiftId): void {
  const { timedSets } = requireOpen(context).progress;
  updateProgress(context, { timedSets: { ...timedSets, [liftId]: 0 } });
}

export type TimedSetsEntry = {
  /** `amounts` has one for each movement, and holds for each of the slots. */
  sets: { slots: Slot[]; amounts: number[] }[];
  loadKg: number;
  effort: number;
};

/** Logs a set for each slot and movement. */
export function confirmTimedSets(
  context: UserContext,
  liftId: LiftId,
  { sets, loadKg, effort }: TimedSetsEntry,
): void {
  const open = requireOpen(context);
  const logged = agendaLift(open, liftId).sets.filter(isWorkingSet);
  // Two fingers can pick two efforts at once.
  const isEmpty = (slot: Slot): boolean => !logged.some(set => isInSlot(set, slot));
  const movements = sets.flatMap(({ slots, amounts }) =>
    slots
      .filter(isEmpty)
      .flatMap(slot =>
        movementSlots(liftId, slot).map((place, index) => ({ place, amount: amounts[index] ?? 0 })),
      ),
  );

  const loggedAt = nextLogAt(context);
  changeLogs(context, {
    sets: movements.map(({ place, amount }, index) =>
      newMovementSet(context.services.newId(), loggedAt + index, place, { amount, loadKg, effort }),
    ),
  });
  dropTimedSets(context, liftId);
  // A user who has turned to another lift goes straight there.
  if (open.progress.pickedLiftId === liftId) restAfterRound(context, liftId);
}
