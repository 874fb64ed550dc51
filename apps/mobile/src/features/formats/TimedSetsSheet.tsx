import { testSecondsOf } from '@rung/domain';
import type { ReactNode } from 'react';
import { RoundsSheet } from './RoundsSheet';
import { TestResultSheet } from './TestResultSheet';
import type { ConfirmingProps } from './useConfirmTimedSets';

type TimedSetsSheetProps = ConfirmingProps & { count: number };

/** The one question at the end of a block. */
export function TimedSetsSheet({ count, ...sheet }: TimedSetsSheetProps): ReactNode {
  return testSecondsOf(sheet.lift.target) === null ? (
    <RoundsSheet {...sheet} count={count} />
  ) : (
    <TestResultSheet {...sheet} />
  );
}
