import type { Trace } from '@rung/domain';
import type { Database } from './database/connect.ts';
import type { Mailer } from './features/accounts/mailer.ts';
import type { StoreClients } from './features/billing/purchase.ts';
import type { Settings } from './settings.ts';

export type Dependencies = {
  settings: Settings;
  db: Database;
  /** Null when no mail server is set. */
  mailer: Mailer | null;
  stores: StoreClients;
  traceClip: (path: string, onProgress: (share: number) => unknown) => Promise<Trace>;
};
