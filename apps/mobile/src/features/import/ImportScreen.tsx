import type { ReactNode } from 'react';
import { ImportDone } from './ImportDone';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { DateOrderQuestion, UnitQuestion } from './ImportQuestions';
import { ImportStart } from './ImportStart';
import { useImport } from './useImport';

export function ImportScreen(): ReactNode {
  const { step, chooseFile, answer, revise, store, stop, undo } = useImport();

  switch (step.kind) {
    case 'start':
      return <ImportStart error={step.error} onChooseFile={chooseFile} onUndo={undo} />;
    case 'working':
      return <ImportProgress {...step} onStop={step.task === 'storing' ? stop : undefined} />;
    case 'ask_unit':
      return (
        <UnitQuestion
          file={step.file}
          onAnswer={unit => answer(step.file, { ...step.answers, unit })}
        />
      );
    case 'ask_date_order':
      return (
        <DateOrderQuestion
          date={step.date}
          onAnswer={dateOrder => answer(step.file, { ...step.answers, dateOrder })}
        />
      );
    case 'preview':
      return (
        <ImportPreview
          {...step}
          onAnswer={changes => revise(step, changes)}
          onChooseFile={chooseFile}
          onImport={store}
        />
      );
    case 'done':
      return <ImportDone sessionCount={step.sessionCount} />;
  }
}
