import { Card, Screen, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Agenda } from '../Agenda';
import { FinishButton } from '../FinishButton';
import { SessionHeader } from '../SessionHeader';
import type { LiftStageProps } from './liftStage';

export function AllDone({ open, agenda }: Pick<LiftStageProps, 'open' | 'agenda'>): ReactNode {
  return (
    <Screen header={<SessionHeader open={open} />} footer={<FinishButton variant="primary" />}>
      <Card isHero>
        <Text role="heading" variant="title">
          {t('session.allDone.title')}
        </Text>
        <Text tone="quiet">{t('session.allDone.text')}</Text>
      </Card>
      <Agenda open={open} lifts={agenda} />
    </Screen>
  );
}
