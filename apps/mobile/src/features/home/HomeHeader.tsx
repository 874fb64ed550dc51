import { getProgram, type Today } from '@rung/domain';
import { OnDark, Scrim, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameDay } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { Photos } from './Photos';

const SHARE_OF_SCREEN = 0.39;

function linesFor(today: Today, completedProgramId: string | null): [string, string] {
  if (today.kind === 'no_program') {
    const title = completedProgramId
      ? t('home.completed', { title: getProgram(completedProgramId).family.title })
      : t('home.noProgram');
    return [title, t('home.chooseNext')];
  }
  const { program, week, focus } = today.day;
  return [
    today.kind === 'program_day' ? nameDay(today.day) : t(`home.titles.${today.kind}`),
    joinWithDots(t(`profile.goals.${program.family.goal}`), t('programs.week', { week }), focus),
  ];
}

type HomeHeaderProps = { today: Today };

export function HomeHeader({ today }: HomeHeaderProps): ReactNode {
  const { height } = useWindowDimensions();
  const [title, secondLine] = linesFor(today, useCoachState().completedProgramId);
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
            <Text>{secondLine}</Text>
          </View>
        </Scrim>
      </View>
    </OnDark>
  );
}
