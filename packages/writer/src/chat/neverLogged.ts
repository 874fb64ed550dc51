import type { CoachText } from '@rung/contract';
import type { LiftId } from '@rung/domain';
import { compose, nameOf } from '../words.ts';

export function neverLogged(liftId: LiftId | undefined): CoachText {
  return compose([
    liftId ? `You have not logged the ${nameOf(liftId)} yet.` : 'You have not logged a lift yet.',
  ]);
}
