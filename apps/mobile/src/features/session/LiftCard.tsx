import {
  formatLoad,
  isWorkingSet,
  liftOf,
  nameWithVariation,
  testSecondsOf,
  type CoachState,
  type LiftId,
  type Session,
  type Target,
} from '@rung/domain';
import { Button, Card, Stats, Text, useIsShortScreen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { statsOf } from '@/features/formats/statsOf';
import { LoadBell } from '@/features/lifts/LoadBell';
import { LiftNote, LiftNoteSheet } from '@/features/notes/LiftNote';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describePerformance } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { ChangeLiftSheet } from './ChangeLiftSheet';
import type { LiftStageProps } from './stages/liftStage';

function describeLastTime({ records, profile }: CoachState, liftId: LiftId): string {
  const last = records[liftId]?.recent.at(-1);
  if (!last) return t(records[liftId] ? 'formats.test.onlyTested' : 'session.firstTime');
  return t('session.lastTime', { what: describePerformance(liftId, last, profile.unit) });
}

function describePlace({ targets }: Session, target: Target | null): string {
  if (!target) return t('session.offPlan');
  // A lift shares its place with the variant that it was swapped for.
  const places = [...new Set(targets.map(({ programLiftId }) => programLiftId))];
  return t('session.place', {
    number: places.indexOf(target.programLiftId) + 1,
    total: places.length,
  });
}

type LiftCardProps = Pick<LiftStageProps, 'open' | 'lift'> & { loadKg: number };

export function LiftCard({ open, lift, loadKg }: LiftCardProps): ReactNode {
  const { liftId, target } = lift;
  const { sides } = liftOf(liftId);
  const navigation = useStackNavigation();
  const isShortScreen = useIsShortScreen();
  const coach = useCoachState();
  const { records, liftNotes } = coach;
  const { unit } = coach.profile;
  const [sheet, setSheet] = useState<'change' | 'note' | null>(null);
  const close = (): void => setSheet(null);
  const hasNote = Boolean(liftNotes[liftId]);
  const isFirstSetEver = Object.keys(records).length === 0 && !open.session.sets.some(isWorkingSet);

  return (
    <>
      <Card isHero>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="small" tone="quiet">
              {joinWithDots(
                describePlace(open.session, target),
                loadKg > 0 && formatLoad(liftId, loadKg, unit),
                sides === 2 && testSecondsOf(target) === null && t('session.eachSide'),
              )}
            </Text>
            <Text role="heading" variant={isShortScreen ? 'heading' : 'title'}>
              {nameWithVariation(coach, liftId, target?.variation)}
            </Text>
          </View>
          <LoadBell liftId={liftId} loadKg={loadKg} unit={unit} height={isShortScreen ? 48 : 60} />
        </View>
        {target && <Stats stats={statsOf(target)} />}
        {isFirstSetEver ? (
          <Text>{t('session.whatEffortIs')}</Text>
        ) : (
          <Text variant="small" tone="quiet">
            {describeLastTime(coach, liftId)}
          </Text>
        )}
        <View className="-my-3 flex-row flex-wrap justify-between gap-x-2">
          <Button
            label={t('session.guide')}
            variant="link"
            onPress={() => navigation.navigate('LiftGuide', { liftId })}
          />
          {!hasNote && !isFirstSetEver && (
            <Button label={t('notes.short')} variant="link" onPress={() => setSheet('note')} />
          )}
          <Button
            label={t('session.change.open')}
            variant="link"
            onPress={() => setSheet('change')}
          />
        </View>
      </Card>
      {hasNote && <LiftNote liftId={liftId} lines={3} />}
      {sheet === 'note' && <LiftNoteSheet liftId={liftId} onClose={close} />}
      {sheet === 'change' && <ChangeLiftSheet session={open.session} lift={lift} onClose={close} />}
    </>
  );
}
