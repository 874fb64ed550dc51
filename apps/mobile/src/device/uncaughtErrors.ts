import type { ReportError } from '@/ports/errors';

/** Keeps a report of an error that nothing caught, before React Native ends the app for it. */
export function reportUncaughtErrors(reportError: ReportError): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    reportError(error);
    defaultHandler(error, isFatal);
  });
}
