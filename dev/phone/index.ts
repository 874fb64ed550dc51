import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createDeviceServices } from '@/device/services';
import { registerApp } from '@/registerApp';
import { createFakeBilling, STORE_MOODS } from '../billing/fakeBilling';

// The API runs on the machine that this bundle came from.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

const billing = createFakeBilling();
void registerDevMenuItems(
  STORE_MOODS.map(mood => ({ name: `The store ${mood}`, callback: () => (billing.mood = mood) })),
);

registerApp({
  ...createDeviceServices(`http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`),
  billing,
});
