import {
  canPair,
  liftName,
  movedUp,
  unpaired,
  withChangedLifts,
  withPair,
  type RoutineLift,
} from '@rung/domain';
import { Icon, Text, Touchable } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type BetweenLiftsProps = {
  lifts: RoutineLift[];
  above: RoutineLift;
  below: RoutineLift;
  onChange: (lifts: RoutineLift[]) => void;
};

/** The gap between two lifts, where they are made a pair or change places. */
export function BetweenLifts({ lifts, above, below, onChange }: BetweenLiftsProps): ReactNode {
  const coach = useCoachState();
  const [first, second] = [liftName(coach, above.liftId), liftName(coach, below.liftId)];
  const isPair = above.pairedWith === below.liftId;
  const tone = isPair ? 'accent' : 'quiet';

  function togglePair(): void {
    onChange(isPair ? withChangedLifts(lifts, unpaired(above)) : withPair(lifts, above, below));
  }

  return (
    <View className={`mx-6 flex-row justify-end ${isPair ? 'bg-tint' : ''}`}>
      {(isPair || canPair(above, below)) && (
        <Touchable
          role="checkbox"
          aria-checked={isPair}
          aria-label={t('routines.editor.pairNamed', { first, second })}
          onPress={togglePair}
          className="min-h-12 flex-1 flex-row items-center gap-2 px-3 active:opacity-70"
        >
          <Icon name="repeat" tone={tone} size={18} />
          <Text variant="label" tone={tone}>
            {isPair ? t('routines.editor.paired') : t('routines.editor.pair')}
          </Text>
        </Touchable>
      )}
      <Touchable
        role="button"
        aria-label={t('routines.editor.moveUp', { lift: second })}
        onPress={() => onChange(movedUp(lifts, below.liftId))}
        className="min-h-12 min-w-12 items-center justify-center active:opacity-70"
      >
        <Icon name="arrow-up-down" tone={tone} size={18} />
      </Touchable>
    </View>
  );
}
