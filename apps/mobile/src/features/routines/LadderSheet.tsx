import {
  canDoInFormat,
  FORMAT_KINDS,
  shortLiftName,
  suggestedRanges,
  type Ranges,
  type RoutineLift,
} from '@rung/domain';
import { Button, Chip } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { listMovements } from '@/i18n/movements';
import { LadderForm } from './LadderForm';

type LadderSheetProps = {
  lift: RoutineLift;
  onSave: (ranges: Ranges) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function LadderSheet({
  lift: { liftId, ranges },
  onSave,
  onRemove,
  onClose,
}: LadderSheetProps): ReactNode {
  const coach = useCoachState();
  const savedKind = ranges.format?.kind;
  const [kind, setKind] = useState(savedKind);
  const timedKinds = FORMAT_KINDS.filter(option => option !== 'complex').filter(
    option => option === savedKind || canDoInFormat(coach, liftId, option),
  );

  return (
    <Sheet
      title={shortLiftName(coach, liftId)}
      text={listMovements(liftId)}
      hasChanges={kind !== savedKind}
      onClose={onClose}
    >
      {timedKinds.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {[undefined, ...timedKinds].map(option => (
            <Chip
              key={option ?? 'sets'}
              label={option ? t(`formats.kinds.${option}.name`) : t('routines.ladder.plainSets')}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </View>
      )}
      <LadderForm
        key={kind}
        liftId={liftId}
        ranges={kind === savedKind ? ranges : suggestedRanges(coach, liftId, kind)}
        onSave={onSave}
      />
      <Button label={t('routines.ladder.remove')} variant="dangerLink" onPress={onRemove} />
    </Sheet>
  );
}
