import { ownLiftIdOf, type OwnLift, type OwnLiftId, type OwnLiftKind } from '@rung/domain';
import { choose } from './choices';
import type { UserContext } from './context';

export function createOwnLift(context: UserContext, name: string, kind: OwnLiftKind): OwnLiftId {
  const liftId = ownLiftIdOf(kind, context.services.newId());
  choose(context, { kind: 'save_own_lift', liftId, name, isArchived: false });
  return liftId;
}

export function changeOwnLift(
  context: UserContext,
  liftId: OwnLiftId,
  changes: Partial<OwnLift>,
): void {
  const lift = context.training.getState().coach.ownLifts[liftId];
  if (lift) choose(context, { kind: 'save_own_lift', liftId, ...lift, ...changes });
}
