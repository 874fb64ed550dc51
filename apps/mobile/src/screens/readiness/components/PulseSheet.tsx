import { Button, Ring, Text } from '@rung/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { PULSE_SECONDS, takePulse, type Pulse } from '@/application/cardio/pulse';
import { saveRestingHeartRate } from '@/application/readiness';
import { Sheet } from '@/components/Sheet';
import { useAttempt } from '@/hooks/useAttempt';
import { useHeartLink, useUser } from '@/hooks/useUser';
import { t } from '@/i18n';

type PulseSheetProps = { onClose: () => void };

export function PulseSheet({ onClose }: PulseSheetProps): ReactNode {
  const user = useUser();
  const attempt = useAttempt();
  const link = useHeartLink();
  const [{ secondsLeft, restingBpm }, setPulse] = useState<Pulse>({
    secondsLeft: PULSE_SECONDS,
    restingBpm: null,
  });

  useEffect(() => takePulse(user, setPulse), [user]);

  const save = (bpm: number): void =>
    attempt(context => {
      saveRestingHeartRate(context, bpm);
      onClose();
    });

  return (
    <Sheet title={t('readiness.pulse.title')} text={t('readiness.pulse.text')} onClose={onClose}>
      <Ring share={1 - secondsLeft / PULSE_SECONDS}>
        <Text variant="timer" tabular>
          {restingBpm ?? (link.status === 'live' ? link.bpm : '—')}
        </Text>
        <Text tone="quiet" tabular maxFontSizeMultiplier={1.3}>
          {restingBpm === null
            ? t('readiness.pulse.left', { seconds: secondsLeft })
            : t('readiness.pulse.result')}
        </Text>
      </Ring>
      {restingBpm === null && link.status !== 'live' && (
        <Text tone="caution" className="text-center">
          {t(`monitor.states.${link.status}`)}
        </Text>
      )}
      {restingBpm === null ? (
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      ) : (
        <Button label={t('common.save')} onPress={() => save(restingBpm)} />
      )}
    </Sheet>
  );
}
