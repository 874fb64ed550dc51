import { COMPLEXES, formatAmount, type ComplexId } from '@rung/domain';
import { List, Row, Screen, Section, StepNumber, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { changeLogs } from '@/application/session/open';
import { SetList } from '@/features/sets/SetList';
import { useLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { Agenda } from '../Agenda';
import { ComplexActions } from '../ComplexActions';
import { ConfirmComplexSheet } from '../ConfirmComplexSheet';
import { Countdown } from '../Countdown';
import { LiftCard } from '../LiftCard';
import { SessionHeader } from '../SessionHeader';
import { nameNextRound, nextWork, type LiftStageProps } from './liftStage';

type ComplexStageProps = LiftStageProps & { complexId: ComplexId };

export function ComplexStage({ complexId, ...stage }: ComplexStageProps): ReactNode {
  const nameOf = useLiftName();
  const { open, agenda, lift } = stage;
  const navigation = useStackNavigation();
  const work = nextWork(useCoachState(), lift);
  const [isConfirming, setIsConfirming] = useState(false);
  const { movements, sides } = COMPLEXES[complexId];
  const { timer } = open.progress;
  const round = timer?.kind === 'round' ? timer : null;

  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={
        <ComplexActions {...stage} complexId={complexId} onConfirm={() => setIsConfirming(true)} />
      }
    >
      {round ? (
        <>
          <Text role="heading" variant="title" className="text-center">
            {nameNextRound(open, lift)}
          </Text>
          <Countdown timer={round} caption={nameOf(complexId)} />
        </>
      ) : (
        <LiftCard open={open} lift={lift} loadKg={work.loadKg} />
      )}
      <Section
        title={t('session.complex.chain')}
        aside={sides === 2 ? t('session.complex.sides') : undefined}
      >
        <List>
          {movements.map((liftId, index) => (
            <Row
              key={liftId}
              leading={<StepNumber number={index + 1} />}
              title={nameOf(liftId)}
              value={formatAmount(liftId, work.amount)}
              onPress={() => navigation.navigate('LiftGuide', { liftId })}
            />
          ))}
        </List>
      </Section>
      {!round && lift.sets.length > 0 && (
        <SetList session={open.session} liftId={complexId} onCorrect={changeLogs} />
      )}
      {!round && <Agenda open={open} lifts={agenda.filter(other => other !== lift)} />}
      {isConfirming && (
        <ConfirmComplexSheet
          complexId={complexId}
          open={open}
          lift={lift}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
