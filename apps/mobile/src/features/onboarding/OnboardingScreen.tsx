import { useFocusEffect } from '@react-navigation/native';
import { Button, Intro, Screen, StepBar } from '@rung/ui';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, View } from 'react-native';
import { completeOnboarding } from '@/application/choices';
import { Header } from '@/components/Header';
import { SignOutSheet } from '@/features/account/SignOutSheet';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import { isAnswered, pagesFor, profileOf, type Answers } from './answers';
import { Question } from './Question';

export function OnboardingScreen(): ReactNode {
  const run = useRunAction();
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Answers>({});
  const [isLeaving, setIsLeaving] = useState(false);
  const pages = pagesFor(answers);
  const page = pages[index] ?? 'plan';

  useFocusEffect(
    useCallback(() => {
      if (index === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIndex(index - 1);
        return true;
      });
      return () => subscription.remove();
    }, [index]),
  );

  const header = (
    <Header onBack={() => (index === 0 ? setIsLeaving(true) : setIndex(index - 1))}>
      <View accessible aria-label={t('onboarding.step', { step: index + 1, steps: pages.length })}>
        <StepBar steps={pages.length} filled={index + 1} />
      </View>
    </Header>
  );
  const footer =
    page === 'plan' ? (
      <Button
        label={t('onboarding.begin')}
        onPress={() => run(context => completeOnboarding(context, profileOf(answers)))}
      />
    ) : (
      <Button
        label={t('common.continue')}
        isDisabled={!isAnswered(page, answers)}
        onPress={() => setIndex(index + 1)}
      />
    );

  return (
    <Screen key={page} header={header} footer={footer}>
      <Intro title={t(`onboarding.${page}.title`)} text={t(`onboarding.${page}.text`)} />
      <Question
        page={page}
        answers={answers}
        onAnswer={answer => setAnswers({ ...answers, ...answer })}
      />
      {isLeaving && <SignOutSheet onClose={() => setIsLeaving(false)} />}
    </Screen>
  );
}
