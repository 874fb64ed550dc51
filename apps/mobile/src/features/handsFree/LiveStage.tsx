import { restUnderWay } from '@rung/domain';
import { Button, OnDark } from '@rung/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { pauseHandsFree, type HandsFreeContext } from '@/application/handsFree/runner';
import { changePreferences } from '@/application/preferences';
import { unratedSets } from '@/application/session/unlogged';
import { LightStatusBar } from '@/components/LightStatusBar';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';
import { LivePicture } from './LivePicture';
import { LiveReadout } from './LiveReadout';

type LiveStageProps = { context: HandsFreeContext; open: OpenSession; onRate: () => void };

export function LiveStage({ context, open, onRate }: LiveStageProps): ReactNode {
  const { handsFree } = context;
  const run = useRunAction();
  const { top, bottom } = useSafeAreaInsets();
  const hasSounds = useTraining(({ preferences }) => preferences.hasSounds);
  const step = useStore(handsFree, ({ flow }) => flow?.steps[0]);
  const isResting = useStore(handsFree, ({ flow }) => flow !== null && restUnderWay(flow) !== null);
  if (!step) return null;

  return (
    <OnDark>
      <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
        <LightStatusBar />
        <ScrollView contentContainerClassName="grow gap-2 px-gutter pt-4">
          {!hasSounds && (
            <Button
              label={t('handsFree.turnSoundsOn')}
              icon="volume-2"
              variant="secondary"
              onPress={() => run(() => changePreferences(context, { hasSounds: true }))}
            />
          )}
          <LiveReadout context={context} session={open.session} step={step} />
          <LivePicture context={context} step={step} />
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
