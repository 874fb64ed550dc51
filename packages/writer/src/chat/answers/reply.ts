import type { ChatAction, CoachText } from '@rung/contract';
import {
  explainOffer,
  lowerCaseName,
  nameInSentence,
  upcomingTargets,
  type CoachState,
  type LiftId,
  type LocalDate,
  type Offer,
} from '@rung/domain';
import { lastDoneFirst } from '../../findings/liftSessions.ts';
import { compose, type Part } from '../../words.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';

export type Reply = CoachText & {
  actions?: ChatAction[];
  /** Left out, they are the usual ones for the topic. */
  followUps?: Query[];
  /** What it singles out, for a follow-up to call "it" or "that day". */
  namedLift?: LiftId;
  namedDate?: LocalDate;
  namedFamilyId?: string;
};

export type Answerer = (query: Query, training: WholeTraining) => Reply | Promise<Reply>;

/** Of the lifts that one name may mean, those that the user has done, or else the likeliest. */
function trainedAmong(liftIds: LiftId[], { records }: CoachState): LiftId[] {
  const trained = liftIds.filter(liftId => records[liftId]);
  return trained.length > 0 ? trained : liftIds.slice(0, 1);
}

/** One lift for each that was named. */
export function liftsAskedAbout({ lifts }: Query, coach: CoachState): LiftId[] {
  return lifts.flatMap(liftIds => trainedAmong(liftIds, coach).slice(0, 1));
}

/** The same, but for a question about the present: a lift of the week ahead, or else the last done. */
export function plannedLiftsAskedAbout({ lifts }: Query, coach: CoachState): LiftId[] {
  const planned = upcomingTargets(coach).map(({ liftId }) => liftId);
  return lifts.flatMap(
    liftIds =>
      liftIds.find(id => planned.includes(id)) ?? lastDoneFirst(coach, liftIds).slice(0, 1),
  );
}

/** "Your goblet squat" */
export function yourLift(coach: CoachState, liftId: LiftId): string {
  return `Your ${lowerCaseName(coach, liftId)}`;
}

/** A paragraph with an item on each line. */
export function bullets(items: string[]): string {
  return items.map(item => `• ${item}`).join('\n');
}

/** The same reply, with more paragraphs at its end. */
export function withParagraphs(reply: Reply, ...paragraphs: Part[][]): Reply {
  return { ...reply, text: compose([reply.text], ...paragraphs).text };
}

export function neverLogged(coach: CoachState, liftId?: LiftId): Reply {
  return compose([`You have not logged ${liftId ? nameInSentence(coach, liftId) : 'a lift'} yet.`]);
}

/** `namedId` is the lift that the answer has just named. */
export function describeOffer(offer: Offer, coach: CoachState, namedId?: LiftId): string {
  const { action, reason } = explainOffer(offer, coach);
  const name = offer.liftId === namedId ? 'it' : nameInSentence(coach, offer.liftId);
  return `An offer is open for ${name}: “${action}”. ${reason}`;
}

export function takeOffer({ liftId, kind }: Offer): ChatAction {
  return { kind: 'offer', liftId, offerKind: kind };
}

/** The buttons that change a lift's bell, or swap it. */
export function changeLift(liftId: LiftId): ChatAction {
  return { kind: 'lift_changes', liftId };
}

export function openLift(liftId: LiftId): ChatAction {
  return { kind: 'lift', liftId };
}
