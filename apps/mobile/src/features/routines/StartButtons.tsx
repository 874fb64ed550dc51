import type { Routine, Today } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { startWithoutEasingBack } from '@/application/session/start';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { useStartRoutine } from './useStartRoutine';

type StartButtonsProps = { routine: Routine; plan: Today };

export function StartButtons({
  routine,
  plan: { afterBreak, targets },
}: StartButtonsProps): ReactNode {
  const start = useStartRoutine(routine);
  const startInFull = useStartRoutine(routine, startWithoutEasingBack);
  const isOpen = useTraining(({ open }) => open?.session.routine?.id === routine.id);

  if (isOpen) return <Button label={t('home.resume')} icon="play" onPress={start} />;
  if (!afterBreak || targets.length === 0) {
    return (
      <Button
        label={t('routines.start')}
        icon="play"
        isDisabled={targets.length === 0}
        onPress={start}
      />
    );
  }
  return (
    <>
      <Text variant="small" tone="quiet" maxFontSizeMultiplier={1.3}>
        {t(`home.easeBack.${afterBreak.goLighter ? 'lighter' : 'restart'}`, {
          daysAway: afterBreak.daysAway,
        })}
      </Text>
      <Button label={t('home.easeBack.accept')} icon="play" onPress={start} />
      <Button
        label={t('home.actions.full_session.alternative')}
        variant="link"
        onPress={startInFull}
      />
    </>
  );
}
