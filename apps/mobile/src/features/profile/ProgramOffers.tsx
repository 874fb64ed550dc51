import { nextProgramDay, programForNewAnswers, programForNewDays } from '@rung/domain';
import type { ReactNode } from 'react';
import { continueAs, startProgram } from '@/application/choices';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type OfferProps = { onClose: () => void };

/** After a change in the number of training days. */
export function FrequencyOffer({ onClose }: OfferProps): ReactNode {
  const coach = useCoachState();
  const program = programForNewDays(coach);
  if (!program) return null;
  const facts = {
    title: program.family.title,
    days: program.daysPerWeek,
    week: nextProgramDay(coach).week,
  };
  return (
    <ConfirmSheet
      title={t('profile.frequency.title', facts)}
      text={t('profile.frequency.text', facts)}
      confirmLabel={t('profile.frequency.confirm', facts)}
      cancelLabel={t('profile.keepPlan')}
      onConfirm={context => continueAs(context, program)}
      onClose={onClose}
    />
  );
}

/** After a change of goal or level. */
export function MatchOffer({ onClose }: OfferProps): ReactNode {
  const program = programForNewAnswers(useCoachState());
  if (!program) return null;
  const { title, summary } = program.family;
  return (
    <ConfirmSheet
      title={t('programs.confirmTitle', { title })}
      text={t('profile.match', { summary })}
      confirmLabel={t('programs.confirm', { title })}
      cancelLabel={t('profile.keepPlan')}
      onConfirm={context => startProgram(context, program)}
      onClose={onClose}
    />
  );
}
