import { formatWeight, fromKg, liftOf, LIMITS, startingLoad, type Target } from '@rung/domain';
import { Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { setFirstBarbellLoad } from '@/application/session/lifts';
import { NumberForm } from '@/components/forms/NumberForm';
import { typedWeight } from '@/components/forms/typedNumbers';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { Agenda } from '../Agenda';
import { SessionHeader } from '../SessionHeader';
import type { LiftStageProps } from './liftStage';

type FirstWeightProps = LiftStageProps & { target: Target };

export function FirstWeight({ open, agenda, lift, target }: FirstWeightProps): ReactNode {
  const nameOf = useLiftName();
  const run = useRunAction();
  const profile = useProfile();
  const { unit } = profile;
  const bar = formatWeight(startingLoad(target.liftId, profile) ?? 0, unit);
  const load = liftOf(target.liftId).loadClass === 'barbell' ? 'barbell' : 'weight';
  return (
    <Screen header={<SessionHeader open={open} />}>
      <Intro title={nameOf(target.liftId)} text={t(`session.firstWeight.${load}.text`, { bar })} />
      <NumberForm
        label={t(`session.firstWeight.${load}.label`, { unit })}
        initial={fromKg(target.loadKg, unit)}
        schema={typedWeight(LIMITS.bellKg, unit, [target.loadKg])}
        submitLabel={t('session.firstWeight.use')}
        onSubmit={loadKg => run(context => setFirstBarbellLoad(context, target, loadKg))}
      />
      <Agenda open={open} lifts={agenda.filter(other => other !== lift)} />
    </Screen>
  );
}
