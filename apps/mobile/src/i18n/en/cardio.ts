import { LIMITS, plural } from '@rung/domain';

const { cardioSeconds, effort } = LIMITS;

export const cardio = {
  modalities: {
    run: 'Run',
    row: 'Row',
    bike: 'Bike',
    ski: 'Ski',
    swim: 'Swim',
    sled: 'Sled',
    other: 'Other cardio',
  },
  zones: {
    below: 'bpm · Below zone 1',
    one: 'bpm · Zone 1, very easy',
    two: 'bpm · Zone 2, easy',
    three: 'bpm · Zone 3, steady',
    four: 'bpm · Zone 4, hard',
    five: 'bpm · Zone 5, all out',
  },
  timeInZones: 'Time in zones',
  average: 'Average {{bpm}} bpm',
  zone: 'Zone {{zone}}',
  move: {
    title: 'Move it to {{date}}?',
    text: 'It becomes a new session on that day. If you shared it, it leaves your groups until you share it again.',
    confirm: 'Move it',
  },
  badDuration: `Enter a time from ${plural(cardioSeconds.min, 'second')} to ${plural(cardioSeconds.max / 3600, 'hour')}.`,
  badDistance: 'Enter a number above 0 and up to {{max}}, or leave it empty.',
  efforts: {
    easy: 'Easy, you could chat',
    steady: 'Steady, short sentences',
    hard: 'Hard, a few words at most',
    allOut: 'All out',
  },
  minutes: 'Minutes',
  seconds: 'Seconds',
  distance: 'Distance in {{unit}} (optional)',
  effort: 'Effort (optional)',
  effortScale: `${effort.min} is very easy and ${effort.max} is all out.`,
  backTo: 'Back to your cardio',
  discard: {
    title: 'Discard this cardio?',
    text: 'The {{time}} on the clock will be lost.',
    open: 'Discard',
  },
  paused: 'Paused',
  goLive: 'Start the clock',
  logIt: 'Log what you did',
  resume: 'Resume',
  pause: 'Pause',
  connect: 'Connect a heart rate monitor',
} as const;
