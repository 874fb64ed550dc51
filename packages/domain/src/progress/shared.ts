import type { LiftId } from '../catalogue/ids.ts';
import type { Session } from '../history/session.ts';
import { volumeOf, workingLoadOf } from '../history/sets.ts';
import { groupBy } from '../lists.ts';
import { sum } from '../numbers.ts';

/** All that a group ever sees of a session. */
export type SharedView = {
  volumeKg: number;
  cardioS: number;
  lifts: { liftId: LiftId; loadKg: number }[];
};

export function sharedViewOf({ sets, cardio }: Session): SharedView {
  return {
    volumeKg: volumeOf(sets),
    cardioS: sum(cardio.map(log => log.durationS)),
    lifts: [...groupBy(sets, set => set.liftId)].map(([liftId, ofLift]) => ({
      liftId,
      loadKg: workingLoadOf(ofLift),
    })),
  };
}
