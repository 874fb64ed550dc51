import { BODY_AREAS, type Exercise } from '../lift.ts';

export const GET_UPS = {
  'unloaded-get-up': {
    name: 'Unloaded get-up',
    pattern: 'get-up',
    sides: 2,
    measure: 'reps',
    range: { start: 1, top: 2 },
    loadClass: 'bodyweight',
    areas: ['shoulder', 'elbow', 'wrist', 'lower-back', 'hip', 'knee', 'ankle'],
    easier: 'dead-bug',
    setUp: 'Lie on your back with one fist pointing at the ceiling and the knee on that side bent.',
    cues: [
      'Roll to your other elbow, then to that hand.',
      'Lift your hips, sweep the straight leg under to kneel, and stand.',
      'Go back down by the same steps.',
    ],
    fault: 'Hurrying. Pause at every step, with the fist still pointing straight up.',
  },
  'half-get-up': {
    name: 'Half get-up',
    pattern: 'get-up',
    sides: 2,
    measure: 'reps',
    range: { start: 2, top: 4 },
    loadClass: 'light',
    areas: ['shoulder', 'elbow', 'wrist', 'upper-back', 'lower-back', 'hip'],
    easier: 'unloaded-get-up',
    setUp:
      'Lie on your back and use both hands to lock the bell out over one shoulder. Bend the knee on that side.',
    cues: [
      'Push through the planted foot and roll to your other elbow.',
      'Sit up tall onto that hand, then lower slowly.',
    ],
    fault: 'Sitting straight up. Roll across your body instead.',
  },
  'get-up': {
    name: 'Get-up',
    pattern: 'get-up',
    sides: 2,
    measure: 'reps',
    range: { start: 1, top: 2 },
    loadClass: 'light',
    areas: BODY_AREAS,
    easier: 'half-get-up',
    setUp: 'Start as for a half get-up, with clear floor all around you.',
    cues: [
      'Go elbow, hand, hips, kneel, stand. Then reverse it.',
      'Watch the bell until you kneel upright, then look ahead.',
    ],
    fault: 'Bending the loaded elbow. If it gives, guide the bell to the floor and move away.',
  },
} satisfies Record<string, Exercise>;
