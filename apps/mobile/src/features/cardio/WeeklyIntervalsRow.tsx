import { formatLength, intervalsDue, mondayOf, type Today } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type WeeklyIntervalsRowProps = { plan: Today };

export function WeeklyIntervalsRow({ plan }: WeeklyIntervalsRowProps): ReactNode {
  const navigation = useStackNavigation();
  const monday = mondayOf(useToday());
  const history = useTraining(state => state.history);
  const isRecording = useTraining(({ liveCardio }) => liveCardio !== null);
  const intervals = intervalsDue(plan, history.reportsSince(monday));
  if (!intervals || isRecording) return null;

  const { sets, workS, zone } = intervals;
  return (
    <List>
      <Row
        icon="heart-pulse"
        iconTone="accent"
        title={t('cardio.weekly.title')}
        detail={t('cardio.weekly.detail', { sets, work: formatLength(workS), zone })}
        onPress={() =>
          navigation.navigate('CardioIntervals', { place: { kind: 'alone' }, intervals })
        }
      />
    </List>
  );
}
