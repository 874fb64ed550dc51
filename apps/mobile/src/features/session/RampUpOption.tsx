import { liftOf, type RampUpSet, type Session } from '@rung/domain';
import { Icon, OptionFrame, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { logRampUp, logsOfRampUp, removeRampUp } from '@/application/session/warmUp';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeWork } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { listMovements } from '@/i18n/movements';

type RampUpOptionProps = { session: Session; rampUp: RampUpSet };

/** A ramp-up set to tick off, which logs it as a warm-up set. */
export function RampUpOption({ session, rampUp }: RampUpOptionProps): ReactNode {
  const nameOf = useShortLiftName();
  const run = useRunAction();
  const { unit } = useProfile();
  const { liftId, loadKg, reps } = rampUp;
  const name = nameOf(liftId);
  const { sides, loadClass } = liftOf(liftId);
  const isDone = logsOfRampUp(session, rampUp).length > 0;
  const detail = joinWithDots(
    describeWork(liftId, { amount: reps, loadKg }, unit),
    sides === 2 && t('session.eachSide'),
    listMovements(liftId),
    loadClass === 'barbell' && t('warmUp.addPlates'),
  );

  return (
    <OptionFrame
      role="checkbox"
      label={`${name}. ${detail}`}
      isSelected={isDone}
      onPress={() =>
        run(context => (isDone ? removeRampUp(context, rampUp) : logRampUp(context, rampUp)))
      }
      className="flex-row items-center gap-3 px-4 py-2"
    >
      <View className="min-w-15 items-center">
        <LoadBell liftId={liftId} loadKg={loadKg} unit={unit} height={40} />
      </View>
      <View className="flex-1">
        <Text variant="emphasis">{name}</Text>
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      </View>
      <Icon name={isDone ? 'circle-check' : 'circle'} tone={isDone ? 'accent' : 'quiet'} />
    </OptionFrame>
  );
}
