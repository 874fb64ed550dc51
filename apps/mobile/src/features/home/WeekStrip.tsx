import { addDays, mondayOf, WEEKDAYS } from '@rung/domain';
import { Icon, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';

const FILLS = { trained: 'bg-accent', planned: 'bg-card', free: '' };

export function WeekStrip(): ReactNode {
  const today = useToday();
  const { weekdays } = useProfile();
  const history = useTraining(state => state.history);
  const monday = mondayOf(today);
  const reports = history.reportsSince(monday);

  return (
    <View className="flex-row justify-between">
      {WEEKDAYS.map(weekday => {
        const date = addDays(monday, weekday - 1);
        const name = t(`common.weekdays.${weekday}`);
        const untrained = weekdays.includes(weekday) ? 'planned' : 'free';
        const state = reports.some(report => report.date === date) ? 'trained' : untrained;
        return (
          <View
            key={weekday}
            accessible
            aria-label={joinWithDots(
              date === today && t('common.today'),
              name,
              t(`home.dayStates.${state}`),
            )}
            className={`size-10 items-center justify-center rounded-full border-2 ${FILLS[state]} ${date === today ? 'border-accent' : 'border-transparent'}`}
          >
            {state === 'trained' ? (
              <Icon name="check" tone="on-accent" />
            ) : (
              <Text
                variant="label"
                tone={state === 'planned' ? 'strong' : 'quiet'}
                maxFontSizeMultiplier={1.3}
              >
                {name.charAt(0)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
