import { Refusal } from '@rung/contract';
import { useState } from 'react';
import { t } from '@/i18n';
import { useAppState } from './useApp';

export type Problem = { message: string; field?: string };

export type Request = {
  send: (request: () => Promise<unknown>) => void;
  isBusy: boolean;
  problem: Problem | null;
};

export function problemOf(error: unknown): Problem {
  return error instanceof Refusal ? error : { message: t('app.unreachable') };
}

/** The state of a call to the API that the user is waiting for. */
export function useRequest(): Request {
  const isOnline = useAppState(state => state.isOnline);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);

  function send(request: () => Promise<unknown>): void {
    if (isBusy || !isOnline) return;
    setIsBusy(true);
    setProblem(null);
    request()
      .catch((error: unknown) => setProblem(problemOf(error)))
      .finally(() => setIsBusy(false));
  }

  return { send, isBusy, problem };
}
