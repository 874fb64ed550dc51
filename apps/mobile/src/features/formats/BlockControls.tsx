import type { Format, TimelinePhase } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { pauseBlock, resumeBlock, skipPhase, stopBlock } from '@/application/session/blocks';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';

type BlockControlsProps = { format: Format | undefined; phase: TimelinePhase; isPaused: boolean };

/** A format's times are its point, so only a plain complex can be hurried, and a test has no pause. */
export function BlockControls({ format, phase, isPaused }: BlockControlsProps): ReactNode {
  const run = useRunAction();
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('session.stop')}
          icon="square"
          variant="secondary"
          className="min-w-2/5 grow"
          onPress={() => run(stopBlock)}
        />
        {format?.kind !== 'max_reps' && (
          <Button
            label={isPaused ? t('formats.resume') : t('formats.pause')}
            icon={isPaused ? 'play' : 'pause'}
            variant={isPaused ? 'primary' : 'secondary'}
            className="min-w-2/5 grow"
            onPress={() => run(isPaused ? resumeBlock : pauseBlock)}
          />
        )}
      </View>
      {!format && (
        <Button
          label={t(`formats.skip.${phase.kind}`)}
          isDisabled={isPaused}
          onPress={() => run(skipPhase)}
        />
      )}
    </>
  );
}
