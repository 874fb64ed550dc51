import { Banner } from '@rung/ui';
import type { ReactNode } from 'react';
import { describeError, fieldOf } from '@/application/errors';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OfflineBanner } from './OfflineBanner';

type RequestBannerProps = {
  error: unknown;
  /** The fields that show their own errors. */
  fields?: string[];
};

/** Says that the phone is offline, or why a request failed. */
export function RequestBanner({ error, fields = [] }: RequestBannerProps): ReactNode {
  if (!useIsOnline()) return <OfflineBanner />;
  if (!error || fields.some(field => field === fieldOf(error))) return null;
  return <Banner message={describeError(error)} />;
}
