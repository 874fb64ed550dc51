import '@expo/metro-runtime';
import './textInputState';

import { createApiClient } from '@/data/remote/client';
import { watchOnline } from '@/device/network';
import { registerApp } from '@/registerApp';
import { createFakePhone } from '@test/fakes/phone';
import { STORE_MOODS } from '../billing/fakeBilling';
import { openBrowserStorage } from './browserStorage';
import { aimCamera } from './camera';
import { downloadFile } from './downloadFile';
import { wearSensors } from './sensors';

const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT ?? location.port;
const apiUrl = `http://${location.hostname}:${apiPort}`;
const storeMood = new URLSearchParams(location.search).get('store');

void openBrowserStorage().then(storage => {
  const phone = createFakePhone(createApiClient({ baseURL: apiUrl }), storage);
  phone.billing.mood = STORE_MOODS.find(mood => mood === storeMood) ?? 'approves';
  aimCamera(phone, apiUrl);
  wearSensors(phone);
  registerApp({ ...phone.services, siteUrl: apiUrl, watchOnline, shareFile: downloadFile });
});
