import { Card, Screen, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Agenda } from '../Agenda';
import { FinishButton } from '../FinishButton';
import { SessionHeader } from '../SessionHeader';
import type { LiftStageProps } from './liftStage';

export function AllDone({ open, agenda }: Pick<LiftStageProps, 'open' | 'agenda'>): ReactNode {
  const { progress, session } = open;
  const isFilledIn = progress.isBackdated && session.targets.length > 0;
  const words = isFilledIn ? 'plan.pastDay.filledIn' : 'session.allDone';
  return (
    <Screen header={<SessionHeader open={open} />} footer={<FinishButton variant="primary" />}>
      <Card isHero>
        <Text role="heading" variant="title">
          {t(`${words}.title`)}
        </Text>
        <Text tone="quiet">{t(`${words}.text`)}</Text>
      </Card>
      <Agenda open={open} lifts={agenda} />
    </Screen>
  );
}
