import {
  bellKgOf,
  explainNextBell,
  formatLoad,
  formatWeight,
  fullPositionOf,
  groupBy,
  heavierLoad,
  liftName,
  loadToEarn,
  nameInSentence,
  openOffers,
  plural,
  positionOf,
  upcomingTargets,
  usesBell,
  type CoachState,
  type LiftId,
  type Offer,
} from '@rung/domain';
import { bellsAhead } from '../../findings/bellsAhead.ts';
import { lastJudged } from '../../findings/liftSessions.ts';
import type { Training } from '../../training.ts';
import { compose, formatDose, listOf } from '../../words.ts';
import { HOW_TO_EARN_A_BELL } from '../topics/terms.ts';
import { nameOfDay } from './dateNames.ts';
import {
  bullets,
  describeOffer,
  openLift,
  plannedLiftsAskedAbout,
  takeOffer,
  yourLift,
  type Answerer,
  type Reply,
} from './reply.ts';
import { sessionsAhead } from './today.ts';

const OTHERS_LISTED = 3;
const HOW_A_WEIGHT_IS_SET =
  'A lift starts with a weight that suits your level and your bells, and keeps it while its reps and rounds climb. The weight rises when you take a heavier one, and can drop after a back-off or a long break.';

function earnedBells(coach: CoachState, liftIds?: LiftId[]): Offer[] {
  return openOffers(coach, liftIds).filter(
    ({ kind }) => kind === 'heavier_bell' || kind === 'add_bell',
  );
}

/** Where a bell that the user named stands to the lift's own, unless it is the very next. */
function placeOfBell(liftId: LiftId, bellKg: number | undefined, coach: CoachState): string | null {
  const loadKg = positionOf(coach, liftId)?.loadKg;
  if (bellKg === undefined || !loadKg) return null;
  const bell = formatWeight(bellKg, coach.profile.unit);
  if (Math.round(bellKg) <= Math.round(bellKgOf(liftId, loadKg))) {
    return `You have already reached ${bell} there.`;
  }
  const nextKg = bellKgOf(liftId, loadToEarn(liftId, loadKg, coach.profile) ?? loadKg);
  return Math.round(bellKg) > Math.round(nextKg)
    ? `${bell} is more than one step away, so not yet.`
    : null;
}

function nextBellOf(
  liftId: LiftId,
  { coach, recent }: Training,
  lift = yourLift(coach, liftId),
): Reply {
  const last = lastJudged(recent, liftId);
  const cites = last ? [last.report] : [];
  const [earned] = earnedBells(coach, [liftId]);
  if (earned) {
    const text = `${lift} has earned a heavier weight.`;
    return {
      ...compose([{ text, cites }, describeOffer(earned, coach, liftId)]),
      actions: [takeOffer(earned)],
    };
  }

  const target = upcomingTargets(coach).find(each => each.liftId === liftId);
  const position = target ? fullPositionOf(target) : positionOf(coach, liftId);
  if (!position) {
    return compose([`${lift} has no ladder yet, so it has no next weight.`, HOW_TO_EARN_A_BELL]);
  }
  const whatItTakes = explainNextBell(coach, liftId, position);
  if (!whatItTakes) {
    return compose([
      `${lift} has no heavier weight to earn. It grows by reps, rounds and less rest.`,
    ]);
  }

  const ahead = bellsAhead(coach).find(bell => bell.liftId === liftId);
  const text = ahead
    ? `${lift} is at least ${plural(ahead.sessionsLeft, 'good session')} from ${ahead.load}.`
    : `${lift} has not earned a heavier weight yet, and is not in the week ahead.`;
  const dose = `It stands at ${formatDose(liftId, position, coach.profile.unit)}.`;
  return { ...compose([{ text, cites }, dose, whatItTakes]), actions: [openLift(liftId)] };
}

/** The lifts of the week ahead, those that have earned a bell first, and then the nearest to one. */
function liftsByNearness(
  coach: CoachState,
): { liftId: LiftId; bellKg: number; isOwned: boolean }[] {
  const order = new Set([...earnedBells(coach), ...bellsAhead(coach)].map(({ liftId }) => liftId));
  const targets = upcomingTargets(coach);
  return [...order].flatMap(liftId => {
    const loadKg = targets.find(target => target.liftId === liftId)?.loadKg ?? 0;
    const nextKg = loadToEarn(liftId, loadKg, coach.profile);
    const isOwned = heavierLoad(liftId, loadKg, coach.profile) !== null;
    return nextKg === null ? [] : { liftId, bellKg: bellKgOf(liftId, nextKg), isOwned };
  });
}

