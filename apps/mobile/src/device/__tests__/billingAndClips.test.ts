import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createBilling } from '../billing';
import { createClips } from '../clips';

const mockStore = {};
jest.mock('expo', () => ({ requireNativeModule: () => mockStore }));
jest.mock('expo-camera', () => ({}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ canceled: true, assets: null }),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

describe('billing', () => {
  it('reads the store’s periods', async () => {
    mockStore.getOffers = async () => [
      { id: 'year', price: '59,99 €', period: 'P1Y', trial: 'P1W' },
      { id: 'month', price: '7,99 €', period: 'P1M', trial: null },
    ];

    expect(await createBilling().getOffers()).toEqual([
      { id: 'year', price: '59,99 €', period: 'year', trialDays: 7 },
      { id: 'month', price: '7,99 €', period: 'month', trialDays: null },
    ]);
  });

  it('leaves out a plan that Rung does not sell', async () => {
    mockStore.getOffers = async () => [{ id: 'quarter', price: '19,99 €', period: 'P3M' }];

    expect(await createBilling().getOffers()).toEqual([]);
  });

  it('gives one receipt for a purchase that is both owned and unfinished', async () => {
    mockStore.getProofs = async () => ['signed', 'signed'];

    expect(await createBilling().getEntitlement()).toEqual([
      { store: Platform.select({ ios: 'apple', android: 'google' }), proof: 'signed' },
    ]);
  });
});

describe('clips', () => {
  const clips = createClips('https://api.example.com');

  it('are none when the picker is closed', async () => {
    expect(await clips.pick()).toBeNull();
  });

  it('that the API refuses are an error, though the upload itself resolves', async () => {
    File.mockImplementation(() => ({
      upload: async () => ({ status: 422, body: '{"message":"That is no video."}' }),
    }));

    await expect(
      clips.upload({ clip: { uri: 'file:///clip.mov' }, set: {}, token: 'token' }),
    ).rejects.toThrow('That is no video.');
  });
});
