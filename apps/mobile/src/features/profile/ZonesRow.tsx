import { LIMITS, maxHeartRateAtAge, zoneStarts } from '@rung/domain';
import { Row, Segments } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { changeProfile } from '@/application/choices';
import { NumberForm } from '@/components/forms/NumberForm';
import { typedWhole } from '@/components/forms/typedNumbers';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';

const BASES = ['age', 'maximum'] as const;

export function ZonesRow(): ReactNode {
  const run = useRunAction();
  const { maxHeartRate } = useProfile();
  const [basis, setBasis] = useState<(typeof BASES)[number] | null>(null);
  const title = t('profile.zones.title');

  const save = (bpm: number): void =>
    run(context => {
      changeProfile(context, { maxHeartRate: bpm });
      setBasis(null);
    });

  return (
    <>
      <Row
        icon="activity"
        title={title}
        detail={t('profile.zones.starts', { starts: zoneStarts(maxHeartRate).join(', ') })}
        onPress={() => setBasis('age')}
      />
      {basis && (
        <Sheet title={title} text={t('profile.zones.text')} onClose={() => setBasis(null)}>
          <Segments
            label={title}
            values={BASES}
            selected={basis}
            labelOf={value => t(`profile.zones.from.${value}`)}
            onSelect={setBasis}
          />
          {basis === 'age' ? (
            <NumberForm
              key="age"
              label={t('profile.zones.age')}
              schema={typedWhole(LIMITS.age)}
              onSubmit={age => save(maxHeartRateAtAge(age))}
            />
          ) : (
            <NumberForm
              key="maximum"
              label={t('profile.zones.maximum')}
              initial={maxHeartRate}
              schema={typedWhole(LIMITS.maxHeartRate)}
              onSubmit={save}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
