import { BLANK_PROFILE, isWithin, LIMITS, UNITS, type Profile } from '@rung/domain';
import { FieldError, List, Segments } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MonitorRow } from '@/features/cardio/MonitorRow';
import { BellPicker } from '@/features/profile/BellPicker';
import { GoalOptions } from '@/features/profile/GoalOptions';
import { LevelOptions } from '@/features/profile/LevelOptions';
import { WeekdayPicker } from '@/features/profile/WeekdayPicker';
import { HealthRow } from '@/features/readiness/HealthRow';
import { t } from '@/i18n';
import { PlanPreview } from './PlanPreview';

export const PAGES = ['level', 'goal', 'weekdays', 'bells', 'recovery', 'plan'] as const;
type Page = (typeof PAGES)[number];

export type Answers = Partial<Profile>;

export function isAnswered(
  page: Page,
  { level, goal, weekdays = [], bellsKg = [] }: Answers,
): boolean {
  return {
    level: level !== undefined,
    goal: goal !== undefined,
    weekdays: isWithin(weekdays.length, LIMITS.weekdays),
    bells: bellsKg.length > 0,
    recovery: true,
    plan: true,
  }[page];
}

type QuestionProps = { page: Page; answers: Answers; onAnswer: (answer: Answers) => void };

export function Question({ page, answers, onAnswer }: QuestionProps): ReactNode {
  const profile = { ...BLANK_PROFILE, ...answers };
  switch (page) {
    case 'level':
      return <LevelOptions level={answers.level} onChange={level => onAnswer({ level })} />;
    case 'goal':
      return <GoalOptions goal={answers.goal} onChange={goal => onAnswer({ goal })} />;
    case 'weekdays':
      return (
        <>
          <WeekdayPicker
            weekdays={profile.weekdays}
            onChange={weekdays => onAnswer({ weekdays })}
          />
          {profile.weekdays.length > LIMITS.weekdays.max && (
            <FieldError message={t('profile.badWeekdays', LIMITS.weekdays)} />
          )}
        </>
      );
    case 'bells':
      return (
        <>
          <View className="w-36">
            <Segments
              label={t('profile.unit')}
              values={UNITS}
              selected={profile.unit}
              labelOf={String}
              onSelect={unit => onAnswer({ unit })}
            />
          </View>
          <BellPicker
            bellsKg={profile.bellsKg}
            unit={profile.unit}
            onChange={bellsKg => onAnswer({ bellsKg })}
          />
        </>
      );
    case 'recovery':
      return (
        <List>
          <HealthRow />
          <MonitorRow />
        </List>
      );
    case 'plan':
      return <PlanPreview profile={profile} />;
  }
}
