import { testSecondsOf } from '@rung/domain';
import { Button, Card, List, Row, Screen, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { slotsOfTimedSets } from '@/application/session/agenda';
import { dropTimedSets, startBlock, untimedSets } from '@/application/session/blocks';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { countedAs } from '@/features/formats/countedAs';
import { describeNextSet } from '@/features/formats/describeNextSet';
import { TimedSetsSheet } from '@/features/formats/TimedSetsSheet';
import { MovementsLine } from '@/features/lifts/MovementsLine';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameTimedSet } from '@/i18n/rounds';
import { SessionHeader } from '../SessionHeader';
import type { LiftStageProps } from './liftStage';

/** Stands between the sets that the clock has run and the rest of the session, until they are logged. */
export function ConfirmRounds({ open, lift }: Pick<LiftStageProps, 'open' | 'lift'>): ReactNode {
  const nameOf = useShortLiftName();
  const { liftId, target, timedSets } = lift;
  const run = useRunAction();
  const coach = useCoachState();
  const [sheet, setSheet] = useState<'confirm' | 'drop' | null>('confirm');
  const askForReps = (): void => setSheet('confirm');
  const close = (): void => setSheet(null);
  const what = t(`formats.confirm.count.${countedAs(lift)}`, { count: timedSets });

  return (
    <Screen
      header={<SessionHeader open={open} onPressFinish={askForReps} />}
      footer={
        <>
          {testSecondsOf(target) === null && (
            <Button
              label={t(
                `formats.confirm.${untimedSets(lift) > 0 || !target ? 'carryOn' : 'oneMore'}`,
              )}
              icon="play"
              variant="secondary"
              onPress={() => run(context => startBlock(context, liftId))}
            />
          )}
          <Button label={t('formats.confirm.open')} icon="check" onPress={askForReps} />
        </>
      }
    >
      <Card isHero>
        <Text role="heading" variant="title">
          {nameOf(liftId)}
        </Text>
        <MovementsLine liftId={liftId} />
        <Text tone="quiet">{t('formats.confirm.timed', { what })}</Text>
      </Card>
      <List>
        {slotsOfTimedSets(lift, timedSets).map((slots, index) => (
          <Row
            key={index}
            icon="timer"
            title={nameTimedSet(slots, null)}
            value={describeNextSet(coach, lift)}
            onPress={askForReps}
          />
        ))}
      </List>
      <Button
        label={t('formats.drop.open')}
        variant="dangerLink"
        onPress={() => setSheet('drop')}
      />
      {sheet === 'confirm' && (
        <TimedSetsSheet session={open.session} lift={lift} count={timedSets} onClose={close} />
      )}
      {sheet === 'drop' && (
        <ConfirmSheet
          isDestructive
          title={t('formats.drop.title', { what })}
          text={t('formats.drop.text')}
          confirmLabel={t('formats.drop.confirm')}
          onConfirm={context => dropTimedSets(context, liftId)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
