import type { Database } from './database/connect.ts';
import type { Mailer } from './features/accounts/mailer.ts';
import type { Stores } from './features/billing/purchase.ts';
import type { Settings } from './settings.ts';

export type Services = {
  settings: Settings;
  db: Database;
  /** Null when no mail server is set. */
  mailer: Mailer | null;
  stores: Stores;
};
