import { explainLift, isDecided, nameWithVariation, targetOf } from '@rung/domain';
import { Banner, Intro, List, Row } from '@rung/ui';
import { Fragment, type ReactNode } from 'react';
import { ZoneCard } from '@/features/cardio/ZoneCard';
import { SessionRead } from '@/features/coach/SessionRead';
import { ShareButton } from '@/features/groups/ShareButton';
import { DirectionLabel } from '@/features/lifts/DirectionLabel';
import { SessionNote } from '@/features/notes/SessionNote';
import { LogRow, type CardioMove, type Correction } from '@/features/sets/LogRow';
import { SetList } from '@/features/sets/SetList';
import { ReportStats } from '@/features/summary/ReportStats';
import { RetestCards } from '@/features/summary/RetestCards';
import { usePendingChanges } from '@/hooks/usePendingChanges';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameReport } from '@/i18n/describe';
import { formatDay, joinWithDots } from '@/i18n/format';
import type { PastSession } from '@/types/history';

type SessionRecordProps = PastSession & {
  onCorrect: Correction;
  onMove: CardioMove;
};

export function SessionRecord({
  session,
  report,
  onCorrect,
  onMove,
}: SessionRecordProps): ReactNode {
  const coach = useCoachState();
  const navigation = useStackNavigation();
  const today = useToday();
  const isRejected = usePendingChanges().rejectedIds.includes(session.id);
  const imported = session.importId && t('importing.imported');
  const readiness =
    report.readiness !== null && t('history.readiness', { score: report.readiness });

  return (
    <>
      <Intro
        title={nameReport(report)}
        text={joinWithDots(formatDay(report.date, today), readiness, imported)}
      />
      {isRejected && <Banner message={t('history.refused')} />}
      <ReportStats report={report} />
      <SessionNote session={session} />
      <SessionRead sessionId={session.id} isAutomatic={false} />
      {!session.importId && <ShareButton sessionId={session.id} />}
      {report.retest && <RetestCards rows={report.retest} />}
      {[...new Set(session.sets.map(set => set.liftId))].map(liftId => {
        const decided = report.lifts.filter(isDecided).find(lift => lift.liftId === liftId);
        return (
          <SetList
            key={liftId}
            session={session}
            liftId={liftId}
            onCorrect={onCorrect}
            header={
              <Row
                isHighlighted
                title={nameWithVariation(coach, liftId, targetOf(session, liftId)?.variation)}
                detail={
                  decided
                    ? explainLift(decided, report, coach.profile)
                    : (imported ?? t('session.offPlan'))
                }
                trailing={decided && <DirectionLabel of={decided.outcome.decision} />}
                onPress={() => navigation.navigate('LiftGuide', { liftId })}
              />
            }
          />
        );
      })}
      {session.cardio.map(log => (
        <Fragment key={log.id}>
          <List>
            <LogRow session={session} log={log} onMove={onMove} onCorrect={onCorrect} />
          </List>
          <ZoneCard {...log} />
        </Fragment>
      ))}
    </>
  );
}
