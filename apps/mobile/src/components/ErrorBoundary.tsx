import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary as Boundary } from 'react-error-boundary';
import { useAppContext } from '@/hooks/useAppContext';
import { ErrorScreen } from './ErrorScreen';

/** Keeps a crash to one screen. */
export function ErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { reportError } = useAppContext().services;
  return (
    <Boundary
      onError={reportError}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen kind="screen" onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </Boundary>
  );
}
