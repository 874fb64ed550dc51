import { formatClock, getProgram, isBodyweight, type Session } from '@rung/domain';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clockSeconds } from '@/application/session/clock';
import { Header } from '@/components/Header';
import { useClock } from '@/hooks/useClock';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import type { OpenSession } from '@/types/session';
import { FinishButton } from './FinishButton';

type SessionHeaderProps = { open: OpenSession; onPressFinish?: () => void };

function nameSession({ plan, routine, targets }: Session): string {
  if (routine) return routine.name;
  if (plan) return getProgram(plan.programId).family.title;
  const needsNoBell = targets.length > 0 && targets.every(({ liftId }) => isBodyweight(liftId));
  return needsNoBell ? t('plan.noBell.session') : t('session.free');
}

function Title({ open }: SessionHeaderProps): ReactNode {
  const { date } = open.session;
  const today = useToday();
  const seconds = useClock(now => clockSeconds(open, now));
  return (
    <View accessible className="items-center">
      <Text variant="emphasis" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {nameSession(open.session)}
      </Text>
      <Text variant="small" tone="quiet" tabular maxFontSizeMultiplier={1.2}>
        {date === today ? formatClock(seconds) : formatDay(date, today)}
      </Text>
    </View>
  );
}

export function SessionHeader({ open, onPressFinish }: SessionHeaderProps): ReactNode {
  return (
    <Header minimizes action={<FinishButton variant="link" onPress={onPressFinish} />}>
      <Title open={open} />
    </Header>
  );
}
