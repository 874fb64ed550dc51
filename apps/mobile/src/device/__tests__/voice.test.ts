import { Platform } from 'react-native';
import { createVoice } from '../voice';

const mockPhone = { queue: [], isMusicLow: false, hasEngine: true };

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({
    lowerOtherAudio: () => (mockPhone.isMusicLow = true),
    restoreOtherAudio: () => (mockPhone.isMusicLow = false),
  }),
}));

// As the library does, it queues utterances, and tells of a failure only through `onError`.
jest.mock('expo-speech', () => ({
  speak(words, options) {
    if (!mockPhone.hasEngine) return options.onError(new Error());
    mockPhone.queue.push({ words, ...options });
    if (mockPhone.queue.length === 1) options.onStart();
  },
  stop: async () => mockPhone.queue.splice(0).forEach(({ onStopped }) => onStopped()),
}));

const reportError = jest.fn();
const say = createVoice(reportError);
const queued = () => mockPhone.queue.map(({ words }) => words);

beforeEach(() => {
  Object.assign(mockPhone, { queue: [], isMusicLow: false, hasEngine: true });
});

it('cuts off what it was still saying', async () => {
  await say('1.');

  await say('2.');

  expect(queued()).toEqual(['2.']);
});

it('says only the later of two counts that come together', async () => {
  await Promise.all([say('1.'), say('2.')]);

  expect(queued()).toEqual(['2.']);
});

it('reports a phone that has no voice', async () => {
  mockPhone.hasEngine = false;

  await say('1.');

  expect(reportError.mock.lastCall[0].message).toBe('The phone could not speak.');
});

if (Platform.OS === 'android') {
  it('lowers the music while it speaks', async () => {
    await say('1.');

    await say('2.');

    expect(mockPhone.isMusicLow).toBe(true);
  });

  it('brings the music back afterwards', async () => {
    await say('1.');

    mockPhone.queue.shift().onDone();

    expect(mockPhone.isMusicLow).toBe(false);
  });
}
