import { isNewBest, type LiftReport, type Report } from '@rung/domain';
import { Icon, List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { LiftResult } from './LiftResult';

type LiftResultsProps = { report: Report };

/** Leads with the lifts that have news, and folds the rest. */
export function LiftResults({ report }: LiftResultsProps): ReactNode {
  const { records } = useCoachState();
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (report.lifts.length === 0) return null;

  const hasNews = ({ liftId, outcome, performance }: LiftReport): boolean =>
    outcome?.change !== 'none' || isNewBest(records[liftId], performance);
  const changed = report.lifts.filter(hasNews);
  const unchanged = report.lifts.filter(lift => !hasNews(lift));
  const isFolded = !isUnfolded && changed.length > 0 && unchanged.length > 0;

  return (
    <List>
      {(isFolded ? changed : [...changed, ...unchanged]).map(lift => (
        <LiftResult key={lift.liftId} lift={lift} report={report} />
      ))}
      {isFolded && (
        <Row
          tone="quiet"
          title={t('summary.unchanged', { count: unchanged.length })}
          trailing={<Icon name="chevron-down" tone="quiet" size={18} />}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </List>
  );
}
