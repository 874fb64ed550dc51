import type { ByLift } from './byLift.ts';
import type { Format } from './format.ts';
import type { LiftId } from './ids.ts';
import type { Lift } from './lift.ts';
import { liftOf, QUICK_LIFTS } from './lifts.ts';

/** Ways of doing a lift that make the same bell heavier work. */
export const VARIATIONS = ['pause', 'slow', 'dead_stop', 'one_leg'] as const;
export type Variation = (typeof VARIATIONS)[number];

type VariationGuide = { variation: Variation; name: string; cue: string };

const PLACE_TO_PAUSE: Partial<Record<Lift['pattern'], string>> = {
  hinge: 'at the hardest point',
  squat: 'at the bottom',
  lunge: 'with your knee just off the floor',
  push: 'halfway up',
  pull: 'at the top',
};

const SLOW_LOWERING: VariationGuide = {
  variation: 'slow',
  name: 'with slow lowering',
  cue: 'Take four seconds to lower, then pause.',
};

function pause(place: string): VariationGuide {
  return { variation: 'pause', name: 'with a pause', cue: `Hold still for two seconds ${place}.` };
}

const QUICK_LIFT: VariationGuide[] = [
  {
    variation: 'pause',
    name: 'with a pause',
    cue: 'Be still for two seconds with your knees bent, then drive.',
  },
  { variation: 'slow', name: 'with slow lowering', cue: 'Take three seconds to sink, then drive.' },
];

const DEAD_STOP: VariationGuide = {
  variation: 'dead_stop',
  name: 'from a dead stop',
  cue: 'Park the bell after every rep.',
};

const CLEAN_OR_SNATCH: VariationGuide[] = [
  { variation: 'pause', name: 'with a pause', cue: 'Hold the finish still for three seconds.' },
  DEAD_STOP,
];

const GET_UP: VariationGuide[] = [
  { variation: 'pause', name: 'with pauses', cue: 'Hold every step for three seconds.' },
  {
    variation: 'slow',
    name: 'in slow motion',
    cue: 'Take five seconds over every step, and hold it.',
  },
];

const COMPLEX: VariationGuide[] = [
  { variation: 'pause', name: 'with pauses', cue: 'Be still for two seconds after each movement.' },
  {
    variation: 'slow',
    name: 'with slow lowering',
    cue: 'Take three seconds to lower in each slow lift.',
  },
];

const MARCH: VariationGuide = {
  variation: 'one_leg',
  name: 'as a slow march',
  cue: 'Lift each knee to hip height, and hold it for two seconds.',
};

/** A swing has no position that can be held, and two pulls have a pause or a slow lowering already. */
const EXCEPTIONS: ByLift<VariationGuide[]> = {
  'paused-row': [SLOW_LOWERING],
  'negative-pull-up': [pause('halfway down')],
  'dead-stop-swing': [],
  'two-hand-swing': [],
  'hand-to-hand-swing': [],
  'one-arm-swing': [DEAD_STOP],
  'high-pull': [DEAD_STOP],
  'double-swing': [DEAD_STOP],
  windmill: [pause('at the bottom')],
  halo: [{ variation: 'slow', name: 'in slow motion', cue: 'Take five seconds over each circle.' }],
  plank: [
    {
      variation: 'one_leg',
      name: 'with a foot raised',
      cue: 'Keep one foot just off the floor, and change feet halfway.',
    },
  ],
  'side-plank': [
    {
      variation: 'one_leg',
      name: 'with the top leg raised',
      cue: 'Hold your top leg level with your hip.',
    },
  ],
};

/** From the easiest to the hardest. */
export function variationsOf(liftId: LiftId): VariationGuide[] {
  const { pattern, measure } = liftOf(liftId);
  const exception = EXCEPTIONS[liftId];
  if (exception) return exception;
  if (measure === 'seconds') return pattern === 'carry' ? [MARCH] : [];
  if (pattern === 'ballistic') return CLEAN_OR_SNATCH;
  if (pattern === 'get-up') return GET_UP;
  if (pattern === 'complex') return COMPLEX;
  if (QUICK_LIFTS.includes(liftId)) return QUICK_LIFT;
  const place = PLACE_TO_PAUSE[pattern];
  return place ? [pause(place), SLOW_LOWERING] : [];
}

/** Slower reps would not fit into the few seconds of an interval. */
export function variationsInFormat(liftId: LiftId, format: Format | undefined): Variation[] {
  return format?.kind === 'intervals' ? [] : variationsOf(liftId).map(({ variation }) => variation);
}

export function guideToVariation(
  liftId: LiftId,
  variation: Variation | undefined,
): VariationGuide | null {
  return variationsOf(liftId).find(guide => guide.variation === variation) ?? null;
}

/**
 * Lifts that ask more: a pair, one arm or one leg, or for a bodyweight lift, a bell that stays
 * below the head. The first that suits is offered.
 */
export const HARDER_LIFTS: ByLift<LiftId[]> = {
  'glute-bridge': ['single-leg-bridge', 'deadlift'],
  'hip-hinge': ['single-leg-bridge'],
  'single-leg-bridge': ['single-leg-deadlift', 'deadlift', 'reverse-lunge'],
  deadlift: ['single-leg-deadlift'],
  'dead-stop-swing': ['two-hand-swing', 'one-arm-swing'],
  'two-hand-swing': ['one-arm-swing', 'hand-to-hand-swing', 'double-swing'],
  'hand-to-hand-swing': ['one-arm-swing', 'high-pull'],
  'one-arm-swing': ['double-swing', 'high-pull'],
  'high-pull': ['half-snatch'],
  'half-snatch': ['snatch'],
  clean: ['double-clean'],
  'double-swing': ['double-clean'],
  'bodyweight-squat': ['goblet-squat', 'single-leg-squat'],
  'jump-squat': ['single-leg-squat', 'goblet-squat'],
  'single-leg-squat': ['split-squat', 'reverse-lunge'],
  'bodyweight-lunge': ['reverse-lunge', 'split-squat'],
  'goblet-squat': ['rack-squat', 'split-squat'],
  'rack-squat': ['double-front-squat', 'split-squat'],
  'incline-push-up': ['push-up', 'floor-press'],
  'push-up': ['pike-push-up', 'floor-press'],
  'pike-push-up': ['floor-press'],
  'two-hand-press': ['press'],
  press: ['double-press'],
  'clean-and-press': ['double-clean-and-press'],
  'two-hand-row': ['one-arm-row'],
  'pull-up': ['paused-row', 'one-arm-row'],
  'suitcase-carry': ['rack-carry'],
  'farmer-carry': ['rack-carry'],
  'dead-bug': ['plank'],
  plank: ['side-plank'],
  'half-get-up': ['get-up'],
  staircase: ['two-abreast'],
};

/** These take more skill or mobility than the beginners' programs teach. */
export const NOT_FOR_BEGINNERS: LiftId[] = [
  'half-snatch',
  'snatch',
  'push-press',
  'jerk',
  'long-cycle',
  'thruster',
  'clean-and-press',
  'bottom-up-press',
  'overhead-squat',
  'jump-squat',
  'overhead-carry',
  'windmill',
  'double-swing',
  'double-clean',
  'double-press',
  'double-clean-and-press',
  'double-front-squat',
];

/** Positive if `a` is the harder. Any variation is harder than none. */
export function compareVariations(a: Variation | undefined, b: Variation | undefined): number {
  const rank = (variation: Variation | undefined): number =>
    variation ? VARIATIONS.indexOf(variation) + 1 : 0;
  return rank(a) - rank(b);
}
