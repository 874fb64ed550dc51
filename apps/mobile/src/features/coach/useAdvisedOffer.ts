import type { Read } from '@rung/contract';
import { openOffers, type Offer } from '@rung/domain';
import { useCoachState } from '@/hooks/useUserContext';

/** The offer that a text advises, for as long as it is open. */
export function useAdvisedOffer(advised: Read['offer']): Offer | undefined {
  const coach = useCoachState();
  if (!advised) return undefined;
  return openOffers(coach).find(
    ({ liftId, kind }) => liftId === advised.liftId && kind === advised.kind,
  );
}
