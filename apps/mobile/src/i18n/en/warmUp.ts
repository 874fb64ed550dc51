export const warmUp = {
  title: 'Warm up',
  advice: {
    usual: 'About {{time}}, chosen for today’s lifts. Move slowly and breathe easily.',
    sore: 'About {{time}}, with nothing that loads where it hurts. Stop any movement that brings the pain on.',
  },
  skip: 'Skip the warm-up',
  done: 'I’m warm',
  rampUp: 'Then ramp up',
  tick: 'Tick a set to log it',
  addPlates: 'then add plates in a step or two',
  drills: {
    march: {
      name: 'March on the spot',
      amount: '40 s',
      cue: 'Lift your knees and swing your arms.',
    },
    'arm-circles': {
      name: 'Arm circles',
      amount: '10 each way',
      cue: 'Start small and let them grow.',
    },
    'overhead-reach': {
      name: 'Overhead reach',
      amount: '10 reps',
      cue: 'Press empty hands up tall, ribs down.',
    },
    'hip-hinge': {
      name: 'Hip hinge',
      amount: '10 reps',
      cue: 'Push your hips back with a long spine, then stand tall.',
    },
    'glute-bridge': {
      name: 'Glute bridge',
      amount: '8 reps',
      cue: 'Squeeze for a second at the top.',
    },
    'bodyweight-squat': {
      name: 'Slow squat',
      amount: '8 reps',
      cue: 'Sink a little deeper each time.',
    },
    'bodyweight-lunge': {
      name: 'Easy lunge',
      amount: '4 each side',
      cue: 'Step back, only as low as is easy.',
    },
    'dead-bug': {
      name: 'Dead bug',
      amount: '6 reps',
      cue: 'Reach one arm and the other leg away, with your back flat.',
    },
  },
} as const;
