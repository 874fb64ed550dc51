import {
  DAYS_TO_EASE_BACK,
  daysBetween,
  EASY_EFFORT,
  explainLift,
  formatEffort,
  liftName,
  liftOf,
  nameInSentence,
  openOffers,
  SESSIONS_TO_STALL,
  spellCount,
  upcomingTargets,
  type LiftId,
} from '@rung/domain';
import { daysUpTo, within } from '../../calendar.ts';
import { liftsByEffort } from '../../findings/effort.ts';
import { lastJudged } from '../../findings/liftSessions.ts';
import { describeStuckLift, stuckLiftsIn } from '../../findings/stuck.ts';
import { cueOfDay, spellOneThing } from '../../reads/advice.ts';
import { adviceFor } from '../../reads/session/advice.ts';
import type { Training } from '../../training.ts';
import { compose, type Part } from '../../words.ts';
import { HOW_TO_ADD, HOW_TO_BACK_OFF, HOW_TO_EARN_A_BELL } from '../topics/terms.ts';
import { nameOfDay } from './dateNames.ts';
import {
  bullets,
  changeLift,
  describeOffer,
  neverLogged,
  openLift,
  plannedLiftsAskedAbout,
  takeOffer,
  withParagraphs,
  yourLift,
  type Answerer,
  type Reply,
} from './reply.ts';

const DAYS_FOR_HARDEST = 14;

function lastDecision(liftId: LiftId, { recent, coach, today }: Training): Part {
  const last = lastJudged(recent, liftId);
  if (!last) return null;
  const text = `You last did it ${nameOfDay(last.report.date, today)}. ${explainLift(last, last.report, coach.profile)}`;
  return { text, cites: [last.report] };
}

/** The lift's open offer, or else what would help most. */
export function wayOutFor(
  liftId: LiftId,
  { coach, recent }: Training,
): Pick<Reply, 'text' | 'actions'> {
  const [offer] = openOffers(coach, [liftId]);
  if (offer) return { text: describeOffer(offer, coach, liftId), actions: [takeOffer(offer)] };

  const actions = [openLift(liftId)];
  const last = lastJudged(recent, liftId);
  if (!last) return { text: HOW_TO_ADD, actions };
  if (last.outcome.cause === 'all_done') return { text: HOW_TO_EARN_A_BELL, actions };
  return { text: spellOneThing(adviceFor(coach, last)), actions };
}

function stallOfLift(
  liftId: LiftId,
  training: Training,
  lift = yourLift(training.coach, liftId),
): Reply {
  const { coach, recent } = training;
  if (!coach.records[liftId]) return neverLogged(coach, liftId);
  if (!upcomingTargets(coach).some(target => target.liftId === liftId)) {
    const text = `${lift} is not in the week ahead, so it has no target to move.`;
    return { ...compose([text, lastDecision(liftId, training)]), actions: [openLift(liftId)] };
  }

  const stuck = stuckLiftsIn(recent, training).find(each => each.liftId === liftId);
  const { text, actions } = wayOutFor(liftId, training);

  const finding = stuck
    ? [
        {
          text: `${lift} is not moving up. ${describeStuckLift(stuck, training)}`,
          cites: [stuck.report],
        },
      ]
    : [
        `${lift} is not stuck, which would take ${spellCount(SESSIONS_TO_STALL)} full sessions at one target.`,
        lastDecision(liftId, training),
      ];
  return { ...compose(finding, [text]), actions };
}

export const answerStall: Answerer = (query, training) => {
  const { coach, recent } = training;
  const [liftId] = plannedLiftsAskedAbout(query, coach);
  if (liftId) return { ...stallOfLift(liftId, training), namedLift: liftId };
  if (coach.lastLiftingDate === null) return neverLogged(coach);

  const [worst, ...others] = stuckLiftsIn(recent, training);
  if (!worst) {
    return compose([
      `No lift is stuck. None has just backed off, and none that can still climb has stayed at one target for ${spellCount(SESSIONS_TO_STALL)} full sessions.`,
    ]);
  }
  const reply = { ...stallOfLift(worst.liftId, training), namedLift: worst.liftId };
  const lines = others.map(
    lift => `${liftName(coach, lift.liftId)}: ${describeStuckLift(lift, training)}`,
  );
  return withParagraphs(reply, [lines.length > 0 && 'Also not moving:'], [bullets(lines)]);
};

export const answerWhatToWorkOn: Answerer = (_query, training) => {
  const { coach, recent, today } = training;
  const { lastLiftingDate } = coach;
  if (!lastLiftingDate || daysBetween(lastLiftingDate, today) >= DAYS_TO_EASE_BACK) {
    const text = 'Work on getting your next session done. Everything else follows from that.';
    return { ...compose([text]), actions: [{ kind: 'home' }] };
  }

  const [stuck] = stuckLiftsIn(recent, training);
  if (stuck) {
    const reply = stallOfLift(stuck.liftId, training, 'It');
    const text = `Work on ${nameInSentence(coach, stuck.liftId)}. ${reply.text}`;
    return { ...reply, text, namedLift: stuck.liftId };
  }
  const [hardest] = liftsByEffort(within(recent, daysUpTo(today, DAYS_FOR_HARDEST)));
  const [offer] = openOffers(coach);
  return {
    ...compose(
      [
        hardest &&
          `Give your attention to ${nameInSentence(coach, hardest.liftId)}, your hardest lift of the last ${DAYS_FOR_HARDEST} days at effort ${formatEffort(hardest.effort)}. ${cueOfDay(hardest.liftId, today)}`,
        'No lift is stuck, so keep to your days and your targets.',
      ],
      [offer && describeOffer(offer, coach)],
    ),
    actions: offer ? [takeOffer(offer)] : [],
    namedLift: hardest?.liftId,
  };
};

export const answerTooEasy: Answerer = (query, training) => {
  const { coach } = training;
  const [liftId] = plannedLiftsAskedAbout(query, coach);
  const offer = openOffers(coach, liftId && [liftId]).find(({ kind }) => kind !== 'stalled');
  const what = liftId ? nameInSentence(coach, liftId) : 'a lift';
  return {
    ...compose(
      [
        `If ${what} feels too easy, rate it so: effort ${EASY_EFFORT} or less. It then climbs a step each session, and extra reps in every set move it on faster. ${HOW_TO_EARN_A_BELL}`,
      ],
      [liftId && lastDecision(liftId, training)],
      [
        offer
          ? describeOffer(offer, coach, liftId)
          : `You can also change its bell yourself${liftId ? '' : ', in its guide'}.`,
      ],
    ),
    actions: offer ? [takeOffer(offer)] : plannedLiftsAskedAbout(query, coach).map(changeLift),
  };
};

export const answerTooHard: Answerer = (query, training) => {
  const { coach } = training;
  const [liftId] = plannedLiftsAskedAbout(query, coach);
  const easier = liftId && liftOf(liftId).easier;
  const what = liftId ? nameInSentence(coach, liftId) : 'a lift';
  return {
    ...compose(
      [
        `If ${what} is too hard, end the set before your form goes, and log what you did with its true effort. ${HOW_TO_BACK_OFF} After a near miss it holds.`,
      ],
      [liftId && lastDecision(liftId, training)],
      [
        `You can also give it a lighter bell yourself${liftId ? '' : ', in its guide'}.`,
        easier && `Its easier variant is ${nameInSentence(coach, easier)}.`,
      ],
    ),
    leadsToAdapting: !liftId,
    actions: liftId ? [changeLift(liftId)] : [],
  };
};
