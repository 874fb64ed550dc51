import { Button, Intro, List, Row, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import {
  resetHandsFree,
  startHandsFree,
  type HandsFreeContext,
} from '@/application/handsFree/runner';
import { changePreferences } from '@/application/preferences';
import { SessionHeader } from '@/features/session/SessionHeader';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';

type CameraRefusedProps = { context: HandsFreeContext; open: OpenSession };

export function CameraRefused({ context, open }: CameraRefusedProps): ReactNode {
  const run = useRunAction();

  function openSettings(): Promise<void> {
    resetHandsFree(context);
    return Linking.openSettings();
  }

  function startOnClock(): Promise<void> {
    changePreferences(context, { handsFree: 'clock' });
    return startHandsFree(context);
  }

  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={
        <>
          <Button
            label={t('handsFree.refused.byHand')}
            variant="secondary"
            onPress={() => run(() => changePreferences(context, { handsFree: 'off' }))}
          />
          <Button
            label={t('handsFree.offer.clock.title')}
            icon="timer"
            onPress={() => run(startOnClock)}
          />
        </>
      }
    >
      <Intro title={t('handsFree.refused.title')} text={t('handsFree.refused.text')} />
      <List>
        <Row
          icon="camera-off"
          iconTone="caution"
          title={t('common.openSettings')}
          detail={t('handsFree.refused.allow')}
          onPress={() => run(openSettings)}
        />
      </List>
    </Screen>
  );
}
