export const monitor = {
  states: {
    idle: 'Not connected',
    connecting: 'Connecting to your monitor',
    no_contact: 'No skin contact. Wet the strap and tighten it.',
    silent: 'Your monitor is connected, but sends no reading.',
    off: 'Bluetooth is off. Turn it on to use a monitor.',
    refused: 'Rung is not allowed to use Bluetooth. Allow it in Settings.',
    unsupported: 'This phone has no Bluetooth Low Energy.',
    failed: 'The search failed. On older Android phones, Location must be on.',
  },
  offer: 'Pair one for live heart rate zones',
  unnamed: 'Unnamed monitor',
  title: 'Heart rate monitor',
  wear: 'Put your monitor on. Most wake up only when they touch skin.',
  looking: 'Looking for monitors',
  forget: 'Forget {{name}}',
} as const;
