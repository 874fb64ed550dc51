import type { LocalDate } from '@rung/domain';
import { choose } from './choices';
import type { UserContext } from './context';
import { discardIfUntouched } from './session/finish';

/** Null says that the bell is back. An open session with nothing in it is closed, since it no longer fits. */
export function setWithoutBell(context: UserContext, until: LocalDate | null): void {
  discardIfUntouched(context);
  choose(context, { kind: 'go_without_bell', until });
}
