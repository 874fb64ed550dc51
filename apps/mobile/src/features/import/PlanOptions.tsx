import { formatWeight, UNITS } from '@rung/domain';
import { List, Row, Segments, Toggle } from '@rung/ui';
import type { ReactNode } from 'react';
import { useProfile, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import {
  DATE_ORDERS,
  type BellSuggestion,
  type ImportAnswers,
  type ImportFile,
} from '@/types/import';

type AnswerSegmentsProps = {
  file: ImportFile;
  answers: ImportAnswers;
  onAnswer: (changes: Partial<ImportAnswers>) => void;
};

/** What the user was asked about the file, for them to change. */
export function AnswerSegments({ file, answers, onAnswer }: AnswerSegmentsProps): ReactNode {
  return (
    <>
      {file.needsUnit && (
        <Segments
          label={t('importing.unit.label')}
          values={UNITS}
          selected={answers.unit}
          labelOf={unit => t(`importing.unit.${unit}`)}
          onSelect={unit => onAnswer({ unit })}
        />
      )}
      {'ambiguous' in file.dates && (
        <Segments
          label={t('importing.dateOrder.label')}
          values={DATE_ORDERS}
          selected={answers.dateOrder}
          labelOf={order => t(`importing.dateOrder.${order}`)}
          onSelect={dateOrder => onAnswer({ dateOrder })}
        />
      )}
    </>
  );
}

type BellOfferProps = {
  bells: BellSuggestion[];
  isTaken: boolean;
  onChange: (isTaken: boolean) => void;
};

export function BellOffer({ bells, isTaken, onChange }: BellOfferProps): ReactNode {
  const today = useToday();
  const { unit } = useProfile();
  const title = t('importing.bells.title');
  const proofs = bells.map(({ lift, loadKg, reps, date }) =>
    t('importing.bells.proof', {
      lift: t(`importing.bells.${lift}`),
      load: formatWeight(loadKg, unit),
      reps,
      date: formatDate(date, today),
    }),
  );
  return (
    <List>
      <Row
        title={title}
        detail={proofs.join('\n')}
        trailing={<Toggle label={title} isOn={isTaken} onChange={onChange} />}
      />
    </List>
  );
}
