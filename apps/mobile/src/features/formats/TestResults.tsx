import {
  formatAmount,
  timedBestOf,
  type LiftId,
  type LocalDate,
  type Report,
  type TimedBest,
  type TimedResult,
} from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useLiftName } from '@/hooks/useLiftName';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate, joinWithDots } from '@/i18n/format';
import { describeTest } from './describeTest';

type TestResultProps = { liftId: LiftId; result: TimedResult; date: LocalDate };

function standingOf(
  { result, date }: TestResultProps,
  best: TimedBest,
): 'first' | 'beaten' | 'equalled' | 'short' {
  if (result.reps < best.reps) return 'short';
  if (best.date !== date || best.isEqualled) return 'equalled';
  return best.earlierReps === 0 ? 'first' : 'beaten';
}

function TestResult(test: TestResultProps): ReactNode {
  const nameOf = useLiftName();
  const { liftId, result } = test;
  const { records, profile } = useCoachState();
  const today = useToday();
  const best = timedBestOf(records[liftId], result.loadKg, result.seconds);
  if (!best) return null;

  const standing = standingOf(test, best);
  return (
    <Card>
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="small" tone="quiet">
            {joinWithDots(nameOf(liftId), describeTest(liftId, result, profile.unit))}
          </Text>
          <Text variant="display">{formatAmount(liftId, result.reps)}</Text>
          <Text variant="emphasis" tone={standing === 'short' ? 'quiet' : 'accent'}>
            {t(`formats.record.${standing}`, {
              reps: best.reps,
              earlier: best.earlierReps,
              date: formatDate(best.date, today),
            })}
          </Text>
        </View>
        <LoadBell liftId={liftId} loadKg={result.loadKg} unit={profile.unit} height={60} />
      </View>
    </Card>
  );
}

type TestResultsProps = { report: Report };

/** A session's tests of as many as possible, each beside its record. */
export function TestResults({ report }: TestResultsProps): ReactNode {
  return report.lifts.flatMap(({ liftId, performance: { timedResults = [] } }) =>
    timedResults.map(result => (
      <TestResult
        key={`${liftId} ${result.loadKg}`}
        liftId={liftId}
        result={result}
        date={report.date}
      />
    )),
  );
}
