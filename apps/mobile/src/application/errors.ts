import { ApiError } from '@rung/contract';
import { StorageFullError } from '@/data/local/queuedStore';
import { t } from '@/i18n';
import { NetworkError, UnknownReplyError } from '@/ports/api';
import type { ErrorReport } from '@/ports/errors';
import type { AppContext } from './context';

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Any other failure would only happen again. */
export function isTemporary(error: unknown): boolean {
  if (error instanceof ApiError) return error.status === 429 || error.status >= 500;
  return error instanceof NetworkError;
}

/** What the user reads. The API words its errors for users, and every other message is technical. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return t('app.unreachable');
  if (error instanceof UnknownReplyError) return t('app.needsUpdate');
  if (error instanceof StorageFullError) return t('app.notSaved');
  if (!(error instanceof ApiError)) return t('app.failed');
  return error.field ? error.message.replace(`${error.field}: `, '') : error.message;
}

/** The field of the form that the API found at fault, if it named one. */
export function fieldOf(error: unknown): string | undefined {
  return error instanceof ApiError ? error.field : undefined;
}

function formatErrorReport({ at, count, summary, stack }: ErrorReport): string {
  return [`${new Date(at).toISOString()} (${count}×) ${summary}`, ...stack].join('\n');
}

export function shareErrorReports({ services }: AppContext): Promise<void> {
  const text = services.readErrorReports().map(formatErrorReport).join('\n\n');
  return services.shareFile({ name: 'rung-errors.txt', mimeType: 'text/plain', text });
}
