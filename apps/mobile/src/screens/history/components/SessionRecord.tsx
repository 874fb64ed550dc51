import { explainLift, groupBy, isDecided, LIFTS, type LogChanges } from '@rung/domain';
import { Banner, Intro, List, Row } from '@rung/ui';
import { Fragment, type ReactNode } from 'react';
import type { UserContext } from '@/application/context';
import { ZoneCard } from '@/components/cardio/ZoneCard';
import { Direction } from '@/components/lifts/Direction';
import { ReportStats } from '@/components/reports/ReportStats';
import { RetestCards } from '@/components/reports/RetestCards';
import type { PastSession } from '@/data/local/history';
import { SessionRead } from '@/features/coach/SessionRead';
import { ShareButton } from '@/features/groups/ShareButton';
import { LogRow } from '@/features/sets/LogRow';
import { useStack } from '@/hooks/useStack';
import { useProfile, useToday } from '@/hooks/useUser';
import { useWaiting } from '@/hooks/useWaiting';
import { t } from '@/i18n';
import { nameReport } from '@/i18n/describe';
import { dotted, formatDay } from '@/i18n/format';

type SessionRecordProps = PastSession & {
  onCorrect: (user: UserContext, changes: LogChanges) => void;
};

export function SessionRecord({ session, report, onCorrect }: SessionRecordProps): ReactNode {
  const stack = useStack();
  const today = useToday();
  const profile = useProfile();
  const refusal = useWaiting().refusals.get(session.id);
  const readiness =
    report.readiness !== null && t('history.readiness', { score: report.readiness });

  return (
    <>
      <Intro title={nameReport(report)} text={dotted(formatDay(report.date, today), readiness)} />
      {refusal !== undefined && <Banner message={t('history.refused', { refusal })} />}
      <ReportStats report={report} />
      <SessionRead sessionId={session.id} isAutomatic={false} />
      <ShareButton sessionId={session.id} />
      {report.retest && <RetestCards rows={report.retest} />}
      {[...groupBy(session.sets, set => set.liftId)].map(([liftId, sets]) => {
        const decided = report.lifts.filter(isDecided).find(lift => lift.liftId === liftId);
        return (
          <List key={liftId}>
            <Row
              isHighlighted
              title={LIFTS[liftId].name}
              detail={decided ? explainLift(decided, report, profile) : t('session.offPlan')}
              trailing={decided && <Direction of={decided.outcome.decision} />}
              onPress={() => stack.navigate('LiftGuide', { liftId })}
            />
            {sets.map(set => (
              <LogRow key={set.id} log={set} onCorrect={onCorrect} />
            ))}
          </List>
        );
      })}
      {session.cardio.map(log => (
        <Fragment key={log.id}>
          <List>
            <LogRow log={log} onCorrect={onCorrect} />
          </List>
          <ZoneCard {...log} />
        </Fragment>
      ))}
    </>
  );
}
