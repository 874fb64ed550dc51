import { liftIdsIn, type LiftId } from '@rung/domain';
import { Chip, Option } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type LiftFilterProps = { liftId: LiftId | null; onChange: (liftId: LiftId | null) => void };

/** Picks one of the lifts that the user has done. Draws nothing until there is one. */
export function LiftFilter({ liftId, onChange }: LiftFilterProps): ReactNode {
  const nameOf = useLiftName();
  const trainedIds = liftIdsIn(useCoachState().records);
  const [isPicking, setIsPicking] = useState(false);
  if (trainedIds.length === 0 && liftId === null) return null;

  const pick = (picked: LiftId | null): void => {
    setIsPicking(false);
    onChange(picked);
  };

  return (
    <View className="max-w-full">
      <Chip
        label={liftId ? nameOf(liftId) : t('history.filter.all')}
        isSelected={liftId !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={t('history.filter.title')} onClose={() => setIsPicking(false)}>
          <Option
            title={t('history.filter.all')}
            isSelected={liftId === null}
            onPress={() => pick(null)}
          />
          {[...trainedIds]
            .sort((a, b) => nameOf(a).localeCompare(nameOf(b)))
            .map(id => (
              <Option
                key={id}
                title={nameOf(id)}
                isSelected={id === liftId}
                onPress={() => pick(id)}
              />
            ))}
        </Sheet>
      )}
    </View>
  );
}
