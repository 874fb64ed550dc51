import type { Side } from '../../history/session.ts';
import type { Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';

/** Each arm is judged alone, so that what a free arm does neither makes a rep nor spoils one. */
export function withEitherArm(
  findRep: (side: Side, recent: readonly Posture[], now: Posture) => Rep | null,
): MovementRule['findRep'] {
  return (recent, now) => findRep('left', recent, now) ?? findRep('right', recent, now);
}
