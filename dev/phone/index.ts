import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createDeviceServices } from '@/device/services';
import { registerApp } from '@/registerApp';
import { createFakeBilling, STORE_OUTCOMES } from '../billing/fakeBilling';

// The API runs on the machine that this bundle came from.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

const billing = createFakeBilling();
void registerDevMenuItems(
  STORE_OUTCOMES.map(outcome => ({
    name: `The store ${outcome}`,
    callback: () => (billing.outcome = outcome),
  })),
);

registerApp({
  ...createDeviceServices(`http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`),
  billing,
});
