import { liftingSeconds, testSecondsOf, type LiftId, type Target } from '@rung/domain';
import { Button, Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LoadBell } from '@/features/lifts/LoadBell';
import { MovementsLine } from '@/features/lifts/MovementsLine';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';
import { formatDuration } from '@/i18n/format';

type PlanCardProps = {
  liftId: LiftId;
  /** Null while a field is wrong. */
  target: Target | null;
  onChangeLift: () => void;
};

/** What a set-up comes to. */
export function PlanCard({ liftId, target, onChangeLift }: PlanCardProps): ReactNode {
  const nameOf = useShortLiftName();
  const { unit } = useProfile();
  return (
    <Card isHero>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="heading">{nameOf(liftId)}</Text>
          <MovementsLine liftId={liftId} />
          <Text variant="small" tone="quiet">
            {target ? describeDose(liftId, target, unit) : t('formats.setup.checkNumbers')}
          </Text>
        </View>
        {target && <LoadBell liftId={liftId} loadKg={target.loadKg} unit={unit} height={60} />}
      </View>
      <View className="-mb-3 flex-row flex-wrap items-center justify-between gap-x-4">
        <Button label={t('formats.setup.changeLift')} variant="link" onPress={onChangeLift} />
        {target && testSecondsOf(target) === null && (
          <Text variant="small" tone="quiet">
            {t('lift.about', { time: formatDuration(liftingSeconds([target])) })}
          </Text>
        )}
      </View>
    </Card>
  );
}
