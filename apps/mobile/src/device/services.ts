import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { createErrorLog } from '@/data/local/errorLog';
import { createApiClient } from '@/data/remote/client';
import type { Services } from '@/ports/services';
import { createAlerts } from './alerts';
import { appleHealth } from './appleHealth';
import { createBilling } from './billing';
import { createMonitors } from './bluetoothMonitors';
import { createClips } from './clips';
import { systemClock } from './clock';
import { createCues } from './cues';
import { healthConnect } from './healthConnect';
import { applyHealthPrivacyRules } from './healthPrivacy';
import { watchOnline } from './network';
import { pickFile } from './pickFile';
import { poseSource } from './pose/poseSource';
import { watchLowPower } from './power';
import { createReminders } from './reminders';
import { removeSharedFiles, shareFile } from './shareFile';
import { tokenStore } from './tokenStore';
import { reportUncaughtErrors } from './uncaughtErrors';

export function createDeviceServices(apiUrl: string): Services {
  // Left to itself, MMKV answers a damaged file by discarding all of it.
  const storage = createMMKV({ id: 'rung', recoveryStrategy: 'recover-on-error' });
  const { reportError, readErrorReports } = createErrorLog(storage, systemClock);
  reportUncaughtErrors(reportError);
  applyHealthPrivacyRules(apiUrl, reportError);

  return {
    reportError,
    readErrorReports,
    api: createApiClient({ baseURL: apiUrl }),
    siteUrl: apiUrl,
    billing: createBilling(),
    storage,
    tokenStore,
    clock: systemClock,
    newId: randomUUID,
    watchOnline: listener => watchOnline(listener, reportError),
    watchLowPower: listener => watchLowPower(listener, reportError),
    cues: createCues(reportError),
    alerts: createAlerts(),
    reminders: createReminders(),
    health: Platform.OS === 'ios' ? appleHealth : healthConnect,
    monitors: createMonitors(reportError),
    pose: poseSource,
    clips: createClips(apiUrl),
    pickFile,
    shareFile,
    removeSharedFiles,
  };
}
