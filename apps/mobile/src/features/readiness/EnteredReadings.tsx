import { isEnteredByUser, roundTo } from '@rung/domain';
import { IconButton, List, Row, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { clearReading } from '@/application/readiness';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

const ENTERED_SIGNALS = ['sleep', 'restingHeartRate'] as const;

/** What the user typed or measured today, each with a way to take it back. */
export function EnteredReadings(): ReactNode {
  const today = useToday();
  const history = useTraining(state => state.history);
  const [clearing, setClearing] = useState<(typeof ENTERED_SIGNALS)[number] | null>(null);

  const [day] = history.readinessDays(today, today);
  const entered = ENTERED_SIGNALS.flatMap(signal => {
    const reading = day?.[signal];
    return reading && isEnteredByUser(reading) ? { signal, value: roundTo(reading.value, 1) } : [];
  });
  if (entered.length === 0) return null;

  return (
    <Section title={t('readiness.entered.title')}>
      <List>
        {entered.map(({ signal, value }) => (
          <Row
            key={signal}
            title={t(`readiness.entered.${signal}.name`, { value })}
            detail={t(`readiness.entered.${signal}.detail`)}
            trailing={
              <IconButton
                icon="trash"
                label={t(`readiness.entered.${signal}.clear`)}
                onPress={() => setClearing(signal)}
              />
            }
          />
        ))}
      </List>
      {clearing && (
        <ConfirmSheet
          title={t(`readiness.entered.${clearing}.question`)}
          text={t('readiness.entered.clearText')}
          confirmLabel={t('readiness.entered.clear')}
          isDestructive
          onConfirm={context => clearReading(context, clearing)}
          onClose={() => setClearing(null)}
        />
      )}
    </Section>
  );
}
