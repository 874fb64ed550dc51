import {
  formatLoad,
  formatScheme,
  isBigLeap,
  nextPositionOf,
  type LiftId,
  type Position,
} from '@rung/domain';
import { Banner, Button, Option } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { choose } from '@/application/choices';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type LoadSheetProps = { title: string; liftId: LiftId; options: Position[]; onClose: () => void };

export function LoadSheet({ title, liftId, options, onClose }: LoadSheetProps): ReactNode {
  const run = useRunAction();
  const coach = useCoachState();
  const currentKg = nextPositionOf(coach, liftId)?.loadKg;
  const [pickedKg, setPickedKg] = useState(currentKg);
  const position = options.find(({ loadKg }) => loadKg === pickedKg && loadKg !== currentKg);

  const save = (): void =>
    run(context => {
      if (position) choose(context, { kind: 'change_lift', liftId, position });
      onClose();
    });

  return (
    <Sheet title={title} text={t('plan.load.text')} onClose={onClose}>
      {options.map(option => (
        <Option
          key={option.loadKg}
          title={formatLoad(liftId, option.loadKg, coach.profile.unit)}
          detail={t(option.loadKg === currentKg ? 'plan.load.now' : 'plan.load.from', {
            scheme: formatScheme(liftId, option),
          })}
          isSelected={option.loadKg === pickedKg}
          onPress={() => setPickedKg(option.loadKg)}
        />
      ))}
      {position && isBigLeap(coach, liftId, position.loadKg) && (
        <Banner tone="caution" message={t('plan.load.bigLeap')} />
      )}
      <Button label={t('common.save')} isDisabled={!position} onPress={save} />
    </Sheet>
  );
}
