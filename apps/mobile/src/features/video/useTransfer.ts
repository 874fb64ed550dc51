import { useEffect, useState } from 'react';
import type { Transfer } from '@/ports/clips';

/** For an upload or a download that shows its progress, and is cancelled by leaving. */
export function useTransfer(): { transfer: Transfer; share: number } {
  const [share, setShare] = useState(0);
  const [cancellation] = useState(() => new AbortController());
  useEffect(() => () => cancellation.abort(), [cancellation]);
  return { transfer: { signal: cancellation.signal, onProgress: setShare }, share };
}
