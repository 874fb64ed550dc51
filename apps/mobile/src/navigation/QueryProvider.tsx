import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useAppContext } from '@/hooks/useAppContext';
import type { ReportError } from '@/ports/errors';
import type { Unsubscribe } from '@/ports/phone';

function createQueryClient(reportError: ReportError): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({ onError: reportError }),
    defaultOptions: {
      // A failure shows at once, with a way to try again.
      queries: { retry: false },
      // A change made offline fails, and is never queued.
      mutations: { networkMode: 'always' },
    },
  });
}

function watchFocus(setFocused: (isFocused: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => subscription.remove();
}

/** Each sign-in mounts its own, so that no account is shown another's cached replies. */
export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { reportError, watchOnline } = useAppContext().services;
  const [client] = useState(() => createQueryClient(reportError));

  useEffect(() => {
    onlineManager.setEventListener(watchOnline);
    focusManager.setEventListener(watchFocus);
  }, [watchOnline]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
