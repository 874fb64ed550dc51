import { isComplex, LIFTS } from '@rung/domain';
import { Intro, List, Row, Screen, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { ComplexGuide } from './ComplexGuide';
import { ExerciseGuide } from './ExerciseGuide';
import { OwnProgress } from './OwnProgress';

export function LiftGuideScreen({ route, navigation }: ScreenProps<'LiftGuide'>): ReactNode {
  const { liftId } = route.params;
  const { name, easier } = LIFTS[liftId];
  return (
    <Screen header={<Header />}>
      <Intro title={name} />
      {isComplex(liftId) ? (
        <ComplexGuide complexId={liftId} />
      ) : (
        <ExerciseGuide exerciseId={liftId} />
      )}
      {easier && (
        <Section title={t('guide.tooHard')}>
          <List>
            <Row
              icon="feather"
              iconTone="accent"
              title={LIFTS[easier].name}
              onPress={() => navigation.push('LiftGuide', { liftId: easier })}
            />
          </List>
        </Section>
      )}
      <OwnProgress liftId={liftId} />
    </Screen>
  );
}
