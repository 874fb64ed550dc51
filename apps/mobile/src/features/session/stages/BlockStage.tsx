import { useIsFocused } from '@react-navigation/native';
import { isComplex, setsBegunIn, timelineOf, type TimelinePhase } from '@rung/domain';
import { Screen, StepBar, Text, useHasOpenSheet, useIsShortScreen } from '@rung/ui';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { slotsOfTimedSets, type AgendaLift } from '@/application/session/agenda';
import { stopBlock } from '@/application/session/blocks';
import { BlockControls } from '@/features/formats/BlockControls';
import { describeNextSet } from '@/features/formats/describeNextSet';
import { Movements } from '@/features/formats/Movements';
import { RecordToBeat } from '@/features/formats/RecordToBeat';
import { usePhase } from '@/features/formats/usePhase';
import { MovementsLine } from '@/features/lifts/MovementsLine';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { nameTimedSet } from '@/i18n/rounds';
import type { TimedBlock } from '@/types/session';
import { Countdown } from '../Countdown';
import { LateAlertRow } from '../LateAlertRow';
import { LiftReminder } from '../LiftReminder';
import { SessionHeader } from '../SessionHeader';
import { nextWork, type LiftStageProps } from './liftStage';

function captionOf({ kind }: TimelinePhase, { pausedAt }: TimedBlock, lift: AgendaLift): string {
  if (pausedAt !== null) return t('formats.phases.paused');
  const isMinute = kind === 'work' && lift.target?.ranges.format?.kind === 'on_the_minute';
  return t(`formats.phases.${isMinute ? 'minute' : kind}`);
}

type BlockStageProps = Pick<LiftStageProps, 'open' | 'lift'> & { block: TimedBlock };

/** Sets that follow one another by the clock, with no tap. */
export function BlockStage({ open, lift, block }: BlockStageProps): ReactNode {
  const nameOf = useShortLiftName();
  const { liftId, target, timedSets } = lift;
  const run = useRunAction();
  const coach = useCoachState();
  const timeline = timelineOf(block, block.startedAt);
  const running = usePhase(timeline, block.pausedAt);
  const isShortScreen = useIsShortScreen();
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  const isDue = running === null && isFocused && !hasOpenSheet;

  useEffect(() => {
    if (isDue) run(stopBlock);
  }, [isDue, run]);

  const phase = running ?? timeline.at(-1);
  if (!phase) return null;
  const isPaused = block.pausedAt !== null;
  const set = timedSets + phase.set;
  const round = nameTimedSet(slotsOfTimedSets(lift, set).at(-1) ?? [], target);
  const sets = timedSets + block.sets;

  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={<BlockControls format={target?.ranges.format} phase={phase} isPaused={isPaused} />}
    >
      {sets > 1 && <StepBar steps={sets} filled={timedSets + setsBegunIn(phase)} />}
      <View className="grow items-center justify-center">
        <View className="pb-2">
          <Text role="heading" variant="title" className="text-center">
            {sets > 1 ? round : nameOf(liftId)}
          </Text>
          <Text variant="lead" tone="quiet" maxFontSizeMultiplier={1.2} className="text-center">
            {joinWithDots(sets > 1 && nameOf(liftId), describeNextSet(coach, lift))}
          </Text>
        </View>
        <Countdown
          timer={phase}
          pausedAt={block.pausedAt}
          caption={captionOf(phase, block, lift)}
          tone={phase.kind === 'work' && !isPaused ? 'accent' : 'quiet'}
        />
        {isShortScreen && <MovementsLine liftId={liftId} />}
      </View>
      <RecordToBeat target={target} loadKg={nextWork(coach, lift).loadKg} />
      {isComplex(liftId) ? (
        <Movements lift={lift} complexId={liftId} />
      ) : (
        <LiftReminder exerciseId={liftId} hasFigure={false} />
      )}
      <LateAlertRow />
    </Screen>
  );
}
