import { LIMITS, UNITS } from '@rung/domain';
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
import { profileOf, type Answers, type OnboardingPage } from './answers';
import { KnownBellsQuestion } from './KnownBellsQuestion';
import { PlanPreview } from './PlanPreview';

type QuestionProps = {
  page: OnboardingPage;
  answers: Answers;
  onAnswer: (answer: Answers) => void;
};

export function Question({ page, answers, onAnswer }: QuestionProps): ReactNode {
  const profile = profileOf(answers);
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
    case 'knownBells':
      return (
        <KnownBellsQuestion
          profile={profile}
          onChange={knownBellsKg => onAnswer({ knownBellsKg })}
        />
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
