import {
  DAYS_TO_EASE_BACK,
  daysBetween,
  EASY_EFFORT,
  EFFORT_TO_ADD,
  explainLift,
  formatEffort,
  liftName,
  liftOf,
  mean,
  nameInSentence,
  openOffers,
  plural,
  READINESS_TO_ADD,
  SESSIONS_TO_STALL,
  spellCount,
  upcomingTargets,
  type Cause,
  type LiftId,
} from '@rung/domain';
import { liftsByEffort, meanEffortOf } from '../../findings/effort.ts';
import { daysLifted, lastJudged, liftSessionsIn } from '../../findings/liftSessions.ts';
import { describeStuckLift, hasBackedOff, stuckLiftsIn } from '../../findings/stuck.ts';
import { cueOfDay, faultOf } from '../../reads/advice.ts';
import type { Training } from '../../training.ts';
import { compose, type Part } from '../../words.ts';
import { daysUpTo, within } from '../calendar.ts';
import { HOW_TO_ADD, HOW_TO_BACK_OFF, HOW_TO_EARN_A_BELL } from '../topics/terms.ts';
import { nameOfDay } from './dateNames.ts';
import {
  bullets,
  changeLift,
  describeOffer,
  plannedLiftsAskedAbout,
  neverLogged,
  openLift,
  takeOffer,
  yourLift,
  type Answerer,
  type Reply,
} from './reply.ts';

const RECENT_DAYS = 14;

function adviceFor(liftId: LiftId, cause: Cause): string {
  const advice: Partial<Record<Cause, string>> = {
    all_done: HOW_TO_EARN_A_BELL,
    low_readiness: 'Only your readiness held it back, so a good night’s sleep should move it.',
    lighter_load: 'Keep one bell for every set, even if that is the lighter one.',
    high_effort: `Take every second of your rests, so that it feels like effort ${EFFORT_TO_ADD} or less.`,
    stopped_early: 'It moves once every round is done, so do it early in the session.',
  };
  return advice[cause] ?? `Take your full rests, and check your form. ${faultOf(liftId)}`;
}

/** "On Monday 4 January: All 10 reps at effort 7, so the target became 2 rounds of 6." */
function lastDecision(liftId: LiftId, { recent, coach, today }: Training): Part {
  const last = lastJudged(recent, liftId);
  if (!last) return null;
  const text = `You last did ${nameInSentence(coach, liftId)} ${nameOfDay(last.report.date, today)}. ${explainLift(last, last.report, coach.profile)}`;
  return { text, cites: [last.report] };
}

/** The lift's open offer, or else what would help most. */
export function wayOutFor(
  liftId: LiftId,
  { coach, recent }: Training,
): Pick<Reply, 'text' | 'actions'> {
  const [offer] = openOffers(coach, [liftId]);
  if (offer) return { text: describeOffer(offer, coach), actions: [takeOffer(offer)] };
  const cause = lastJudged(recent, liftId)?.outcome.cause;
  return { text: cause ? adviceFor(liftId, cause) : HOW_TO_ADD, actions: [openLift(liftId)] };
}

function stallOfLift(liftId: LiftId, training: Training): Reply {
  const { coach, recent } = training;
  if (!coach.records[liftId]) return neverLogged(coach, liftId);
  if (!upcomingTargets(coach).some(target => target.liftId === liftId)) {
    const text = `${yourLift(coach, liftId)} is not in the week ahead, so it has no target to move.`;
    return { ...compose([text, lastDecision(liftId, training)]), actions: [openLift(liftId)] };
  }

  const stuck = stuckLiftsIn(recent, training).find(lift => lift.liftId === liftId);
  const { text, actions } = wayOutFor(liftId, training);

  const finding = stuck
    ? [
        {
          text: `${yourLift(coach, liftId)} is not moving up. ${describeStuckLift(stuck, training)}`,
          cites: [stuck.report],
        },
      ]
    : [
        `${yourLift(coach, liftId)} is not stuck, which would take ${spellCount(SESSIONS_TO_STALL)} full sessions at one target.`,
        lastDecision(liftId, training),
      ];
  return { ...compose(finding, [text]), actions };
}

export const answerStall: Answerer = (query, training) => {
  const { coach, recent } = training;
  const [liftId] = plannedLiftsAskedAbout(query, coach);
  if (liftId) return stallOfLift(liftId, training);
  if (coach.lastLiftingDate === null) return neverLogged(coach);

  const [worst, ...others] = stuckLiftsIn(recent, training);
  if (!worst) {
    return compose([
      `No lift is stuck. None has just backed off, or stayed at one target for ${spellCount(SESSIONS_TO_STALL)} full sessions.`,
    ]);
  }
  const reply = stallOfLift(worst.liftId, training);
  const lines = others.map(
    lift => `${liftName(coach, lift.liftId)}: ${describeStuckLift(lift, training)}`,
  );
  const rest = others.length > 0 ? `\n\nAlso not moving:\n\n${bullets(lines)}` : '';
  return { ...reply, text: reply.text + rest, namedLift: worst.liftId };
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
    const reply = stallOfLift(stuck.liftId, training);
    const text = `Work on ${nameInSentence(coach, stuck.liftId)}. ${reply.text}`;
    return { ...reply, text, namedLift: stuck.liftId };
  }
  const [hardest] = liftsByEffort(within(recent, daysUpTo(today, RECENT_DAYS)));
  const [offer] = openOffers(coach);
  return {
    ...compose(
      [
        hardest &&
          `Give your attention to ${nameInSentence(coach, hardest.liftId)}, your hardest lift of the last ${RECENT_DAYS} days at effort ${formatEffort(hardest.effort)}. ${cueOfDay(hardest.liftId, today)}`,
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
          ? describeOffer(offer, coach)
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

export const answerOvertraining: Answerer = (_query, training) => {
  const { recent, days, today, coach } = training;
  const dates = daysUpTo(today, RECENT_DAYS);
  const reports = within(recent, dates);
  const effort = meanEffortOf(liftSessionsIn(reports));
  if (effort === null) {
    return compose([
      `You have no rated lifting in the last ${RECENT_DAYS} days, so nothing points to too much.`,
    ]);
  }

  const readiness = mean(within(days, dates).flatMap(({ score }) => score ?? []));
  const backOffs = stuckLiftsIn(reports, training).filter(hasBackedOff).length;
  const isStrained =
    effort > EFFORT_TO_ADD || (readiness ?? Infinity) < READINESS_TO_ADD || backOffs > 1;
  const planned = (coach.profile.weekdays.length * RECENT_DAYS) / 7;
  return {
    ...compose(
      [
        isStrained
          ? 'There are signs that you are doing too much.'
          : 'Your numbers show no sign of too much training.',
        {
          text: `In the last ${RECENT_DAYS} days you lifted on ${plural(daysLifted(reports), 'day')} of ${planned} planned, at an average effort of ${formatEffort(effort)}.`,
          cites: reports.slice(-1),
        },
        readiness !== null && `Your readiness averaged ${Math.round(readiness)}.`,
        backOffs > 0 && `You have just backed off in ${plural(backOffs, 'lift')}.`,
      ],
      [
        `Most sets should end at effort ${EFFORT_TO_ADD} or a little less. If you feel worn down, take a day off or a lighter session.`,
      ],
    ),
    leadsToAdapting: isStrained,
  };
};
