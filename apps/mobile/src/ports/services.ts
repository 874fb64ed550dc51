import type { Api } from './api';
import type { Alerts, Cues } from './cues';
import type { HealthSource } from './health';
import type { HeartRateMonitors } from './heartRate';
import type { Clock, FileSharing, Watch } from './phone';
import type { Storage, TokenVault } from './storage';

/** Everything outside the app's own code. An entry point chooses what stands behind each. */
export type Services = {
  api: Api;
  storage: Storage;
  tokenVault: TokenVault;
  clock: Clock;
  newId: () => string;
  watchOnline: Watch<boolean>;
  watchLowPower: Watch<boolean>;
  cues: Cues;
  alerts: Alerts;
  health: HealthSource;
  monitors: HeartRateMonitors;
  shareFile: FileSharing;
};
