import { formatClock, getProgram } from '@rung/domain';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { useClock } from '@/hooks/useClock';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDay, joinWithDots } from '@/i18n/format';
import type { OpenSession } from '@/types/session';
import { FinishButton } from './FinishButton';

function Title({ session: { plan, startedAt, date } }: OpenSession): ReactNode {
  const today = useToday();
  const seconds = useClock(now => Math.max(0, Math.floor((now - startedAt) / 1000)));
  return (
    <Text
      variant="emphasis"
      tabular
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      className="text-center"
    >
      {joinWithDots(
        plan ? getProgram(plan.programId).family.title : t('session.free'),
        date === today ? formatClock(seconds) : formatDay(date, today),
      )}
    </Text>
  );
}

type SessionHeaderProps = { open: OpenSession };

export function SessionHeader({ open }: SessionHeaderProps): ReactNode {
  return (
    <Header minimizes action={<FinishButton open={open} variant="link" />}>
      <Title {...open} />
    </Header>
  );
}
