import { exerciseOf, isOwnLift, type ExerciseId } from '@rung/domain';
import { Card, StepBar, Text, Touchable } from '@rung/ui';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MOVEMENTS } from '@/features/figure/movements';
import { Stills } from '@/features/figure/Stills';
import { useLiftName } from '@/hooks/useLiftName';
import { t } from '@/i18n';
import { TodaysCue } from './TodaysCue';

const CUE_MS = 6000;

type LiftReminderProps = { exerciseId: ExerciseId; hasFigure: boolean };

/** A lift's cues, one at a time and large enough to read from the floor. A tap takes over the turning. */
function FormCues({ exerciseId, hasFigure }: LiftReminderProps): ReactNode {
  const nameOf = useLiftName();
  const { cues } = exerciseOf(exerciseId);
  const movement = isOwnLift(exerciseId) ? null : MOVEMENTS[exerciseId];
  const [turns, turn] = useReducer((count: number) => count + 1, 0);
  const [isAutomatic, setIsAutomatic] = useState(true);
  const shown = turns % cues.length;

  useEffect(() => {
    if (!isAutomatic) return;
    const interval = setInterval(turn, CUE_MS);
    return () => clearInterval(interval);
  }, [isAutomatic]);

  function turnByHand(): void {
    setIsAutomatic(false);
    turn();
  }

  return (
    <Card>
      <Touchable
        isRepeatable
        role="button"
        aria-label={cues.join(' ')}
        onPress={turnByHand}
        className="gap-3 active:opacity-70"
      >
        {/* The other cues wait out of sight, so that the card keeps the height of the longest. */}
        <View className="flex-row items-center overflow-hidden">
          {[...cues.slice(shown), ...cues.slice(0, shown)].map((cue, index) => (
            <Text
              key={cue}
              aria-hidden={index > 0}
              variant="title"
              maxFontSizeMultiplier={1}
              className="w-full shrink-0"
            >
              {cue}
            </Text>
          ))}
        </View>
        <View className="w-16">
          <StepBar steps={cues.length} filled={shown + 1} />
        </View>
      </Touchable>
      {hasFigure && movement && (
        // It holds still, so that a long session spares the battery.
        <View
          accessible
          role="img"
          aria-label={t('figure.stills', { lift: nameOf(exerciseId) })}
          className="h-32"
        >
          <Stills movement={movement} poses={movement.stills} />
        </View>
      )}
    </Card>
  );
}

export function LiftReminder(props: LiftReminderProps): ReactNode {
  return (
    <>
      <TodaysCue liftId={props.exerciseId} />
      <FormCues {...props} />
    </>
  );
}
