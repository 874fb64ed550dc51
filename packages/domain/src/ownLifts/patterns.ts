import { BODY_AREAS, type BellClass, type Exercise, type Pattern } from '../catalogue/lift.ts';

type PatternFacts = Pick<Exercise, 'areas' | 'setUp' | 'cues' | 'fault'> & {
  bellClass: BellClass;
  reps: Exercise['range'];
};

/**
 * Rung cannot see how a user's lift is done, so it assumes the most demanding lift of the pattern:
 * every area that one could load, and a bell that could go overhead.
 */
export const PATTERN_FACTS: Record<Pattern, PatternFacts> = {
  hinge: {
    areas: ['wrist', 'upper-back', 'lower-back', 'hip', 'knee', 'ankle'],
    bellClass: 'light',
    reps: { start: 6, top: 10 },
    setUp: 'Plant your feet and brace your trunk before the first rep.',
    cues: ['Move from the hips.', 'Keep your back long.'],
    fault: 'The back rounds as you tire. End the set before it does.',
  },
  ballistic: {
    areas: BODY_AREAS,
    bellClass: 'light',
    reps: { start: 5, top: 10 },
    setUp: 'Clear the space around and above you, and dry your hands.',
    cues: ['Make every rep crisp.', 'Breathe out as you drive.'],
    fault: 'The reps slow down. End the set while they are still fast.',
  },
  squat: {
    areas: BODY_AREAS,
    bellClass: 'light',
    reps: { start: 5, top: 10 },
    setUp: 'Set your feet and brace your trunk before the first rep.',
    cues: ['Knees follow your toes.', 'Push through the whole foot.'],
    fault: 'The knees fall inward. Go only as deep as you can control.',
  },
  lunge: {
    areas: BODY_AREAS,
    bellClass: 'light',
    reps: { start: 5, top: 10 },
    setUp: 'Stand tall, with room to step and something near to steady you.',
    cues: ['Lower under control.', 'Knee follows your toes.'],
    fault: 'The front knee falls inward. Slow down, and shorten the range.',
  },
  push: {
    areas: BODY_AREAS,
    bellClass: 'light',
    reps: { start: 5, top: 8 },
    setUp: 'Set your shoulders and brace your trunk before the first rep.',
    cues: ['Keep your ribs down.', 'Lower under control.'],
    fault: 'The lower back arches to finish a rep. End the set before it does.',
  },
  pull: {
    areas: ['shoulder', 'elbow', 'wrist', 'upper-back', 'lower-back', 'hip'],
    bellClass: 'light',
    reps: { start: 5, top: 10 },
    setUp: 'Take a full grip and brace your trunk before the first rep.',
    cues: ['Pull without a jerk.', 'Lower under control.'],
    fault: 'The body swings to finish a rep. End the set before it does.',
  },
  carry: {
    areas: BODY_AREAS,
    bellClass: 'light',
    reps: { start: 10, top: 20 },
    setUp: 'Clear your path, and pick the load up with a long back.',
    cues: ['Stand tall.', 'Keep breathing.'],
    fault: 'The load pulls you off centre. Put it down before it does.',
  },
  trunk: {
    areas: ['shoulder', 'elbow', 'wrist', 'upper-back', 'lower-back', 'hip'],
    bellClass: 'lightest',
    reps: { start: 5, top: 10 },
    setUp: 'Find your position and brace your trunk before you start.',
    cues: ['Stay in control.', 'Keep breathing.'],
    fault: 'The lower back takes over. End the set before it does.',
  },
  'get-up': {
    areas: BODY_AREAS,
    bellClass: 'lightest',
    reps: { start: 1, top: 3 },
    setUp: 'Clear the floor around you, and go through the steps with no load first.',
    cues: ['Pause at every step.', 'Keep your eyes on the load.'],
    fault: 'One step runs into the next. Be steady before you move on.',
  },
  other: {
    areas: BODY_AREAS,
    bellClass: 'lightest',
    reps: { start: 6, top: 12 },
    setUp: 'Find your position and brace your trunk before you start.',
    cues: ['Stay in control.', 'Keep breathing.'],
    fault: 'Form slips as you tire. End the set before it does.',
  },
};
