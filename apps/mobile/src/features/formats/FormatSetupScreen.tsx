import {
  FORMAT_SETTINGS,
  formatLimitsOf,
  targetOfPlan,
  type FormatKind,
  type FormatPlan,
  type FormatSetting,
} from '@rung/domain';
import { Banner, Button, Card, Intro, Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { formatObstacle, startFormat } from '@/application/session/offPlanFormats';
import { StepperField, stepsOf } from '@/components/forms/StepperField';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { useClock } from '@/hooks/useClock';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { FieldLine } from './FieldLine';
import { FormatLiftPicker } from './FormatLiftPicker';
import { LoadLine } from './LoadLine';
import { PlanCard } from './PlanCard';
import { RecordToBeat } from './RecordToBeat';
import { useFormatForm } from './useFormatForm';

const STEPS: Record<FormatSetting, number> = { reps: 1, rounds: 1, workS: 5, restS: 5, minutes: 1 };

function wordsFor(kind: FormatKind, setting: FormatSetting): FormatSetting | 'topRung' | 'ladders' {
  if (kind === 'rep_ladder' && setting === 'reps') return 'topRung';
  return kind === 'rep_ladder' && setting === 'rounds' ? 'ladders' : setting;
}

export function FormatSetupScreen({ route, navigation }: ScreenProps<'FormatSetup'>): ReactNode {
  const nameOf = useLiftName();
  const { kind } = route.params;
  const run = useRunAction();
  const { control, liftId, plan, hasChanges, changeLift, submit } = useFormatForm(kind);
  // As it was before this screen started anything, so that no warning shows while it slides away.
  const [open] = useState(useTraining(state => state.open));
  const obstacle = useClock(now => formatObstacle(open, liftId, now) ?? false);
  const [isPicking, setIsPicking] = useState(false);
  const target = plan && targetOfPlan(plan);

  const start = (valid: FormatPlan): void =>
    run(context => {
      startFormat(context, valid);
      navigation.popTo('Session');
    });

  if (isPicking) {
    return <FormatLiftPicker kind={kind} onPick={changeLift} onClose={() => setIsPicking(false)} />;
  }

  const footer = obstacle ? (
    <Button label={t('session.backTo')} onPress={() => navigation.popTo('Session')} />
  ) : (
    <Button label={t('formats.setup.start')} icon="play" onPress={() => submit(start)} />
  );

  return (
    <Screen header={<Header />} footer={footer}>
      <Intro title={t(`formats.kinds.${kind}.name`)} text={t(`formats.kinds.${kind}.how`)} />
      {obstacle && (
        <Banner
          tone="caution"
          message={t(`formats.setup.obstacles.${obstacle}`, { lift: nameOf(liftId) })}
        />
      )}
      <PlanCard liftId={liftId} target={target} onChangeLift={() => setIsPicking(true)} />
      {target && <RecordToBeat target={target} loadKg={target.loadKg} />}
      <Card>
        {FORMAT_SETTINGS[kind].map(setting => {
          const words = wordsFor(kind, setting);
          return (
            <FieldLine key={setting} name={t(`formats.setup.fields.${words}.name`)}>
              <StepperField
                control={control}
                name={setting}
                label={t(`formats.setup.fields.${words}.name`)}
                unit={t(`formats.setup.fields.${words}.unit`)}
                stepFrom={stepsOf(STEPS[setting], formatLimitsOf(kind)[setting])}
              />
            </FieldLine>
          );
        })}
        <LoadLine control={control} name="loadKg" liftId={liftId} />
      </Card>
      <LeaveGuard hasChanges={hasChanges} />
    </Screen>
  );
}
