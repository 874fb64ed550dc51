import {
  canSwapForGood,
  capitalize,
  exerciseOf,
  HARDER_LIFTS,
  isComplex,
  LIFT_IDS,
  liftName,
  liftOf,
  movementsOf,
  nameInSentence,
  plannedLifts,
  swapOptions,
  variantsOf,
  variationsOf,
  type CoachState,
  type LiftFacts,
  type LiftId,
} from '@rung/domain';
import { faultOf } from '../../reads/advice.ts';
import { todaysPlan, type Training } from '../../training.ts';
import { compose, formatDose, listLifts, type Part } from '../../words.ts';
import { isOneDay } from '../details.ts';
import { queryOf, type Query } from '../query.ts';
import {
  bullets,
  changeLift,
  liftsAskedAbout,
  openLift,
  type Answerer,
  type Reply,
} from './reply.ts';

const LIFTS_OFFERED = 3;
const SWAPS_LISTED = 4;

const PATTERNS: Record<LiftFacts['pattern'], { kind: string; works: string }> = {
  'hinge': { kind: 'a slow hinge', works: 'the glutes, hamstrings and back' },
  'ballistic': {
    kind: 'a fast hinge',
    works: 'the glutes, hamstrings, back and grip, for power and wind',
  },
  'squat': { kind: 'a squat', works: 'the thighs and glutes, with the trunk holding you upright' },
  'lunge': { kind: 'a lunge', works: 'the thighs and glutes one leg at a time, and your balance' },
  'push': {
    kind: 'a push',
    works: 'the shoulders, triceps and chest, with the trunk as their base',
  },
  'pull': { kind: 'a pull', works: 'the upper back and arms, which balances your pressing' },
  'carry': { kind: 'a carry', works: 'the grip, shoulders and trunk' },
  'trunk': { kind: 'trunk work', works: 'the muscles that keep your spine and shoulders steady' },
  'get-up': { kind: 'a get-up', works: 'the shoulder, trunk and hips together, for control' },
  'complex': { kind: 'a complex', works: 'the whole body, and your wind' },
  'other': {
    kind: 'a lift of your own',
    works: 'muscles that I cannot name, as it has no pattern',
  },
};

function whichLift({ topic }: Query, training: Training): Reply {
  const { targets } = todaysPlan(training);
  return {
    ...compose(['Which lift do you mean? Name it, or tap one from your next session.']),
    followUps: targets
      .slice(0, LIFTS_OFFERED)
      .map(({ liftId }) => queryOf(topic, { lifts: [[liftId]] })),
  };
}

function describeTechnique(liftId: LiftId, coach: CoachState): Part[][] {
  const name = nameInSentence(coach, liftId);
  const movements = movementsOf(liftId);
  if (isComplex(liftId)) {
    const cues = movements.map(id => `${liftName(coach, id)}: ${exerciseOf(id).cues[0]}`);
    return [
      [`${name} is ${listLifts(coach, movements)}, without putting the bell down.`],
      [bullets(cues)],
    ];
  }
  const { setUp, cues } = exerciseOf(liftId);
  return [[`How to do ${name}: ${setUp}`], [bullets(cues)], [faultOf(liftId)]];
}

/** For an answer about one lift, whether or not the user has done it. */
function ofOneLift(describe: (liftId: LiftId, coach: CoachState) => Part[][]): Answerer {
  return (query, training) => {
    const liftId = query.lifts[0]?.[0];
    if (!liftId) return whichLift(query, training);
    return { ...compose(...describe(liftId, training.coach)), actions: [openLift(liftId)] };
  };
}

export const answerTechnique = ofOneLift(describeTechnique);

export const answerPurpose = ofOneLift((liftId, coach) => {
  const { kind, works } = PATTERNS[liftOf(liftId).pattern];
  return [[`${capitalize(nameInSentence(coach, liftId))} is ${kind}. It works ${works}.`]];
});

export const answerVariants = ofOneLift((liftId, coach) => {
  const name = nameInSentence(coach, liftId);
  const easier = variantsOf(liftId).slice(1);
  const harder = [
    ...variationsOf(liftId).map(variation => `Do it ${variation.name}`),
    ...(HARDER_LIFTS[liftId] ?? []).map(id => `Move on to ${nameInSentence(coach, id)}`),
  ];
  return [
    [
      harder.length > 0
        ? `These are the harder steps from ${name}, which I offer at the top of its ladder:`
        : `${capitalize(name)} has no harder variant, and grows by reps, rounds and load.`,
    ],
    [bullets(harder)],
    [easier.length > 0 && `The easier ones are ${listLifts(coach, easier)}.`],
  ];
});

function describeLift(liftId: LiftId, coach: CoachState): string {
  const { pattern, sides, needsPair } = liftOf(liftId);
  const name = capitalize(nameInSentence(coach, liftId));
  if (isComplex(liftId)) return `${name} is a complex of ${listLifts(coach, movementsOf(liftId))}.`;
  const how = [sides === 2 && ', one side at a time', needsPair && ', with two bells'].find(
    Boolean,
  );
  const { setUp, cues } = exerciseOf(liftId);
  return `${name} is ${PATTERNS[pattern].kind}${how || ''}. ${setUp} ${cues.join(' ')}`;
}

