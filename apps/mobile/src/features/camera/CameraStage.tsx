import { IconButton, OnDark } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '@/components/Header';
import { LightStatusBar } from '@/components/LightStatusBar';
import { t } from '@/i18n';
import type { Facing } from '@/ports/pose';

type CameraStageProps = PropsWithChildren<{
  title: string;
  camera: ReactNode;
  footer: ReactNode;
  facing: Facing;
  /** Left out while turning the camera round would spoil the set. */
  onTurn?: (facing: Facing) => void;
  onBack?: () => void;
}>;

/** A camera that fills the screen, with words above it and a button below. */
export function CameraStage({
  title,
  camera,
  footer,
  facing,
  onTurn,
  onBack,
  children,
}: CameraStageProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const turn = onTurn && (
    <IconButton
      icon="switch-camera"
      label={t('camera.turn')}
      onPress={() => onTurn(facing === 'front' ? 'back' : 'front')}
    />
  );

  return (
    <OnDark>
      <View className="flex-1 justify-between bg-page">
        <LightStatusBar />
        <View aria-hidden className="absolute inset-0">
          {camera}
        </View>
        <View className="rounded-b-hero bg-scrim pb-3" style={{ paddingTop: top }}>
          <Header action={turn} onBack={onBack} title={title} />
          <View className="items-center gap-1 px-gutter">{children}</View>
        </View>
        <View className="gap-2 px-gutter" style={{ paddingBottom: bottom + 12 }}>
          {footer}
        </View>
      </View>
    </OnDark>
  );
}
