import { GOALS, type Goal } from '@rung/domain';
import { Option, type IconName } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';

export const GOAL_ICONS: Record<Goal, IconName> = {
  strength: 'weight',
  hypertrophy: 'biceps-flexed',
  power: 'zap',
  density: 'timer',
  conditioning: 'wind',
  skill: 'target',
};

type GoalOptionsProps = { goal: Goal | undefined; onChange: (goal: Goal) => void };

export function GoalOptions({ goal, onChange }: GoalOptionsProps): ReactNode {
  return GOALS.map(option => (
    <Option
      key={option}
      icon={GOAL_ICONS[option]}
      title={t(`profile.goals.${option}`)}
      detail={t(`profile.goalDetails.${option}`)}
      isSelected={option === goal}
      onPress={() => onChange(option)}
    />
  ));
}
