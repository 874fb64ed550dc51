import { createDeviceServices } from '@/device/services';
import { registerApp } from '@/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the API, then build again.');
}

registerApp(createDeviceServices(apiUrl));
