export const lessons = {
  titles: {
    swing: 'Learn the swing',
    clean: 'Learn the clean',
    snatch: 'Learn the snatch',
    'get-up': 'Learn the get-up',
  },
  detail: 'Step by step, with the faults to avoid',
  place: '{{number}} of {{total}}',
  right: 'Like this',
  fault: 'Not this',
  skip: 'Skip the lesson',
  previous: 'Previous',
  next: 'Next',
  end: 'Got it',
  together: 'Put it together',
  summaries: {
    swing:
      'Park the bell where it started, with your back still long. You should feel swings in your glutes and behind your thighs. If your lower back complains, stop.',
    clean:
      'A good clean lands without a thud. If it bangs your forearm, use less force and a looser grip, and guide the first few with your other hand.',
    snatch:
      'Check the ceiling, and clear the space around you. End the set when the bell slows or your palm burns. If a rep gets away, step back and let it fall.',
    'get-up':
      'Pause and breathe in every position: a rep takes about half a minute. If the bell starts to tip, do not fight it. Guide it to the floor and move away.',
  },
  steps: {
    setUp: {
      title: 'Hinge to the bell',
      text: 'Clear the space ahead, and stand a foot’s length behind the bell. Push your hips back until you can hook the handle with both hands, and tilt it toward you.',
      right: 'Hips back, back long',
      fault: 'Legs stiff, back rounded',
    },
    hike: {
      title: 'Hike it back',
      text: 'Pull the bell back high between your thighs, until your forearms touch them. Your shins stay upright.',
      right: 'The handle above the knees',
      fault: 'Squatting, with the bell low',
    },
    snap: {
      title: 'Stand up fast',
      text: 'Snap your hips forward and breathe out. Your arms are only ropes: the bell floats to chest height by itself.',
      right: 'Tall, with glutes tight',
      fault: 'Leaning back to lift it',
    },
    wait: {
      title: 'Wait, then hinge',
      text: 'Let the bell fall. Stay tall until your arms touch your body, and only then send your hips back.',
      right: 'Tall as the bell falls',
      fault: 'Following it down',
    },
    oneArmHike: {
      title: 'Start with a swing',
      text: 'Hook the handle loosely in the fingers of one hand. Hike it back high between your thighs, with your shoulders level.',
      right: 'The handle above the knees',
      fault: 'Squatting, with the bell low',
    },
    zip: {
      title: 'Zip it up',
      text: 'Snap your hips and keep your elbow at your ribs, so that your hand runs up your body as if closing a zip.',
      right: 'Elbow in, bell close',
      fault: 'Swinging it wide',
    },
    rack: {
      title: 'Land in the rack',
      text: 'Slip your hand around the bell before it reaches your chest. Finish with your fist at your collarbone and your wrist straight.',
      right: 'Elbow on the ribs',
      fault: 'Elbow out to the side',
    },
    dropFromRack: {
      title: 'Pour it down',
      text: 'Tip the bell off your forearm and let it fall close to you, on a loose arm. Catch its weight by sending your hips back.',
      right: 'Close on the way down',
      fault: 'Throwing it forward',
    },
    pull: {
      title: 'Keep it close',
      text: 'Snap your hips harder than for a swing. As the bell rises, let your elbow bend so that it travels up and not out.',
      right: 'Elbow bent, bell close',
      fault: 'A wide arc on a long arm',
    },
    punch: {
      title: 'Punch through',
      text: 'As the bell passes your forehead, loosen your grip and drive your hand up through the handle. It should roll onto your forearm.',
      right: 'The hand gets there first',
      fault: 'The bell flips over the top',
    },
    lockOut: {
      title: 'Be still at the top',
      text: 'Stop for a moment with your elbow and wrist straight, your ribs down and your glutes tight.',
      right: 'Arm beside the ear',
      fault: 'Arm forward, back arched',
    },
    dropFromTop: {
      title: 'Lead with the elbow',
      text: 'Bend your elbow and let the bell fall close to you, into the next swing. In a half snatch, lower it to your shoulder first.',
      right: 'Close on the way down',
      fault: 'Throwing it forward',
    },
    lie: {
      title: 'Lock the arm',
      text: 'Learn this with an empty fist first. Lie with one arm straight up and the knee on that side bent. Angle the other arm and leg out on the floor. Use both hands to raise a bell and to put it down.',
      right: 'Straight over the shoulder',
      fault: 'Bent, and over the face',
    },
    elbow: {
      title: 'Roll to your elbow',
      text: 'Push through the planted foot and roll across onto your free elbow. Keep your eyes on your fist.',
      right: 'Rolling, chest open',
      fault: 'A sit-up, with the leg lifting',
    },
    hand: {
      title: 'Sit up to your hand',
      text: 'Straighten the lower arm and push the floor away. A half get-up turns back here.',
      right: 'Tall through the chest',
      fault: 'Sinking into the shoulder',
    },
    sweep: {
      title: 'Lift and sweep',
      text: 'Lift your hips, then draw the straight leg back under you. Put that knee down below your hip.',
      right: 'Hips high',
      fault: 'No room for the leg',
    },
    kneel: {
      title: 'Kneel tall',
      text: 'Take your hand off the floor and come upright. Turn the back shin in line, as for a lunge, and now look straight ahead.',
      right: 'Arm beside the ear',
      fault: 'The arm drifting forward',
    },
    stand: {
      title: 'Stand, then reverse',
      text: 'Push through the front foot and bring your feet together. Step the same leg back, and go down by the same steps.',
      right: 'Elbow locked',
      fault: 'The elbow giving way',
    },
  },
} as const;
