import { NEW_COACH, nextDay, prescribe, type Profile } from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { FamilyCard } from '@/components/FamilyCard';
import { TargetList } from '@/components/lifts/TargetList';
import { GOAL_ICONS } from '@/components/profile/GoalOptions';
import { describeWeekdays } from '@/components/profile/WeekdayPicker';
import { useStack } from '@/hooks/useStack';
import { t } from '@/i18n';
import { describeSize } from '@/i18n/describe';

type PlanPreviewProps = { profile: Profile };

export function PlanPreview({ profile }: PlanPreviewProps): ReactNode {
  const stack = useStack();
  const { level, goal, weekdays, unit } = profile;
  const coach = { ...NEW_COACH, profile };
  const day = nextDay(coach);
  const targets = prescribe(coach, day);

  return (
    <>
      <FamilyCard isHero {...day.program} />
      <Section title={t('onboarding.why')}>
        <List>
          <Row
            icon={GOAL_ICONS[goal]}
            iconTone="accent"
            title={t(`profile.goals.${goal}`)}
            detail={t(`onboarding.goalReasons.${goal}`)}
          />
          <Row
            icon="user"
            iconTone="accent"
            title={t(`profile.levels.${level}`)}
            detail={t(`onboarding.levelReasons.${level}`)}
          />
          <Row
            icon="calendar"
            iconTone="accent"
            title={describeWeekdays(weekdays)}
            detail={t(`onboarding.dayReasons.${day.program.daysPerWeek}`)}
          />
          <Row
            icon="trending-up"
            iconTone="accent"
            title={t('onboarding.ladder.title')}
            detail={t('onboarding.ladder.text')}
          />
        </List>
      </Section>
      <Section title={t('onboarding.firstSession')} aside={describeSize(targets)}>
        <TargetList
          targets={targets}
          unit={unit}
          onOpen={liftId => stack.navigate('LiftGuide', { liftId })}
        />
      </Section>
    </>
  );
}
