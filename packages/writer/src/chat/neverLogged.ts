import type { CoachText } from '@rung/contract';
import { lowerCaseName, type CoachState, type LiftId } from '@rung/domain';
import { compose } from '../words.ts';

export function neverLogged(coach: CoachState, liftId: LiftId | undefined): CoachText {
  return compose([
    liftId
      ? `You have not logged the ${lowerCaseName(coach, liftId)} yet.`
      : 'You have not logged a lift yet.',
  ]);
}
