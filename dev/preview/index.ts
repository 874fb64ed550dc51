import '@expo/metro-runtime';
import './missingOnTheWeb';

import { createFakePhone } from '@test/fakes/phone';
import { createApiClient } from '@/data/remote/client';
import { watchOnline } from '@/device/network';
import { registerApp } from '@/registerApp';
import { createFakeBilling, STORE_OUTCOMES } from '../billing/fakeBilling';
import { openBrowserStorage } from './browserStorage';
import { BrowserTimePicker } from './BrowserTimePicker';
import { feedSampleVideo } from './camera';
import { downloadFile } from './downloadFile';
import { enlargeText } from './largeText';
import { pickFile } from './pickFile';
import { feedSampleReadings } from './sensors';

const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT ?? location.port;
const apiUrl = `http://${location.hostname}:${apiPort}`;
const query = new URLSearchParams(location.search);
if (query.get('text') === 'large') enlargeText();

void openBrowserStorage().then(storage => {
  const billing = createFakeBilling();
  billing.outcome = STORE_OUTCOMES.find(outcome => outcome === query.get('store')) ?? 'approves';
  const phone = createFakePhone({ api: createApiClient({ baseURL: apiUrl }), billing, storage });
  phone.exactAlarms.turn(query.get('alarms') !== 'late');
  feedSampleVideo(phone, apiUrl);
  feedSampleReadings(phone);
  registerApp({
    ...phone.services,
    siteUrl: apiUrl,
    watchOnline: listener => watchOnline(listener, phone.services.reportError),
    pickFile,
    shareFile: downloadFile,
    reminders: { ...phone.reminders, TimePicker: BrowserTimePicker },
  });
});
