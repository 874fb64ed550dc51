import { INITIAL_COACH_STATE, nextProgramDay, prescribe, type Profile } from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { TargetList } from '@/features/lifts/TargetList';
import { LighterBellNote } from '@/features/offers/LighterBellNote';
import { GOAL_ICONS } from '@/features/profile/GoalOptions';
import { describeWeekdays } from '@/features/profile/WeekdayPicker';
import { FamilyCard } from '@/features/programs/FamilyCard';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { describeSize } from '@/i18n/describe';

type PlanPreviewProps = { profile: Profile };

export function PlanPreview({ profile }: PlanPreviewProps): ReactNode {
  const navigation = useStackNavigation();
  const { level, goal, weekdays, unit } = profile;
  const coach = { ...INITIAL_COACH_STATE, profile };
  const day = nextProgramDay(coach);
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
          onOpen={liftId => navigation.navigate('LiftGuide', { liftId })}
        />
        <LighterBellNote coach={coach} day={day} />
      </Section>
    </>
  );
}
