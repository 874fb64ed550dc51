import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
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
import { watchOnline } from './network';
import { poseSource } from './pose/poseSource';
import { watchLowPower } from './power';
import { shareFile } from './shareFile';
import { tokenVault } from './tokenVault';

export function createDeviceServices(apiUrl: string): Services {
  return {
    api: createApiClient({ baseURL: apiUrl }),
    siteUrl: apiUrl,
    billing: createBilling(),
    // Left to itself, MMKV answers a damaged file by discarding all of it.
    storage: createMMKV({ id: 'rung', recoveryStrategy: 'recover-on-error' }),
    tokenVault,
    clock: systemClock,
    newId: randomUUID,
    watchOnline,
    watchLowPower,
    cues: createCues(),
    alerts: createAlerts(),
    health: Platform.OS === 'ios' ? appleHealth : healthConnect,
    monitors: createMonitors(),
    pose: poseSource,
    clips: createClips(apiUrl),
    shareFile,
  };
}
