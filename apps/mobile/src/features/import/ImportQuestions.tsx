import { formatDayAndMonth, UNITS, type Unit } from '@rung/domain';
import { Intro, List, Row, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { parseClockTime } from '@/application/import/read/dates';
import { storableName } from '@/application/import/text';
import { Header } from '@/components/Header';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { DATE_ORDERS, type DateOrder, type ImportFile } from '@/types/import';

type UnitQuestionProps = { file: ImportFile; onAnswer: (unit: Unit) => void };

export function UnitQuestion({
  file: { source, workouts },
  onAnswer,
}: UnitQuestionProps): ReactNode {
  const example = workouts.at(-1)?.rows.find(({ weight, unit }) => weight > 0 && unit === null);
  return (
    <Screen header={<Header />}>
      <Intro
        title={t('importing.unit.title')}
        text={t('importing.unit.text', { source: t(`importing.sources.${source}`) })}
      />
      <List>
        {UNITS.map(unit => (
          <Row
            key={unit}
            title={t(`importing.unit.${unit}`)}
            detail={
              example && joinWithDots(storableName(example.name), `${example.weight} ${unit}`)
            }
            onPress={() => onAnswer(unit)}
          />
        ))}
      </List>
    </Screen>
  );
}

type DateOrderQuestionProps = { date: string; onAnswer: (order: DateOrder) => void };

export function DateOrderQuestion({ date, onAnswer }: DateOrderQuestionProps): ReactNode {
  const today = useToday();
  function readAs(order: DateOrder): string | undefined {
    const time = parseClockTime(date, order);
    return time ? formatDayAndMonth(time.date, today, 'long') : undefined;
  }

  return (
    <Screen header={<Header />}>
      <Intro
        title={t('importing.dateOrder.title', { date })}
        text={t('importing.dateOrder.text')}
      />
      <List>
        {DATE_ORDERS.map(order => (
          <Row
            key={order}
            title={t(`importing.dateOrder.${order}`)}
            value={readAs(order)}
            onPress={() => onAnswer(order)}
          />
        ))}
      </List>
    </Screen>
  );
}
