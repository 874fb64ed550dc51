import Constants from 'expo-constants';
import { createDeviceServices } from '@/device/services';
import { registerApp } from '@/registerApp';

// The API runs on the machine that this bundle came from.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

registerApp(createDeviceServices(`http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`));
