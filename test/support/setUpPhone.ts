import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { MONDAY } from './builders';
import { useKeepAwake as mockUseKeepAwake } from './keepAwake';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest lays nothing out, so a list would find no room for any row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// There are no native views either, and a sheet warns when it finds no handle for its own.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

jest.mock('expo-keep-awake', () => ({ useKeepAwake: mockUseKeepAwake }));

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: (_source, setUp) =>
    jest.requireActual('react').useState(() => {
      const player = { play: jest.fn(), addListener: () => ({ remove() {} }) };
      setUp(player);
      return player;
    })[0],
}));

// React Query would tell components of a result on a timer, which these tests hold still.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));

// Metro compiles the theme, and Jest does not.
jest.mock('uniwind', () => ({ ...jest.requireActual('uniwind'), useCSSVariable: () => '#000000' }));

// React takes a stack trace for every element, and Jest would have each one go 100 frames deep.
Error.stackTraceLimit = 10;

// React keeps this clock when the timers are faked. The preset's own records every call, and runs
// in real time, so React would schedule its work differently on a slow machine.
performance.now = jest.now;

// It cleans up after the tests around the place where it is first loaded, which must be all of them.
jest.requireActual('@testing-library/react-native');

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  jest.useFakeTimers({ now: MONDAY });
});
