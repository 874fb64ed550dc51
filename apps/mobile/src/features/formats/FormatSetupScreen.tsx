import {
  FORMAT_SETTINGS,
  formatLimitsOf,
  liftingSeconds,
  targetOfPlan,
  type FormatKind,
  type FormatPlan,
  type FormatSetting,
  type Target,
  type Unit,
} from '@rung/domain';
import { Banner, Button, Card, Intro, Screen, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatObstacle, startFormat } from '@/application/session/offPlanFormats';
import { StepperField, stepsOf } from '@/components/forms/StepperField';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useClock } from '@/hooks/useClock';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useProfile, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';
import { formatDuration, joinWithDots } from '@/i18n/format';
import type { ScreenProps } from '@/routes';
import { FieldLine } from './FieldLine';
import { FormatLiftSheet } from './FormatLiftSheet';
import { LoadLine } from './LoadLine';
import { RecordToBeat } from './RecordToBeat';
import { useFormatForm } from './useFormatForm';

const STEPS: Record<FormatSetting, number> = { reps: 1, rounds: 1, workS: 5, restS: 5, minutes: 1 };

function wordsFor(kind: FormatKind, setting: FormatSetting): FormatSetting | 'topRung' | 'ladders' {
  if (kind === 'rep_ladder' && setting === 'reps') return 'topRung';
  return kind === 'rep_ladder' && setting === 'rounds' ? 'ladders' : setting;
}

function describeTarget(kind: FormatKind, target: Target, unit: Unit): string {
  return joinWithDots(
    describeDose(target.liftId, target, unit),
    kind !== 'max_reps' && t('lift.about', { time: formatDuration(liftingSeconds([target])) }),
  );
}

export function FormatSetupScreen({ route, navigation }: ScreenProps<'FormatSetup'>): ReactNode {
  const nameOf = useLiftName();
  const { kind } = route.params;
  const run = useRunAction();
  const { unit } = useProfile();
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
      <Card isHero>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="heading">{nameOf(liftId)}</Text>
            <Text tone="quiet">
              {target ? describeTarget(kind, target, unit) : t('formats.setup.checkNumbers')}
            </Text>
          </View>
          {target && <LoadBell liftId={liftId} loadKg={target.loadKg} unit={unit} height={60} />}
        </View>
        <Button
          label={t('formats.setup.changeLift')}
          variant="link"
          className="-my-3 self-start"
          onPress={() => setIsPicking(true)}
        />
      </Card>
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
      {isPicking && (
        <FormatLiftSheet
          kind={kind}
          onPick={picked => {
            changeLift(picked);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
