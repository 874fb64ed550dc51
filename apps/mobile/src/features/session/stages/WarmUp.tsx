import { NO_ADAPTATION, planWarmUp } from '@rung/domain';
import { Button, Intro, List, Row, Screen, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { endWarmUp } from '@/application/session/warmUp';
import { Thumbnail } from '@/features/figure/LiftThumbnail';
import { DRILL_MOVEMENTS } from '@/features/figure/movements/drills';
import { HandsFreeOffer } from '@/features/handsFree/HandsFreeOffer';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import type { OpenSession } from '@/types/session';
import { RampUpOption } from '../RampUpOption';
import { SessionHeader } from '../SessionHeader';

type WarmUpProps = { open: OpenSession };

export function WarmUp({ open }: WarmUpProps): ReactNode {
  const run = useRunAction();
  const { session } = open;
  const adaptation = session.adaptation ?? NO_ADAPTATION;
  const { drills, rampUps, seconds } = planWarmUp(session.targets, useCoachState(), adaptation);
  const advice = adaptation.painAreas.length > 0 ? 'sore' : 'usual';
  const goOn = (): void => run(endWarmUp);
  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={
        <>
          <Button label={t('warmUp.skip')} variant="link" onPress={goOn} />
          <Button label={t('warmUp.done')} icon="check" onPress={goOn} />
        </>
      }
    >
      <HandsFreeOffer mode="camera" />
      <Intro
        title={t('warmUp.title')}
        text={t(`warmUp.advice.${advice}`, { time: formatDuration(seconds) })}
      />
      <List>
        {drills.map(drillId => (
          <Row
            key={drillId}
            leading={<Thumbnail movement={DRILL_MOVEMENTS[drillId]} />}
            title={t(`warmUp.drills.${drillId}.name`)}
            value={t(`warmUp.drills.${drillId}.amount`)}
            detail={t(`warmUp.drills.${drillId}.cue`)}
          />
        ))}
      </List>
      {rampUps.length > 0 && (
        <Section title={t('warmUp.rampUp')} aside={t('warmUp.tick')}>
          {rampUps.map(rampUp => (
            <RampUpOption
              key={`${rampUp.liftId} ${rampUp.loadKg}`}
              session={session}
              rampUp={rampUp}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
