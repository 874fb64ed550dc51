import { formatClock, recordingTotals } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { dropLiveCardio, finishLiveCardio } from '@/application/cardio/live';
import { withFacts, type CardioFacts } from '@/application/cardio/log';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { CardioSheet } from './CardioSheet';

type FinishCardioSheetProps = { onClose: () => void };

export function FinishCardioSheet({ onClose }: FinishCardioSheetProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const { clock } = useUserContext().services;
  const live = useTraining(({ liveCardio }) => liveCardio);
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!live) return null;

  const totals = recordingTotals(live.recording, clock.now());
  const save = (facts: CardioFacts): void =>
    run(context => {
      const sessionId = finishLiveCardio(context, live, withFacts(totals, facts));
      if (sessionId) navigation.replace('Summary', { sessionId });
      else navigation.popTo('Session');
    });

  if (isDiscarding) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('cardio.discard.title')}
        text={t('cardio.discard.text', { time: formatClock(totals.durationS) })}
        confirmLabel={t('session.discard.confirm')}
        onConfirm={context => {
          dropLiveCardio(context);
          navigation.goBack();
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <CardioSheet
      initial={{
        modality: live.modality,
        durationS: totals.durationS,
        distanceM: null,
        effort: null,
      }}
      onSave={save}
      onClose={onClose}
    >
      <Button
        label={t('cardio.discard.open')}
        variant="dangerLink"
        onPress={() => setIsDiscarding(true)}
      />
    </CardioSheet>
  );
}
