import { formatClock, recordingTotals } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { dropLiveCardio, finishLiveCardio } from '@/application/cardio/live';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { CardioSheet } from '@/features/cardio/CardioSheet';
import type { CardioFacts } from '@/features/cardio/useCardioForm';
import { useAttempt } from '@/hooks/useAttempt';
import { useStack } from '@/hooks/useStack';
import { useTraining, useUser } from '@/hooks/useUser';
import { t } from '@/i18n';

type FinishCardioSheetProps = { onClose: () => void };

export function FinishCardioSheet({ onClose }: FinishCardioSheetProps): ReactNode {
  const stack = useStack();
  const attempt = useAttempt();
  const { clock } = useUser().services;
  const live = useTraining(({ liveCardio }) => liveCardio);
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!live) return null;

  const totals = recordingTotals(live.recording, clock.now());
  const save = (facts: CardioFacts): void =>
    attempt(user => {
      const sessionId = finishLiveCardio(user, live, { ...totals, ...facts });
      if (sessionId) stack.replace('Summary', { sessionId });
      else stack.popTo('Session');
    });

  if (isDiscarding) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('cardio.discard.title')}
        text={t('cardio.discard.text', { time: formatClock(totals.durationS) })}
        confirmLabel={t('session.discard.confirm')}
        onConfirm={user => {
          dropLiveCardio(user);
          stack.goBack();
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
