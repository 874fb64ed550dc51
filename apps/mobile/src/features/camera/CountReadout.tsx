import { Tag, Text } from '@rung/ui';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { LiveCount, LiveCounter } from './liveCount';

function wordsFor({ phase, count }: LiveCount, target: number): string | null {
  if (phase === 'counting_down') return t('session.getReady');
  if (phase !== 'counting') return null;
  if (count === 0) return t('camera.go');
  return count === target ? t('camera.reached', { reps: count }) : String(count);
}

type CountReadoutProps = Pick<LiveCounter, 'store'> & { target: number };

export function CountReadout({ store, target }: CountReadoutProps): ReactNode {
  const run = useRunAction();
  const hasSounds = useTraining(({ preferences }) => preferences.hasSounds);
  const phase = useStore(store, state => state.phase);
  const number = useStore(store, state =>
    state.phase === 'counting_down' ? state.secondsToGo : state.count,
  );
  const isInView = useStore(store, state => state.isInView);
  const words = useStore(store, state => wordsFor(state, target));

  useEffect(() => {
    if (words && hasSounds) run(({ services }) => services.cues.say(words));
  }, [words, hasSounds, run]);

  const view = (
    <Tag isAccented={isInView} label={isInView ? t('camera.inView') : t('camera.stepBack')} />
  );
  if (phase === 'setting_up') {
    return (
      <>
        <Text variant="heading">{t('camera.propTitle')}</Text>
        <Text maxFontSizeMultiplier={1.3} className="pb-2 text-center">
          {t('camera.propText')}
        </Text>
        {view}
      </>
    );
  }

  const isReached = phase !== 'counting_down' && number >= target;
  const progress = isReached ? t('camera.targetReached', { target }) : t('camera.of', { target });
  return (
    <>
      <Text variant="giant" tone={isReached ? 'positive' : 'strong'} tabular>
        {number}
      </Text>
      <Text variant="heading" className="pb-1">
        {phase === 'counting_down' ? t('session.getReady') : progress}
      </Text>
      {view}
    </>
  );
}
