import { Button, Intro, List, Row, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { endWarmUp } from '@/application/session/lifts';
import { Thumbnail } from '@/components/figure/LiftThumbnail';
import { DRILLS } from '@/components/figure/movements/drills';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';
import type { OpenSession } from '@/stores/training';
import { SessionHeader } from '../components/SessionHeader';

type WarmUpProps = { open: OpenSession };

export function WarmUp({ open }: WarmUpProps): ReactNode {
  const attempt = useAttempt();
  const goOn = (): void => attempt(endWarmUp);
  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={
        <>
          <Button label={t('session.warmUp.skip')} variant="link" onPress={goOn} />
          <Button label={t('session.warmUp.done')} icon="check" onPress={goOn} />
        </>
      }
    >
      <Intro title={t('session.warmUp.title')} text={t('session.warmUp.text')} />
      <List>
        {DRILLS.map(({ name: drill, movement }) => (
          <Row
            key={drill}
            leading={<Thumbnail movement={movement} />}
            title={t(`session.drills.${drill}.name`)}
            value={t(`session.drills.${drill}.amount`)}
            detail={t(`session.drills.${drill}.cue`)}
          />
        ))}
      </List>
    </Screen>
  );
}
