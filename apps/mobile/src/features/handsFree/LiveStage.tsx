import { isCameraOn, leadInOf } from '@rung/domain';
import { Button, OnDark } from '@rung/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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

type LiveStageProps = { context: HandsFreeContext; open: OpenSession; onRate: () => void };

export function LiveStage({ context, open, onRate }: LiveStageProps): ReactNode {
  const {
    handsFree,
    services: { pose },
  } = context;
  const run = useRunAction();
  const { top, bottom } = useSafeAreaInsets();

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
        <ScrollView contentContainerClassName="grow gap-2 px-gutter pt-4">
          <LiveReadout context={context} session={open.session} step={step} />
          <View aria-hidden className="min-h-16 grow">
            <View className="absolute inset-0">
              {showsCamera ? (
                <View className="flex-1 overflow-hidden rounded-card bg-card">
                  <pose.View
                    facing="front"
                    onPose={(frame, picture) => seeFrame(context, frame, picture)}
                    onFailed={error => run(() => goOnWithoutCamera(context, error))}
                  />
                  <PoseOverlay store={handsFree} isMirrored />
                </View>
              ) : (
                <StepFigure step={step} />
              )}
            </View>
          </View>
        </ScrollView>
        <View className="flex-row flex-wrap gap-2 px-gutter py-3">
          {isResting && unratedSets(open.session).length > 0 && (
            <Button
              label={t('handsFree.rate.openInRest')}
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
