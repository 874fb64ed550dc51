import { zodResolver } from '@hookform/resolvers/zod';
import {
  CARDIO_INTERVAL_LIMITS as LIMITS,
  formatLength,
  scheduledSeconds,
  suggestedCardioIntervals,
  WORK_ZONES,
} from '@rung/domain';
import { Button, Card, Intro, Screen, Section, Segments, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { startLiveCardio } from '@/application/cardio/live';
import { changePreferences } from '@/application/preferences';
import { StepperField, stepsOf } from '@/components/forms/StepperField';
import { typedWhole } from '@/components/forms/typedNumbers';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { FieldLine } from '@/features/formats/FieldLine';
import { useRunAction } from '@/hooks/useRunAction';
import { useProfile, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDuration, joinWithDots } from '@/i18n/format';
import type { ScreenProps } from '@/routes';
import { describeZone } from './describeZone';
import { SportChips } from './SportChips';

const FIELDS = [
  { name: 'sets', step: 1 },
  { name: 'workS', step: 10 },
  { name: 'restS', step: 10 },
  { name: 'warmUpMinutes', step: 1 },
] as const;

const typedTimes = z.object({
  sets: typedWhole(LIMITS.sets),
  workS: typedWhole(LIMITS.workS),
  restS: typedWhole(LIMITS.restS),
  warmUpMinutes: typedWhole(LIMITS.warmUpMinutes),
});
type Times = z.output<typeof typedTimes>;

function describeTimes(times: Times): string {
  const { sets, workS, restS, warmUpMinutes } = times;
  return joinWithDots(
    t('cardio.intervals.summary', { sets, work: formatLength(workS), rest: formatLength(restS) }),
    t('cardio.intervals.length', {
      time: formatDuration(warmUpMinutes * 60 + scheduledSeconds(times)),
    }),
  );
}

export function CardioIntervalsScreen({
  route: { params },
  navigation,
}: ScreenProps<'CardioIntervals'>): ReactNode {
  const run = useRunAction();
  const { level, maxHeartRate } = useProfile();
  const last = useTraining(({ preferences }) => preferences.cardioIntervals);
  const initial = params.intervals ?? last?.intervals ?? suggestedCardioIntervals(level);
  const [modality, setModality] = useState(params.modality ?? last?.modality ?? 'run');
  const [zone, setZone] = useState(initial.zone);

  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(typedTimes),
    defaultValues: {
      sets: String(initial.sets),
      workS: String(initial.workS),
      restS: String(initial.restS),
      warmUpMinutes: String(initial.warmUpMinutes),
    },
  });
  const { isDirty } = useFormState({ control });
  const typed = typedTimes.safeParse(useWatch({ control })).data;

  const start = (times: Times): void =>
    run(context => {
      const intervals = { ...times, zone };
      startLiveCardio(context, modality, params.place, intervals);
      changePreferences(context, { cardioIntervals: { modality, intervals } });
      navigation.replace('LiveCardio');
    });

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={t('cardio.intervals.start')}
          icon="play"
          onPress={() => void handleSubmit(start)()}
        />
      }
    >
      <Intro
        title={t('cardio.intervals.title')}
        text={typed ? describeTimes(typed) : t('cardio.intervals.detail')}
      />
      <SportChips selected={modality} onSelect={setModality} />
      <Card>
        {FIELDS.map(({ name, step }) => (
          <FieldLine key={name} name={t(`cardio.intervals.fields.${name}`)}>
            <StepperField
              control={control}
              name={name}
              label={t(`cardio.intervals.fields.${name}`)}
              unit={t(`cardio.intervals.units.${name}`)}
              stepFrom={stepsOf(step, LIMITS[name])}
            />
          </FieldLine>
        ))}
      </Card>
      <Section title={t('cardio.intervals.zoneToAimFor')}>
        <Segments
          label={t('cardio.intervals.zoneToAimFor')}
          values={WORK_ZONES}
          selected={zone}
          labelOf={option => t('cardio.zone', { zone: option })}
          onSelect={setZone}
        />
        <Text tone="quiet">{describeZone(zone, maxHeartRate)}</Text>
      </Section>
      <LeaveGuard hasChanges={isDirty} />
    </Screen>
  );
}
