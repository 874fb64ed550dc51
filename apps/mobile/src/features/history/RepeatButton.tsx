import { liftsToRepeat, planToday, sizeProblemOf, type Today } from '@rung/domain';
import { Banner, Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { startPlannedSession } from '@/application/session/start';
import { Sheet } from '@/components/Sheet';
import { TargetList } from '@/features/lifts/TargetList';
import { useRunAction } from '@/hooks/useRunAction';
import { useSituation } from '@/hooks/useSituation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSize } from '@/i18n/describe';
import { formatDate } from '@/i18n/format';
import type { PastSession } from '@/types/history';

function cautionFor({ advice }: Today): string | null {
  const needsCaution = advice === 'done' || advice === 'ease_back' || advice === 'run_down';
  return needsCaution ? t(`history.repeat.cautions.${advice}`) : null;
}

type RepeatSheetProps = { past: PastSession; onClose: () => void };

function RepeatSheet({ past, onClose }: RepeatSheetProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const coach = useCoachState();
  const today = useToday();
  const situation = useSituation();
  const { id, date } = past.session;
  // It is never saved, so it has no place in any queue.
  const routine = {
    id,
    name: t('history.repeat.name', { date: formatDate(date, today) }),
    lifts: liftsToRepeat(coach, past, today),
  };
  const plan = planToday(coach, { ...situation, routine });
  const caution = cautionFor(plan);
  const title = t('history.repeat.open');

  if (plan.targets.length === 0 || sizeProblemOf(routine.lifts)) {
    const why = plan.targets.length === 0 ? 'nothingSuits' : 'tooBig';
    return (
      <Sheet title={title} text={t(`history.repeat.${why}`)} onClose={onClose}>
        <Button label={t('common.done')} variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }

  const start = (): void =>
    run(context => {
      onClose();
      startPlannedSession(context, routine);
      navigation.replace('Session');
    });

  return (
    <Sheet
      title={title}
      text={t('history.repeat.text', { size: describeSize(plan.targets) })}
      onClose={onClose}
    >
      {caution && <Banner tone="accent" icon="info" message={caution} />}
      <TargetList targets={plan.targets} unit={coach.profile.unit} />
      <Button label={t('history.repeat.start')} icon="play" onPress={start} />
    </Sheet>
  );
}

export function RepeatButton(past: PastSession): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t('history.repeat.open')} icon="refresh-cw" onPress={() => setIsOpen(true)} />
      {isOpen && <RepeatSheet past={past} onClose={() => setIsOpen(false)} />}
    </>
  );
}
