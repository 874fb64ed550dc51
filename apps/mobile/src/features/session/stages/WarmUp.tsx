import { Button, Intro, List, Row, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { endWarmUp } from '@/application/session/lifts';
import { Thumbnail } from '@/features/figure/LiftThumbnail';
import { DRILLS } from '@/features/figure/movements/drills';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';
import { SessionHeader } from '../SessionHeader';

type WarmUpProps = { open: OpenSession };

export function WarmUp({ open }: WarmUpProps): ReactNode {
  const run = useRunAction();
  const goOn = (): void => run(endWarmUp);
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
