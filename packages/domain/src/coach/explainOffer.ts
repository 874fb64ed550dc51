import { guideToVariation } from '../catalogue/harder.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { isComplex } from '../catalogue/lifts.ts';
import { formatWeight } from '../units.ts';
import { EASY_EFFORT, EFFORT_TO_ADD, EFFORT_TO_QUALIFY } from './judge.ts';
import { SESSIONS_TO_EARN_BELL } from './liftState.ts';
import { nameInSentence, shortLiftName } from './names.ts';
import type { Offer, StallRemedy } from './offer.ts';
import { formatScheme } from './schemeWording.ts';
import type { CoachState } from './state.ts';
import { formatLoad, spellCount, spellTimes } from './wording.ts';

export type OfferWords = { title: string; reason: string; action: string };

/** An offer shows a complex's movements on a line of their own. */
function nameInTitle(coach: CoachState, liftId: LiftId): string {
  return isComplex(liftId) ? shortLiftName(coach, liftId) : nameInSentence(coach, liftId);
}

function proofOfTop({ liftId, from: { ranges } }: Offer): string {
  const top = formatScheme(liftId, { ranges, reps: ranges.reps.top, rounds: ranges.rounds.top });
  return `You did ${top} at effort ${EFFORT_TO_QUALIFY} or less, ${spellTimes(SESSIONS_TO_EARN_BELL)} in a row.`;
}

/** "You would start at 3 × 5 with 16 kg." A lift that was trained before may come with its variation. */
function describeStart({ profile }: CoachState, to: Offer['to']): string {
  const load = to.loadKg > 0 ? ` with ${formatLoad(to.liftId, to.loadKg, profile.unit)}` : '';
  const guide = guideToVariation(to.liftId, to.variation);
  return `You would start at ${formatScheme(to.liftId, to)}${load}${guide ? `, ${guide.name}` : ''}.`;
}

/** Two good sessions with the old bell earn again a bell that has only just failed. */
function wasTooHardLately({ records }: CoachState, { liftId, loadKg }: Offer['to']): boolean {
  const { recentFull = [], recent = [] } = records[liftId] ?? {};
  const lastTry = [...recentFull, ...recent].findLast(done => done.loadKg === loadKg);
  return (lastTry?.effort ?? 0) > EFFORT_TO_ADD;
}

function harderVariantWords(coach: CoachState, { liftId, from, to }: Offer): OfferWords {
  const guide = to.liftId === liftId ? guideToVariation(liftId, to.variation) : null;
  if (guide) {
    return {
      title: `Do it ${guide.name}`,
      reason: `${guide.cue} The same load becomes harder work. You would start at ${formatScheme(liftId, to)}.`,
      action: 'Make it harder',
    };
  }
  const why =
    from.loadKg === 0 && to.loadKg > 0
      ? 'You have topped out with your own weight, and a bell gives you more to climb.'
      : 'It is the next step up with what you have.';
  return {
    title: `Move on to ${nameInTitle(coach, to.liftId)}`,
    reason: `${why} ${describeStart(coach, to)}`,
    action: 'Take it up',
  };
}

function remedyWords(
  coach: CoachState,
  { from, to }: Offer,
  remedy: StallRemedy,
  load: string,
): Omit<OfferWords, 'title'> {
  const scheme = formatScheme(to.liftId, to);
  const words: Record<StallRemedy, [reason: string, action: string]> = {
    next_step: [
      'You do every rep and have one left, so the next step is within reach.',
      to.restS === from.restS ? `Try ${scheme}` : `Try ${to.restS} s of rest`,
    ],
    more_rest: ['More rest makes the same work easier.', `Rest ${to.restS} s`],
    more_rounds: [
      'Shorter sets, and more of them, get the work done with less strain.',
      `Do ${scheme}`,
    ],
    fewer_rounds: [
      'A target that you finish moves on, and one that you cut short does not.',
      `Do ${scheme}`,
    ],
    restart: ['A step down gives you a run-up at it.', `Go back to ${scheme}`],
    lighter_bell: [`You would build up again from ${scheme} with ${load}.`, `Move to ${load}`],
    other_lift: [
      `A change of lift trains the same pattern afresh. ${describeStart(coach, to)}`,
      `Switch to ${nameInTitle(coach, to.liftId)}`,
    ],
  };
  const [reason, action] = words[remedy];
  return { reason, action };
}

export function explainOffer(offer: Offer, coach: CoachState): OfferWords {
  const { unit } = coach.profile;
  const { to } = offer;
  const load = formatLoad(to.liftId, to.loadKg, unit);
  const scheme = formatScheme(to.liftId, to);

  switch (offer.kind) {
    case 'heavier_bell': {
      const between =
        offer.betweenKg === null
          ? ''
          : ` It is a big jump, which a ${formatWeight(offer.betweenKg, unit)} bell would bridge.`;
      const caution = wasTooHardLately(coach, to)
        ? ` Your last try with ${load} was very hard, so there is no hurry.`
        : '';
      return {
        title: `You earned ${load}`,
        reason: `${proofOfTop(offer)} You would start at ${scheme}.${between}${caution}`,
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
        title: `Ready for ${nameInTitle(coach, to.liftId)}`,
        reason: `Your sessions of ${nameInSentence(coach, offer.liftId)} went well. ${describeStart(coach, to)}`,
        action: 'Take it up',
      };
    case 'harder_variant':
      return harderVariantWords(coach, offer);
    case 'too_easy': {
      const isNewLoad = to.loadKg !== offer.from.loadKg;
      return {
        title: 'This looks too easy',
        reason: `You did every rep at effort ${EASY_EFFORT} or less. ${isNewLoad ? describeStart(coach, to) : 'You can skip to the top reps.'}`,
        action: isNewLoad ? `Move to ${load}` : `Do ${scheme}`,
      };
    }
    case 'stalled':
      return {
        title: `Stuck at ${formatScheme(offer.liftId, offer.from)}`,
        ...remedyWords(coach, offer, offer.remedy, load),
      };
  }
}

/** For a bell that several lifts have earned, and that the user does not own. */
export function explainSharedBell(offer: Offer, liftCount: number, coach: CoachState): OfferWords {
  const load = formatLoad(offer.to.liftId, offer.to.loadKg, coach.profile.unit);
  return {
    ...explainOffer(offer, coach),
    reason: `You topped out these ${spellCount(liftCount)} lifts at effort ${EFFORT_TO_QUALIFY} or less. Add ${load} to your bells when you have it.`,
  };
}
