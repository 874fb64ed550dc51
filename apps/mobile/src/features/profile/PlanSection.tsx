import { fromKg, programForNewAnswers, programForNewDays, type Profile } from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { changeProfile } from '@/application/choices';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { GoalOptions } from './GoalOptions';
import { LevelOptions } from './LevelOptions';
import { FrequencyOffer, MatchOffer } from './ProgramOffers';
import { describeWeekdays } from './WeekdayPicker';
import { WeekdaysSheet } from './WeekdaysSheet';

type OpenSheet = 'weekdays' | 'goal' | 'level' | 'frequencyOffer' | 'matchOffer' | null;

export function PlanSection(): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const { bellsKg, unit, weekdays, goal, level } = useProfile();
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const close = (): void => setSheet(null);

  const change = (changes: Partial<Profile>): void =>
    run(context => {
      changeProfile(context, changes);
      const { coach } = context.training.getState();
      if (changes.weekdays) setSheet(programForNewDays(coach) && 'frequencyOffer');
      else setSheet(programForNewAnswers(coach) && 'matchOffer');
    });

  return (
    <Section title={t('profile.plan')}>
      <List>
        <Row
          title={t('profile.bells.title')}
          value={`${bellsKg.map(kg => fromKg(kg, unit)).join(', ')} ${unit}`}
          onPress={() => navigation.navigate('Bells')}
        />
        <Row
          title={t('profile.weekdays')}
          value={describeWeekdays(weekdays)}
          onPress={() => setSheet('weekdays')}
        />
        <Row
          title={t('profile.goal')}
          value={t(`profile.goals.${goal}`)}
          onPress={() => setSheet('goal')}
        />
        <Row
          title={t('profile.level')}
          value={t(`profile.levels.${level}`)}
          onPress={() => setSheet('level')}
        />
      </List>

      {sheet === 'weekdays' && (
        <WeekdaysSheet
          initial={weekdays}
          onSave={days => change({ weekdays: days })}
          onClose={close}
        />
      )}
      {sheet === 'goal' && (
        <Sheet title={t('profile.goal')} onClose={close}>
          <GoalOptions
            goal={goal}
            onChange={chosen => (chosen === goal ? close() : change({ goal: chosen }))}
          />
        </Sheet>
      )}
      {sheet === 'level' && (
        <Sheet title={t('profile.level')} text={t('profile.levelEffect')} onClose={close}>
          <LevelOptions
            level={level}
            onChange={chosen => (chosen === level ? close() : change({ level: chosen }))}
          />
        </Sheet>
      )}
      {sheet === 'frequencyOffer' && <FrequencyOffer onClose={close} />}
      {sheet === 'matchOffer' && <MatchOffer onClose={close} />}
    </Section>
  );
}
