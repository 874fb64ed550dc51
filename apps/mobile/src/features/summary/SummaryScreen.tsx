import { explainSession, isDecided } from '@rung/domain';
import { Button, Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SessionRead } from '@/features/coach/SessionRead';
import { ShareButton } from '@/features/groups/ShareButton';
import { Direction } from '@/features/lifts/Direction';
import { useProfile, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameReport } from '@/i18n/describe';
import type { ScreenProps } from '@/routes';
import { CardioCard } from './CardioCard';
import { LiftResult } from './LiftResult';
import { NextProgram } from './NextProgram';
import { Offers } from './Offers';
import { ReportStats } from './ReportStats';
import { RetestCards } from './RetestCards';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactNode {
  const profile = useProfile();
  const report = useTraining(({ history }) => history).pastSession(route.params.sessionId)?.report;
  const footer = <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
  if (!report) {
    return (
      <Screen footer={footer}>
        <Intro title={t('history.gone')} />
      </Screen>
    );
  }

  const isJudged = report.lifts.some(isDecided);
  const title = isJudged
    ? t(`summary.titles.${report.retest ? 'retest' : report.decision}`)
    : t('summary.logged', { what: nameReport(report) });

  return (
    <Screen footer={footer}>
      <View className="gap-1 pt-3">
        {isJudged && <Direction of={report.decision} />}
        <Intro title={title} text={explainSession(report, profile)} />
      </View>
      <ReportStats report={report} />
      {report.retest && <RetestCards rows={report.retest} />}
      {report.retest && report.plan && (
        <NextProgram programId={report.plan.programId} retest={report.retest} />
      )}
      <Offers report={report} />
      {report.lifts.map(lift => (
        <LiftResult key={lift.liftId} lift={lift} report={report} />
      ))}
      {report.cardio.map(log => (
        <CardioCard key={log.id} log={log} />
      ))}
      <SessionRead sessionId={report.sessionId} isAutomatic={isJudged} />
      <ShareButton sessionId={report.sessionId} />
    </Screen>
  );
}
