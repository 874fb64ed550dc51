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

/** Someone who has reached the target is only leaving the picture to press Stop. */
function warningFor({ phase, count, viewProblem }: LiveCount, target: number): string | null {
  const isWatching = phase !== 'stopped' && phase !== 'failed';
  return viewProblem && isWatching && count < target ? t(`camera.view.${viewProblem}`) : null;
}

/** Says the words each time that they change. */
function useSpoken(words: string | null): void {
  const run = useRunAction();
  const hasSounds = useTraining(({ preferences }) => preferences.hasSounds);
  useEffect(() => {
    if (words && hasSounds) run(({ services }) => services.cues.say(words));
  }, [words, hasSounds, run]);
}

type CountReadoutProps = Pick<LiveCounter, 'store'> & { target: number };

export function CountReadout({ store, target }: CountReadoutProps): ReactNode {
  const phase = useStore(store, state => state.phase);
  const number = useStore(store, state =>
    state.phase === 'counting_down' ? state.secondsToGo : state.count,
  );
  const isInView = useStore(store, state => state.isInView);
  const warning = useStore(store, state => warningFor(state, target));
  useSpoken(useStore(store, state => wordsFor(state, target)));
  useSpoken(warning);

  const view = warning ? (
    <Text variant="heading" tone="caution" maxFontSizeMultiplier={1} className="text-center">
      {warning}
    </Text>
  ) : (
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
      <Text
        variant="giant"
        tone={isReached ? 'positive' : 'strong'}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {number}
      </Text>
      <Text variant="heading" className="pb-1">
        {phase === 'counting_down' ? t('session.getReady') : progress}
      </Text>
      {view}
    </>
  );
}
