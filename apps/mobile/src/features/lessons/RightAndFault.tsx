import { Icon, Text, useIsShortScreen } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { fillIn } from '@/features/figure/geometry/fillIn';
import { boxAround, FLOOR_DEPTH } from '@/features/figure/geometry/framing';
import type { Movement } from '@/features/figure/geometry/pose';
import { Room } from '@/features/figure/Room';
import { Still } from '@/features/figure/Stills';
import { t } from '@/i18n';
import { STEPS, type StepId } from './steps';

const LOOKS = {
  right: { icon: 'check', tone: 'accent' },
  fault: { icon: 'x', tone: 'danger' },
} as const;

/** Positions on the floor get a lower picture, so that it is not mostly empty. */
const POINTS_PER_CM = 1.2;
const MAX_HEIGHT = { usual: 224, onShortScreen: 152 };

type RightAndFaultProps = { stepId: StepId; movement: Movement };

/** The right shape beside the common fault, at one scale. */
export function RightAndFault({ stepId, movement }: RightAndFaultProps): ReactNode {
  const maxHeight = useIsShortScreen() ? MAX_HEIGHT.onShortScreen : MAX_HEIGHT.usual;
  const panels = (['right', 'fault'] as const).map(kind => {
    const pose = fillIn(STEPS[stepId][kind]);
    return { kind, pose, box: boxAround([pose], movement), ...LOOKS[kind] };
  });
  const width = Math.max(...panels.map(({ box }) => box.right - box.left));
  const top = Math.max(...panels.map(({ box }) => box.top));

  return (
    <View className="flex-row gap-4">
      {panels.map(({ kind, pose, box, icon, tone }) => {
        const left = (box.left + box.right - width) / 2;
        return (
          <View key={kind} accessible className="flex-1 gap-1">
            <View className="flex-row items-center justify-center gap-1">
              <Icon name={icon} tone={tone} size={16} />
              <Text variant="label" tone={tone} maxFontSizeMultiplier={1.5} className="shrink">
                {t(`lessons.${kind}`)}
              </Text>
            </View>
            <Svg
              preserveAspectRatio="xMidYMax"
              width="100%"
              height={Math.min(top * POINTS_PER_CM, maxHeight)}
              viewBox={`${left} ${-top} ${width} ${top + FLOOR_DEPTH}`}
            >
              <Room floor={{ left, right: left + width, top }} />
              <Still pose={pose} load={movement.load} loadTone={tone} />
            </Svg>
            <Text variant="small" maxFontSizeMultiplier={1.5} className="text-center">
              {t(`lessons.steps.${stepId}.${kind}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
