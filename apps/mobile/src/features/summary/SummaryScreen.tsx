import { directionOf, explainWhatIsNext, leadingLift, openOffers } from '@rung/domain';
import { Button, Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SessionRead } from '@/features/coach/SessionRead';
import { TestResults } from '@/features/formats/TestResults';
import { ShareButton } from '@/features/groups/ShareButton';
import { DirectionLabel } from '@/features/lifts/DirectionLabel';
import { SessionNote } from '@/features/notes/SessionNote';
import { ChangedLifts } from '@/features/offers/ChangedLifts';
import { OfferList } from '@/features/offers/OfferList';
import { useNewlyChangedLifts } from '@/features/offers/useNewlyChangedLifts';
import { FilmedSets } from '@/features/video/FilmedSets';
import { useCoachState, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameReport } from '@/i18n/describe';
import type { ScreenProps } from '@/routes';
import { CardioCard } from './CardioCard';
import { LeadingLadder } from './LeadingLadder';
import { LiftResults } from './LiftResults';
import { NextProgram } from './NextProgram';
import { ReportStats } from './ReportStats';
import { RetestCards } from './RetestCards';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactNode {
  const coach = useCoachState();
  const changedIds = useNewlyChangedLifts();
  const past = useTraining(({ history }) => history).pastSession(route.params.sessionId);
  const footer = <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
  if (!past) {
    return (
      <Screen footer={footer}>
        <Intro title={t('history.gone')} />
      </Screen>
    );
  }

  const { session, report } = past;
  const leading = leadingLift(report);
  const offers = openOffers(
    coach,
    report.lifts.map(({ liftId }) => liftId),
  );
  const title = leading
    ? t(`summary.titles.${report.retest ? 'retest' : directionOf(leading.outcome)}`)
    : t('summary.logged', { what: nameReport(report) });

  return (
    <Screen footer={footer}>
      <View className="gap-1 pt-3">
        {leading && <DirectionLabel of={report.decision} />}
        <Intro title={title} text={explainWhatIsNext(coach, report)} />
      </View>
      <ReportStats report={report} />
      <TestResults report={report} />
      {report.retest && <RetestCards rows={report.retest} />}
      {report.retest && report.plan && (
        <NextProgram programId={report.plan.programId} retest={report.retest} />
      )}
      <OfferList offers={offers} />
      <ChangedLifts liftIds={changedIds} />
      {leading && !report.retest && offers.length === 0 && <LeadingLadder lift={leading} />}
      <LiftResults report={report} />
      <FilmedSets sessionId={report.sessionId} />
      {report.cardio.map(log => (
        <CardioCard key={log.id} log={log} />
      ))}
      <SessionNote session={session} />
      <SessionRead sessionId={report.sessionId} isAutomatic={leading !== null} />
      <ShareButton sessionId={report.sessionId} />
    </Screen>
  );
}
