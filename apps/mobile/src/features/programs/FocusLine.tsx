import type { ProgramDay } from '@rung/domain';
import { Button, Icon, Text, Touchable } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { PhaseChanges } from './PhaseChanges';

type FocusLineProps = { day: ProgramDay };

/** "Strength · Week 3 · First swings". A tap says what the focus is for. */
export function FocusLine({ day: { program, week, phase } }: FocusLineProps): ReactNode {
  const navigation = useStackNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { family, daysPerWeek } = program;

  function openProgram(): void {
    setIsOpen(false);
    navigation.navigate('Program', { familyId: family.id, daysPerWeek });
  }

  return (
    <>
      <Touchable
        role="button"
        accessibilityHint={t('plan.focus.hint')}
        onPress={() => setIsOpen(true)}
        className="-my-3 flex-row items-center gap-2 self-start py-3 active:opacity-70"
      >
        <Text className="shrink">
          {joinWithDots(
            t(`profile.goals.${family.goal}`),
            t('programs.week', { week }),
            phase.focus,
          )}
        </Text>
        <Icon name="info" size={18} />
      </Touchable>
      {isOpen && (
        <Sheet title={phase.focus} text={phase.purpose} onClose={() => setIsOpen(false)}>
          <PhaseChanges phase={phase} />
          <Button label={t('plan.focus.program')} variant="secondary" onPress={openProgram} />
        </Sheet>
      )}
    </>
  );
}
