import {
  capitalize,
  evidenceFor,
  explainWayBack,
  followingTarget,
  fullPositionOf,
  isDecided,
  isNewBest,
  liftName,
  shortLiftName,
  type CoachState,
  type DecidedLift,
  type LiftReport,
  type Report,
} from '@rung/domain';
import { Text, Touchable } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DirectionLabel } from '@/features/lifts/DirectionLabel';
import { MovementsLine } from '@/features/lifts/MovementsLine';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose, describeNext, describePerformance, describeWork } from '@/i18n/describe';

function describeNextTarget(coach: CoachState, lift: DecidedLift): string | null {
  const { unit } = coach.profile;
  const target = followingTarget(coach, lift);
  if (!target) return null;
  const position = fullPositionOf(target);
  if (target.liftId === lift.liftId) return describeNext(lift.liftId, position, unit);

  const instead = t('summary.insteadOf', {
    lift: liftName(coach, target.liftId),
    dose: describeDose(target.liftId, position, unit),
  });
  return [instead, explainWayBack(coach, target)].filter(Boolean).join('. ');
}

type LiftResultProps = { lift: LiftReport; report: Report };

export function LiftResult({ lift, report }: LiftResultProps): ReactNode {
  const { liftId, outcome, performance } = lift;
  const navigation = useStackNavigation();
  const coach = useCoachState();
  const { unit } = coach.profile;

  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('LiftGuide', { liftId })}
      className="gap-0.5 px-4 py-3 active:bg-wash"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="emphasis">{shortLiftName(coach, liftId)}</Text>
        {outcome ? (
          <DirectionLabel of={outcome.decision} />
        ) : (
          <Text variant="label" tone="quiet">
            {performance.timedResults ? t('formats.test.name') : t('session.offPlan')}
          </Text>
        )}
      </View>
      <MovementsLine liftId={liftId} />
      {!outcome && (
        <Text variant="small" tone="quiet">
          {describePerformance(liftId, performance, unit)}
        </Text>
      )}
      {isDecided(lift) && lift.outcome.decision !== 'add' && (
        <Text variant="small" tone="quiet">
          {capitalize(evidenceFor(lift, report))}
        </Text>
      )}
      {isDecided(lift) && <Text variant="small">{describeNextTarget(coach, lift)}</Text>}
      {isNewBest(coach.records[liftId], performance) && (
        <Text variant="label" tone="accent">
          {t('summary.newBest', { set: describeWork(liftId, performance.best, unit) })}
        </Text>
      )}
    </Touchable>
  );
}
