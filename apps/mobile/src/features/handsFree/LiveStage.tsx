import { isCameraOn, leadInOf } from '@rung/domain';
import { Button, OnDark } from '@rung/ui';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import {
  goOnWithoutCamera,
  pauseHandsFree,
  seeFrame,
  type HandsFreeContext,
} from '@/application/handsFree/runner';
import { unratedSets } from '@/application/handsFree/sets';
import { LightStatusBar } from '@/components/LightStatusBar';
import { PoseOverlay } from '@/features/camera/PoseOverlay';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';
import { LiveReadout } from './LiveReadout';
import { StepFigure } from './StepFigure';

const HEIGHT_FOR_FIGURE = 760;

type LiveStageProps = { context: HandsFreeContext; open: OpenSession; onRate: () => void };

export function LiveStage({ context, open, onRate }: LiveStageProps): ReactNode {
  const {
    handsFree,
    services: { pose },
  } = context;
  const run = useRunAction();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const step = useStore(handsFree, ({ flow }) => flow?.steps[0]);
  const showsCamera = useStore(handsFree, ({ flow }) => flow !== null && isCameraOn(flow));
  const isResting = useStore(
    handsFree,
    ({ flow }) => flow?.leadIn === 'rest' && leadInOf(flow) !== null,
  );
  if (!step) return null;

  return (
    <OnDark>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
        <LightStatusBar />
        {showsCamera && (
          <View aria-hidden className="absolute inset-0">
            <pose.View
              facing="front"
              onPose={(frame, picture) => seeFrame(context, frame, picture)}
              onFailed={error => run(() => goOnWithoutCamera(context, error))}
            />
            <PoseOverlay store={handsFree} isMirrored />
            <View className="absolute inset-0 bg-scrim" />
          </View>
        )}
        <ScrollView contentContainerClassName="grow justify-between gap-2 px-gutter pt-6">
          <LiveReadout context={context} session={open.session} step={step} />
          {height >= HEIGHT_FOR_FIGURE && (
            <View aria-hidden className="h-28">
              {!showsCamera && <StepFigure step={step} />}
            </View>
          )}
        </ScrollView>
        <View className="flex-row flex-wrap gap-2 px-gutter py-3">
          {isResting && unratedSets(open.session).length > 0 && (
            <Button
              label={t('handsFree.rate.open')}
              variant="secondary"
              className="grow"
              onPress={onRate}
            />
          )}
          <Button
            label={t('formats.pause')}
            icon="pause"
            variant="secondary"
            className="grow"
            onPress={() => run(() => pauseHandsFree(context))}
          />
        </View>
      </View>
    </OnDark>
  );
}