export const answerDifference: Answerer = ({ lifts }, { coach }) => {
  const one = lifts[0]?.[0];
  const other = lifts[1]?.find(liftId => liftId !== one);
  if (!one || !other) return compose(['Which two lifts do you mean? Name them both.']);

  const [harder, easier] = variantsOf(other).includes(one) ? [other, one] : [one, other];
  const both = capitalize(listLifts(coach, [one, other]));
  const [works, otherWorks] = [one, other].map(liftId => PATTERNS[liftOf(liftId).pattern].works);
  return {
    ...compose(
      [
        works === otherWorks
          ? `${both} differ in how they are done. Both work ${works}.`
          : `${both} train different things. The first works ${works}. The second works ${otherWorks}.`,
        variantsOf(harder).includes(easier) &&
          `The ${harder === one ? 'first' : 'second'} is the harder, so learn the other before it.`,
      ],
      [describeLift(one, coach)],
      [describeLift(other, coach)],
    ),
    actions: [one, other].map(openLift),
  };
};

function whyNoSwap(liftId: LiftId, wantedId: LiftId, coach: CoachState): string {
  const [name, wanted] = [liftId, wantedId].map(id => nameInSentence(coach, id));
  const [kind, wantedKind] = [liftId, wantedId].map(id => PATTERNS[liftOf(id).pattern].kind);
  const reason =
    kind === wantedKind
      ? 'it does not suit your level or your bells yet'
      : `it is ${wantedKind}, and your week would lose ${kind}`;
  return `I would not swap ${name} for ${wanted}, because ${reason}. You can still do it off the plan.`;
}

export const answerSwap: Answerer = (query, training) => {
  const { coach } = training;
  const [named = [], wanted = []] = query.lifts;
  const [fallback] = liftsAskedAbout(query, coach);
  if (!fallback) return whichLift(query, training);

  const week = plannedLifts(coach);
  const [planned] = named.flatMap(id => week.find(({ target }) => target.liftId === id) ?? []);
  if (!planned) {
    const { pattern, easier } = liftOf(fallback);
    const alike = LIFT_IDS.filter(
      id => id !== fallback && id !== easier && liftOf(id).pattern === pattern,
    );
    return compose([
      `${capitalize(nameInSentence(coach, fallback))} is not in your week ahead, so there is nothing to swap.`,
      alike.length > 0 &&
        `Lifts of its kind include ${listLifts(coach, alike.slice(0, SWAPS_LISTED))}.`,
      easier && `Its easier variant is ${nameInSentence(coach, easier)}.`,
    ]);
  }

  const { liftId } = planned.target;
  const name = nameInSentence(coach, liftId);
  const options = swapOptions(coach, planned.day, planned.target).sort(
    (a, b) => b.loadKg - a.loadKg,
  );
  if (options.length === 0) {
    return compose([`No other lift can take the place of ${name} with your bells.`]);
  }

  const [match] = wanted.flatMap(id => options.find(option => option.liftId === id) ?? []);
  const [wantedId] = wanted;
  const lines = (match ? [match] : options.slice(0, SWAPS_LISTED)).map(
    option =>
      `${liftName(coach, option.liftId)}: ${formatDose(option.liftId, option, coach.profile.unit)}`,
  );
  const choices = wantedId
    ? `${whyNoSwap(liftId, wantedId, coach)} These swaps do fit:`
    : `You can swap ${name} for:`;
  return {
    ...compose(
      [
        query.spans.some(isOneDay) &&
          'For one day only, tap the lift on Home that day, and swap it “For today”.',
      ],
      [
        match
          ? `Yes, you can swap ${name} for ${nameInSentence(coach, match.liftId)}. You would start at:`
          : choices,
      ],
      [bullets(lines)],
      [
        'The new lift climbs a ladder of its own, and the old one keeps its place for when you swap back.',
        match && !canSwapForGood(coach, match)
          ? 'One of your days has both, so this swap can be for one day only.'
          : 'A swap can be for one day, or for good.',
      ],
    ),
    actions: [changeLift(liftId)],
  };
};

function withFault(advice: string): Answerer {
  return ({ lifts }, { coach }) => {
    const liftId = lifts[0]?.[0];
    const cues =
      liftId &&
      `In ${nameInSentence(coach, liftId)}, mind the usual fault. ${exerciseOf(movementsOf(liftId)[0]).fault}`;
    return { ...compose([advice], [cues]), actions: liftId ? [openLift(liftId)] : [] };
  };
}

export const answerGrip = withFault(
  'A grip that gives out is most often squeezing too hard. Hook the handle in your fingers, not deep in the palm, and relax the hand whenever the bell is weightless. Chalk helps with sweat, where gloves only thicken the handle. End the set before the bell can slip, and let carries build the rest.',
);

export const answerBanging = withFault(
  'A bell bangs the forearm when it flips over the hand. Keep it close to your body, loosen your grip, and slip your hand around it early, with the wrist straight. Practise with a lighter bell until it lands softly.',
);
