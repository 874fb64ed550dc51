import {
  choiceToTake,
  DAY_MS,
  exerciseOf,
  explainOffer,
  formatLoad,
  movementsOf,
  nameInSentence,
  openOffers,
  type CoachState,
  type LiftId,
  type LocalDate,
  type Offer,
} from '@rung/domain';

/** What a text ends on. `title` is an instruction that begins in lower case. */
export type OneThing = { title: string; text: string; offer?: Offer };

export function spellOneThing({ title, text }: OneThing): string {
  return `One thing to do: ${title}. ${text}`;
}

/** Each day gives the lift's next cue. */
export function cueOfDay(liftId: LiftId, date: LocalDate): string {
  const cues = movementsOf(liftId).flatMap(id => exerciseOf(id).cues);
  return cues.at((Date.parse(date) / DAY_MS) % cues.length) ?? '';
}

export function faultOf(liftId: LiftId): string {
  const { fault } = exerciseOf(movementsOf(liftId)[0]);
  return `The usual fault: ${fault.charAt(0).toLowerCase()}${fault.slice(1)}`;
}

export function setUpOf(liftId: LiftId): string {
  return exerciseOf(movementsOf(liftId)[0]).setUp;
}

function instructionFor(coach: CoachState, { kind, liftId, to }: Offer): string {
  const name = nameInSentence(coach, liftId);
  const load = formatLoad(to.liftId, to.loadKg, coach.profile.unit);
  switch (kind) {
    case 'heavier_bell':
      return `move ${name} to ${load}`;
    case 'add_bell':
      return `find ${load} for ${name}`;
    case 'harder_lift':
      return `take up ${nameInSentence(coach, to.liftId)}`;
    case 'harder_variant':
    case 'too_easy':
      return `make ${name} harder`;
    case 'stalled':
      return `get ${name} moving again`;
  }
}

export function adviseOffer(coach: CoachState, offer: Offer): OneThing {
  const { title, reason } = explainOffer(offer, coach);
  // The titles of the other kinds say no more than the instruction does.
  const needsTitle = offer.kind === 'stalled' || offer.kind === 'harder_variant';
  return {
    title: instructionFor(coach, offer),
    text: needsTitle ? `${title}. ${reason}` : reason,
    offer,
  };
}

/** For each lift, its first offer that one tap takes. The ways out of a stall come first. */
export function offersToTake(coach: CoachState): Offer[] {
  const offers = openOffers(coach).filter(offer => choiceToTake(offer) !== null);
  const firsts = offers.filter(
    offer => offer === offers.find(({ liftId }) => liftId === offer.liftId),
  );
  return [
    ...firsts.filter(({ kind }) => kind === 'stalled'),
    ...firsts.filter(({ kind }) => kind !== 'stalled'),
  ];
}
