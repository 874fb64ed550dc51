import {
  explainNextBell,
  ladderStages,
  loadToEarn,
  sum,
  type LiftId,
  type Position,
} from '@rung/domain';
import { Ladder, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { LoadBell } from './LoadBell';

type LiftLadderProps = { liftId: LiftId; position: Position };

/** How far a lift has climbed, and what is left to earn the next bell. */
export function LiftLadder({ liftId, position }: LiftLadderProps): ReactNode {
  const coach = useCoachState();
  const { profile } = coach;
  const stages = ladderStages(liftId, position).map(stage => ({
    ...stage,
    name: t(`lift.stages.${stage.kind}`),
  }));
  const label = t('lift.ladder', {
    climbed: sum(stages.map(({ climbed }) => climbed)),
    steps: sum(stages.map(({ steps }) => steps)),
  });
  const prizeKg = loadToEarn(liftId, position.loadKg, profile);

  if (prizeKg === null) return <Ladder label={label} stages={stages} />;
  return (
    <>
      <Ladder
        label={label}
        stages={stages}
        prize={<LoadBell liftId={liftId} loadKg={prizeKg} unit={profile.unit} height={36} />}
      />
      <Text variant="caption" tone="quiet">
        {explainNextBell(coach, liftId, position)}
      </Text>
    </>
  );
}
