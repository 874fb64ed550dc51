import { formatClock, recordedMs } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { secondsLeft } from '@/application/session/clock';
import { MODALITY_ICONS } from '@/features/cardio/modalityIcons';
import { useClock } from '@/hooks/useClock';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { LiveCardio } from '@/types/cardio';
import type { OpenSession } from '@/types/session';

function SessionBar({ session, progress }: OpenSession): ReactNode {
  const navigation = useStackNavigation();
  const seconds = useClock(now => secondsLeft(progress, now));
  const sets = t('session.setCount', { count: session.sets.length });
  return (
    <Row
      isHighlighted
      icon="play"
      tone="accent"
      title={t('session.backTo')}
      value={seconds > 0 ? formatClock(seconds) : sets}
      onPress={() => navigation.navigate('Session')}
    />
  );
}

function CardioBar({ modality, recording }: LiveCardio): ReactNode {
  const navigation = useStackNavigation();
  const seconds = useClock(now => Math.floor(recordedMs(recording, now) / 1000));
  return (
    <Row
      isHighlighted
      icon={MODALITY_ICONS[modality]}
      tone="accent"
      title={t('cardio.backTo')}
      value={formatClock(seconds)}
      onPress={() => navigation.navigate('LiveCardio')}
    />
  );
}

type ResumeBarsProps = { isOnHome: boolean };

/** Leads back to whatever is still running. Home has its own button for the session. */
export function ResumeBars({ isOnHome }: ResumeBarsProps): ReactNode {
  const open = useTraining(state => state.open);
  const liveCardio = useTraining(state => state.liveCardio);
  return (
    <>
      {open && !isOnHome && <SessionBar {...open} />}
      {liveCardio && <CardioBar {...liveCardio} />}
    </>
  );
}
