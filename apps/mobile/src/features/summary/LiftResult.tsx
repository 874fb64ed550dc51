import {
  explainEvidence,
  explainLift,
  isDecided,
  LIFTS,
  type LiftReport,
  type Report,
} from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Direction } from '@/features/lifts/Direction';
import { LiftLadder } from '@/features/lifts/LiftLadder';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeNext, describePerformance } from '@/i18n/describe';

type LiftResultProps = { lift: LiftReport; report: Report };

export function LiftResult({ lift, report }: LiftResultProps): ReactNode {
  const { liftId, outcome, performance } = lift;
  const navigation = useStackNavigation();
  const { profile, positions, replacedLifts } = useCoachState();
  const position = outcome && !replacedLifts.includes(liftId) ? positions[liftId] : undefined;
  const explain = position ? explainEvidence : explainLift;

  return (
    <Card onPress={() => navigation.navigate('LiftGuide', { liftId })}>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="lead">{LIFTS[liftId].name}</Text>
          {outcome ? (
            <Direction of={outcome.decision} />
          ) : (
            <Text variant="label" tone="quiet">
              {t('session.offPlan')}
            </Text>
          )}
        </View>
        <Text variant="small" tone="quiet">
          {isDecided(lift)
            ? explain(lift, report, profile)
            : describePerformance(liftId, performance, profile.unit)}
        </Text>
        {position && <Text variant="label">{describeNext(liftId, position, profile.unit)}</Text>}
      </View>
      {position && <LiftLadder liftId={liftId} position={position} />}
    </Card>
  );
}
