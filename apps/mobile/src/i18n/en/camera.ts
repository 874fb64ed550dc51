export const camera = {
  trouble: {
    refused: 'Rung may not use the camera. Allow it there, or enter this set by hand.',
    failed: 'The camera stopped. Check it there, or correct the count so far by hand.',
  },
  feedback: 'Feedback from the camera',
  private: 'No picture is stored or leaves this phone.',
  startNow: 'Start the countdown now',
  turn: 'Use the other camera',
  go: 'Go',
  reached: '{{reps}}. That is your target.',
  inView: 'Whole body in view',
  stepBack: 'Step back until head and feet are in view',
  view: {
    nobody: 'Step into view.',
    head_out: 'Step back. Your head is out of view.',
    feet_out: 'Step back. Your feet are out of view.',
    no_room_overhead: 'Step back. Leave room overhead.',
    arm_hidden: 'Turn your working arm toward the phone.',
  },
  propTitle: 'Prop the phone up',
  propText:
    'Stand it upright about three steps away, and turn half side-on. Counting starts by itself.',
  targetReached: 'Target of {{target}} reached',
  of: 'of {{target}}',
} as const;
