import { Platform } from 'react-native';
import { applyHealthPrivacyRules } from '../healthPrivacy';

const mockNativeCall = jest.fn();

// Each system's half of the module has only its own functions.
jest.mock('expo', () => ({
  requireNativeModule: () =>
    jest.requireActual('react-native').Platform.select({
      ios: { excludeFromBackups: uri => mockNativeCall(uri) },
      android: { setPrivacyPolicyUrl: url => mockNativeCall(url) },
    }),
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///Documents' },
  Directory: jest.fn((parent, name) => ({ uri: `${parent}/${name}/` })),
}));

const [rule, address] = Platform.select({
  ios: ['keeps MMKV’s folder out of iCloud', 'file:///Documents/mmkv/'],
  android: ['points Health Connect’s link at the policy', 'https://api.example.com/privacy'],
});

it(rule, () => {
  applyHealthPrivacyRules('https://api.example.com', jest.fn());

  expect(mockNativeCall).toHaveBeenLastCalledWith(address);
});

it('reports a failure, and lets the app start', () => {
  const reportError = jest.fn();
  mockNativeCall.mockImplementationOnce(() => {
    throw new Error('The disk is full.');
  });

  applyHealthPrivacyRules('https://api.example.com', reportError);

  expect(reportError).toHaveBeenCalledWith(new Error('The disk is full.'));
});
