import { liftOf, type LiftId, type SetLog } from '@rung/domain';
import { OptionFrame, Tag, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

const EASY_EFFORTS = [1, 2, 3, 4, 5] as const;
const WORKING_EFFORTS = [6, 7, 8, 9, 10] as const;

type EffortPickerProps = {
  liftId: LiftId;
  target?: number;
  /** Only a set that is being corrected has one. */
  selected?: SetLog['effort'];
  onPick: (effort: number) => void;
};

/** "Reps left" means little for a swing or a hold, which end when speed or form goes. */
function scaleOf(liftId: LiftId): 'reps' | 'speed' | 'hold' {
  const { pattern, measure } = liftOf(liftId);
  if (measure === 'seconds') return 'hold';
  return pattern === 'ballistic' || pattern === 'complex' ? 'speed' : 'reps';
}

export function EffortPicker({ liftId, target, selected, onPick }: EffortPickerProps): ReactNode {
  const easy = t('sets.easy');
  const optionFor = (effort: number, words: string) =>
    ({
      role: 'radio',
      label: t('sets.effortLabel', { effort, words }),
      isSelected: effort === selected,
      onPress: () => onPick(effort),
    }) as const;

  return (
    <View className="gap-1.5">
      <Text variant="lead" className="pb-1">
        {t('sets.howDidItFeel')}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Text tone="quiet" aria-hidden>
          {easy}
        </Text>
        <View className="min-w-66 flex-1 flex-row gap-1.5">
          {EASY_EFFORTS.map(effort => (
            <OptionFrame
              key={effort}
              {...optionFor(effort, easy)}
              className="flex-1 items-center justify-center"
            >
              <Text variant="lead">{effort}</Text>
            </OptionFrame>
          ))}
        </View>
      </View>
      {WORKING_EFFORTS.map(effort => {
        const words = t(`sets.efforts.${scaleOf(liftId)}.${effort}`);
        return (
          <OptionFrame
            key={effort}
            {...optionFor(effort, words)}
            className="flex-row items-center gap-3 px-4"
          >
            <Text variant="heading" className="min-w-8">
              {effort}
            </Text>
            <Text className="flex-1">{words}</Text>
            {effort === target && <Tag label={t('sets.target')} isAccented />}
          </OptionFrame>
        );
      })}
    </View>
  );
}