export const answerNextBell: Answerer = (query, training) => {
  const { coach } = training;
  const { bellKg } = query;
  const asked = plannedLiftsAskedAbout(query, coach);
  if (asked[0]) {
    const paragraphs = asked.map(id => [
      placeOfBell(id, bellKg, coach),
      nextBellOf(id, training).text,
    ]);
    return {
      ...nextBellOf(asked[0], training),
      text: compose(...paragraphs).text,
      namedLift: asked[0],
    };
  }

  const lifts = liftsByNearness(coach);
  const toward = lifts.find(lift => bellKg && Math.round(lift.bellKg) === Math.round(bellKg));
  const liftId = (toward ?? lifts[0])?.liftId;
  if (!liftId) {
    return compose(['No lift of your week ahead has a heavier bell to earn.', HOW_TO_EARN_A_BELL]);
  }

  const reply = nextBellOf(liftId, training);
  const others = bellsAhead(coach)
    .filter(bell => bell.liftId !== liftId)
    .slice(0, OTHERS_LISTED)
    .map(
      bell =>
        `${liftName(coach, bell.liftId)}: ${plural(bell.sessionsLeft, 'good session')} from ${bell.load}`,
    );
  const notNext =
    bellKg !== undefined &&
    !toward &&
    `${formatWeight(bellKg, coach.profile.unit)} is not the next step for any lift.`;
  return {
    ...reply,
    text: compose([notNext, reply.text], [others.length > 0 && 'Next in line:'], [bullets(others)])
      .text,
    namedLift: liftId,
  };
};

export const answerWhyWeight: Answerer = (query, training) => {
  const { coach, today } = training;
  const [liftId] = plannedLiftsAskedAbout(query, coach);
  const target = sessionsAhead(training)
    .flatMap(({ targets }) => targets)
    .find(each => each.liftId === liftId);
  if (!liftId || !target?.loadKg) return compose([HOW_A_WEIGHT_IS_SET, HOW_TO_EARN_A_BELL]);

  const loadOf = (kg: number): string => formatLoad(liftId, kg, coach.profile.unit);
  const last = coach.records[liftId]?.recent.at(-1);
  const link = last?.loadKg === target.loadKg ? 'as it was' : `after ${loadOf(last?.loadKg ?? 0)}`;
  const before = last ? `, ${link} when you last did it, ${nameOfDay(last.date, today)}` : '';
  const next = nextBellOf(liftId, training, 'It');
  const text = `${yourLift(coach, liftId)} is at ${loadOf(target.loadKg)}${before}.`;
  return {
    ...next,
    text: compose([text, next.text], [HOW_A_WEIGHT_IS_SET]).text,
    namedLift: liftId,
  };
};

function describeOwnedBells({ profile }: CoachState): string {
  const bells = [...groupBy(profile.bellsKg, kg => kg)].map(
    ([kg, { length }]) => `${length > 1 ? 'a pair of ' : ''}${formatWeight(kg, profile.unit)}`,
  );
  return bells.length > 0 ? `You own ${listOf(bells)}.` : 'You have not listed a bell yet.';
}

export const answerMyBells: Answerer = (_query, { coach }) => ({
  ...compose([
    describeOwnedBells(coach),
    'Add or remove one in Bells. I prescribe only bells that you own, and offer a new one when a lift has earned it.',
  ]),
  actions: [{ kind: 'bells' }],
});

export const answerBuyBell: Answerer = (_query, training) => {
  const { coach } = training;
  const needy = liftsByNearness(coach).find(({ liftId, isOwned }) => usesBell(liftId) && !isOwned);
  const text = needy
    ? `The bell to buy next is ${formatWeight(needy.bellKg, coach.profile.unit)}, for ${nameInSentence(coach, needy.liftId)}.`
    : 'You need no new bell yet, since you own the next one for every lift of your week.';
  return {
    ...compose(
      [text, needy && nextBellOf(needy.liftId, training, 'It').text],
      [describeOwnedBells(coach)],
    ),
    actions: [{ kind: 'bells' }],
  };
};

export const answerConversion: Answerer = ({ bellKg = 1, unit }) => {
  const [kg, lb] = [formatWeight(bellKg, 'kg'), formatWeight(bellKg, 'lb')];
  return compose([unit === 'kg' ? `${lb} is ${kg}.` : `${kg} is ${lb}.`]);
};
