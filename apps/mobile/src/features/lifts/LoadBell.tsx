import { bellCountOf, fromKg, usesBell, usesPlates, type LiftId, type Unit } from '@rung/domain';
import { Bell, Icon } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

type LoadBellProps = { liftId: LiftId; loadKg: number; unit: Unit; height: number };

/** What a lift is done with: its bell, a barbell or the body. */
export function LoadBell({ liftId, loadKg, unit, height }: LoadBellProps): ReactNode {
  if (usesBell(liftId)) {
    const kg = loadKg / bellCountOf(liftId);
    return <Bell kg={kg} label={String(fromKg(kg, unit))} height={height} />;
  }
  return (
    <View className="aspect-4/5 items-center justify-center" style={{ height }}>
      <Icon name={usesPlates(liftId) ? 'dumbbell' : 'person-arms-spread'} size={height * 0.7} />
    </View>
  );
}
