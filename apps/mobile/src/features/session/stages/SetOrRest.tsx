import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFrozenValue } from '@/hooks/useFrozenValue';

type SetOrRestProps = { set?: ReactElement; rest?: ReactElement };

/** A set's screen waits out of sight during its rest, so that the next set draws only what has changed. */
export function SetOrRest({ set, rest }: SetOrRestProps): ReactNode {
  const isResting = rest !== undefined;
  const lastSet = useFrozenValue(set, isResting);
  return (
    <>
      <View collapsable={false} aria-hidden={isResting} className={isResting ? 'hidden' : 'flex-1'}>
        {lastSet}
      </View>
      {rest}
    </>
  );
}
