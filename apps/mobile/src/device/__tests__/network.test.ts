import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { watchOnline } from '../network';

let mockIsConnected;
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: async () => ({ isConnected: mockIsConnected }),
}));

const emit = isConnected => addNetworkStateListener.mock.lastCall[0]({ isConnected });

let states;
let stop;
beforeEach(async () => {
  mockIsConnected = true;
  states = [];
  stop = watchOnline(isOnline => states.push(isOnline), jest.fn());
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => stop());

it('is online again within 3 s of a loss that was reported on a working network', async () => {
  emit(false);

  await jest.advanceTimersByTimeAsync(3000);

  expect(states).toEqual([true, false, true]);
});

it('finds a change that was never reported, on coming to the front', async () => {
  mockIsConnected = false;

  AppState.addEventListener.mock.lastCall[1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(states).toEqual([true, false]);
});

it('reports a long time offline once', async () => {
  mockIsConnected = false;
  emit(false);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(states).toEqual([true, false]);
});
