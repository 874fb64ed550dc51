import '@expo/metro-runtime';
import './textInputState';

import { createApiClient } from '@/data/remote/client';
import { watchOnline } from '@/device/network';
import { registerApp } from '@/registerApp';
import { createFakePhone } from '@test/fakes/phone';
import { downloadFile } from './downloadFile';
import { openBrowserStorage } from './browserStorage';
import { wearSensors } from './sensors';

const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT ?? location.port;
const api = createApiClient({ baseURL: `http://${location.hostname}:${apiPort}` });

void openBrowserStorage().then(storage => {
  const phone = createFakePhone(api, storage);
  wearSensors(phone);
  registerApp({ ...phone.services, watchOnline, shareFile: downloadFile });
});
