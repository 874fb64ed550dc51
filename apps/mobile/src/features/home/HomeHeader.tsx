import {
  getProgram,
  hasSchedule,
  isRoutineDay,
  scheduledRoutines,
  type CoachState,
  type LocalDate,
  type ProgramDay,
  type Routine,
  type Today,
} from '@rung/domain';
import { OnDark, Scrim, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FocusLine } from '@/features/programs/FocusLine';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { describeNoBell, nameToday } from '@/i18n/withoutBell';
import { Photos } from './Photos';

const SHARE_OF_SCREEN = 0.3;

function titleOf(plan: Today, today: LocalDate): string {
  const { advice, dueDate } = plan;
  if (advice === 'done') return t('home.titles.done');
  return dueDate === today && advice !== 'nothing_left'
    ? nameToday(plan)
    : t('home.titles.rest_day');
}

/** "Strength · Your routine · Then Swing day" */
function describeRoutine(coach: CoachState, { id }: Routine): string {
  const [queued, following] = scheduledRoutines(coach);
  return joinWithDots(
    t(`profile.goals.${coach.profile.goal}`),
    t('home.routine'),
    queued?.id === id && following && t('home.thenRoutine', { name: following.name }),
  );
}

function linesFor(plan: Today, coach: CoachState, today: LocalDate): [string, string | ProgramDay] {
  if (plan.isWithoutBell && coach.withoutBellUntil && hasSchedule(coach)) {
    return [titleOf(plan, today), describeNoBell(coach.withoutBellUntil, today)];
  }
  if (isRoutineDay(plan.day)) {
    return [titleOf(plan, today), describeRoutine(coach, plan.day.routine)];
  }
  const { enrollment, completedProgramId } = coach;
  if (!enrollment) {
    const title = completedProgramId
      ? t('home.completed', { title: getProgram(completedProgramId).family.title })
      : t('home.noProgram');
    return [title, t('home.chooseNext')];
  }
  return [titleOf(plan, today), plan.day];
}

type HomeHeaderProps = { plan: Today };

export function HomeHeader({ plan }: HomeHeaderProps): ReactNode {
  const { height } = useWindowDimensions();
  const [title, secondLine] = linesFor(plan, useCoachState(), useToday());
  return (
    <OnDark>
      <View
        className="justify-end overflow-hidden rounded-b-hero bg-page"
        style={{ minHeight: Math.round(height * SHARE_OF_SCREEN) }}
      >
        <Photos />
        <Scrim>
          <View className="gap-1 px-gutter pb-5">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {typeof secondLine === 'string' ? (
              <Text>{secondLine}</Text>
            ) : (
              <FocusLine day={secondLine} />
            )}
          </View>
        </Scrim>
      </View>
    </OnDark>
  );
}
