import { Button, Ring, Text } from '@rung/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { PULSE_SECONDS, takePulse, type Pulse } from '@/application/cardio/pulse';
import { saveRestingHeartRate } from '@/application/readiness';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useMonitorConnection, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type PulseSheetProps = { onClose: () => void };

export function PulseSheet({ onClose }: PulseSheetProps): ReactNode {
  const context = useUserContext();
  const run = useRunAction();
  const connection = useMonitorConnection();
  const [{ secondsLeft, restingBpm }, setPulse] = useState<Pulse>({
    secondsLeft: PULSE_SECONDS,
    restingBpm: null,
  });

  useEffect(() => takePulse(context, setPulse), [context]);

  const save = (bpm: number): void =>
    run(context => {
      saveRestingHeartRate(context, bpm);
      onClose();
    });

  return (
    <Sheet
      title={t('readiness.pulse.title')}
      text={t('readiness.pulse.text')}
      hasChanges={secondsLeft < PULSE_SECONDS}
      work="time"
      onClose={onClose}
    >
      <Ring share={1 - secondsLeft / PULSE_SECONDS}>
        <Text variant="timer" tabular>
          {restingBpm ?? (connection.status === 'live' ? connection.bpm : '—')}
        </Text>
        <Text tone="quiet" tabular maxFontSizeMultiplier={1.3}>
          {restingBpm === null
            ? t('readiness.pulse.left', { seconds: secondsLeft })
            : t('readiness.pulse.result')}
        </Text>
      </Ring>
      {restingBpm === null && connection.status !== 'live' && (
        <Text tone="caution" className="text-center">
          {t(`monitor.states.${connection.status}`)}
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
