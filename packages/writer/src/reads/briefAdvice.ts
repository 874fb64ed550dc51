import {
  EFFORT_TO_QUALIFY,
  evidenceFor,
  explainNextBell,
  formatLoad,
  heavierLoad,
  isAtTop,
  maxBy,
  nameInSentence,
  type Report,
  type Target,
  type Today,
} from '@rung/domain';
import { PAIN_ADVICE } from '../adaptation.ts';
import { lastJudged } from '../findings/liftSessions.ts';
import { hasBackedOff } from '../findings/stuck.ts';
import type { Training } from '../training.ts';
import { adviseOffer, cueOfDay, faultOf, offersToTake, type OneThing } from './advice.ts';

type TodaysThing = OneThing & { cites?: Report[] };

function afterTrouble({ coach, recent, today }: Training, { liftId }: Target): TodaysThing | null {
  const last = lastJudged(recent, liftId);
  if (!last || last.outcome.decision === 'add' || last.outcome.cause === 'low_readiness') {
    return null;
  }
  const decision = hasBackedOff(last) ? 'backed off' : 'held';
  return {
    title: `take your time over ${nameInSentence(coach, liftId)}`,
    text: `It ${decision} last time: ${evidenceFor(last, last.report)}. ${cueOfDay(liftId, today)}`,
    cites: [last.report],
  };
}

function withHeavierLoad(
  { coach, today }: Training,
  { liftId, loadKg }: Target,
): TodaysThing | null {
  const lastTimes = coach.records[liftId]?.recent ?? [];
  if (lastTimes.length === 0 || lastTimes.some(last => last.loadKg >= loadKg)) return null;
  return {
    title: `make every rep of ${nameInSentence(coach, liftId)} a careful one`,
    text: `It moves up to ${formatLoad(liftId, loadKg, coach.profile.unit)} today. ${cueOfDay(liftId, today)}`,
  };
}

function nearNextBell({ coach }: Training, target: Target): TodaysThing | null {
  const { liftId, loadKg, reducedFrom } = target;
  const ownsHeavier = heavierLoad(liftId, loadKg, coach.profile) !== null;
  const toEarn = explainNextBell(coach, liftId, target);
  if (reducedFrom || !isAtTop(target) || !ownsHeavier || !toEarn) return null;
  return {
    title: `keep ${nameInSentence(coach, liftId)} smooth`,
    text: `It is at the top of its ladder. ${toEarn}`,
  };
}

function forNewLift({ coach }: Training, { liftId }: Target): TodaysThing | null {
  if (coach.records[liftId]) return null;
  return {
    title: `go slowly with ${nameInSentence(coach, liftId)}`,
    text: `You have not logged it before. ${faultOf(liftId)}`,
  };
}

const MOST_PRESSING_FIRST = [afterTrouble, withHeavierLoad, nearNextBell, forNewLift];

/** It is only ever about a lift that today's session has. */
export function oneThingForToday(training: Training, plan: Today, opener: Target): TodaysThing {
  const { coach, today } = training;
  if (plan.adaptation.painAreas.length > 0) {
    return { title: 'keep every rep free of pain', text: PAIN_ADVICE };
  }
  if (plan.afterBreak || plan.adaptation.isTired) {
    return {
      title: `keep every set at effort ${EFFORT_TO_QUALIFY} or less`,
      text: 'Today is for moving well, and the harder work can wait.',
    };
  }

  const targets = plan.targets.filter(({ skipsLadder }) => !skipsLadder);
  const offer = offersToTake(coach).find(open =>
    targets.some(({ liftId }) => liftId === open.liftId),
  );
  if (offer) {
    const advice = adviseOffer(coach, offer);
    return { ...advice, title: `before you start, ${advice.title}` };
  }

  const found = MOST_PRESSING_FIRST.flatMap(advise =>
    targets.map(target => advise(training, target)),
  );
  const lastEffortOf = ({ liftId }: Target): number =>
    coach.records[liftId]?.recent.at(-1)?.effort ?? 0;
  const hardest = maxBy(plan.targets, lastEffortOf) ?? opener;
  return (
    found.find(advice => advice !== null) ?? {
      title: `keep one cue in mind for ${nameInSentence(coach, hardest.liftId)}`,
      text: cueOfDay(hardest.liftId, today),
    }
  );
}
