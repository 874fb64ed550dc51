// Stands in for expo-keep-awake.

import { useEffect } from 'react';

let holders = 0;

export const isScreenKeptOn = () => holders > 0;

export function useKeepAwake() {
  useEffect(() => {
    holders += 1;
    return () => void (holders -= 1);
  }, []);
}
