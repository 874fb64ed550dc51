import { formatClock, recordedMs } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { MODALITY_ICONS } from '@/components/cardio/modalityIcons';
import type { LiveCardio } from '@/data/local/schema';
import { useClock } from '@/hooks/useClock';
import { useStack } from '@/hooks/useStack';
import { useTraining } from '@/hooks/useUser';
import { t } from '@/i18n';
import type { OpenSession } from '@/stores/training';

function SessionBar({ session, activity: { timer } }: OpenSession): ReactNode {
  const stack = useStack();
  const secondsLeft = useClock(now =>
    timer ? Math.max(0, Math.ceil((timer.endsAt - now) / 1000)) : 0,
  );
  const sets = t('session.setCount', { count: session.sets.length });
  return (
    <Row
      isHighlighted
      icon="play"
      tone="accent"
      title={t('session.backTo')}
      value={secondsLeft > 0 ? formatClock(secondsLeft) : sets}
      onPress={() => stack.navigate('Session')}
    />
  );
}

function CardioBar({ modality, recording }: LiveCardio): ReactNode {
  const stack = useStack();
  const seconds = useClock(now => Math.floor(recordedMs(recording, now) / 1000));
  return (
    <Row
      isHighlighted
      icon={MODALITY_ICONS[modality]}
      tone="accent"
      title={t('cardio.backTo')}
      value={formatClock(seconds)}
      onPress={() => stack.navigate('LiveCardio')}
    />
  );
}

/** Leads back to whatever is still running. */
export function ResumeBars(): ReactNode {
  const open = useTraining(state => state.open);
  const liveCardio = useTraining(state => state.liveCardio);
  return (
    <>
      {open && <SessionBar {...open} />}
      {liveCardio && <CardioBar {...liveCardio} />}
    </>
  );
}
