import { formatWeight, type Unit } from '../units.ts';
import { EFFORT_TO_QUALIFY } from './judge.ts';
import { nameInSentence } from './names.ts';
import type { Offer } from './offers.ts';
import { formatLoad, formatScheme } from './wording.ts';

export type OfferWords = { title: string; reason: string; action: string };

function proofOfTop({ liftId, from: { ranges } }: Offer): string {
  const top = formatScheme(liftId, { reps: ranges.reps.top, rounds: ranges.rounds.top });
  return `You did ${top} at effort ${EFFORT_TO_QUALIFY} or less, twice in a row.`;
}

export function explainOffer(offer: Offer, unit: Unit): OfferWords {
  const { to } = offer;
  const load = formatLoad(to.liftId, to.loadKg, unit);
  const start = `You would start at ${formatScheme(to.liftId, to)}`;

  switch (offer.kind) {
    case 'heavier_bell': {
      const between =
        offer.betweenKg === null
          ? ''
          : ` It is a big jump, which a ${formatWeight(offer.betweenKg, unit)} bell would bridge.`;
      return {
        title: `You earned ${load}`,
        reason: `${proofOfTop(offer)} ${start}.${between}`,
        action: `Move to ${load}`,
      };
    }
    case 'add_bell':
      return {
        title: `You earned ${load}`,
        reason: `${proofOfTop(offer)} Add ${load} to your bells when you have it.`,
        action: 'Add a bell',
      };
    case 'harder_lift':
      return {
        title: `Ready for ${nameInSentence(to.liftId)}`,
        reason: `Your sessions of ${nameInSentence(offer.liftId)} went well. ${start}${to.loadKg > 0 ? ` with ${load}` : ''}.`,
        action: 'Take it up',
      };
  }
}
