import { useRef, useState } from 'react';
import { describeError } from '@/application/errors';
import type { ProgressOptions } from '@/application/import/byMonth';
import { ImportError } from '@/application/import/importError';
import { undoImport } from '@/application/import/pastImports';
import { defaultAnswers, planImport } from '@/application/import/plan';
import { readImportFile } from '@/application/import/read';
import { storeImport } from '@/application/import/store';
import { notify, notifyError } from '@/application/notices';
import { useRunAction } from '@/hooks/useRunAction';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ImportAnswers, ImportFile, ImportPlan } from '@/types/import';

export type Task = 'reading' | 'planning' | 'storing' | 'undoing';

type PreviewStep = {
  kind: 'preview';
  file: ImportFile;
  answers: ImportAnswers;
  plan: ImportPlan;
  isUpdating: boolean;
};

type ImportStep =
  | { kind: 'start'; error?: string }
  | { kind: 'working'; task: Task; share: number }
  | { kind: 'ask_unit'; file: ImportFile; answers: Partial<ImportAnswers> }
  | { kind: 'ask_date_order'; file: ImportFile; answers: Partial<ImportAnswers>; date: string }
  | PreviewStep
  | { kind: 'done'; sessionCount: number };

type ImportFlow = {
  step: ImportStep;
  chooseFile: () => void;
  answer: (file: ImportFile, answers: Partial<ImportAnswers>) => void;
  revise: (preview: PreviewStep, changes: Partial<ImportAnswers>) => void;
  store: (plan: ImportPlan) => void;
  stop: () => void;
  undo: (importId: string) => void;
};

export function useImport(): ImportFlow {
  const context = useUserContext();
  const run = useRunAction();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const running = useRef<AbortController | null>(null);

  function startTask(task: Task): ProgressOptions {
    running.current = new AbortController();
    const onProgress = (share: number): void => setStep({ kind: 'working', task, share });
    onProgress(0);
    return { onProgress, signal: running.current.signal };
  }

  function goTo(work: () => Promise<ImportStep>): void {
    work().then(setStep, (error: unknown) => {
      context.services.reportError(error);
      if (error instanceof ImportError) return setStep({ kind: 'start', error: error.message });
      // A notice, because the user may have left this screen while it worked.
      notifyError(context, describeError(error));
      setStep({ kind: 'start' });
    });
  }

  /** Asks what the file leaves open, and then shows what it holds. */
  async function stepFor(file: ImportFile, given: Partial<ImportAnswers>): Promise<ImportStep> {
    const { needsUnit, dates } = file;
    if (needsUnit && !given.unit) return { kind: 'ask_unit', file, answers: given };
    if ('ambiguous' in dates && !given.dateOrder) {
      return { kind: 'ask_date_order', file, answers: given, date: dates.ambiguous };
    }
    const answers = { ...defaultAnswers(file), ...given };
    const plan = await planImport(context, file, answers, startTask('planning').onProgress);
    return { kind: 'preview', file, answers, plan, isUpdating: false };
  }

  return {
    step,
    chooseFile: () =>
      run(async ({ services }) => {
        const picked = await services.pickFile();
        if (!picked) return;
        goTo(async () =>
          stepFor(await readImportFile(picked, startTask('reading').onProgress), {}),
        );
      }),
    answer: (file, answers) => goTo(() => stepFor(file, answers)),
    revise: (preview, changes) =>
      run(async () => {
        const answers = { ...preview.answers, ...changes };
        const updating = { ...preview, answers, isUpdating: true };
        setStep(updating);
        const plan = await planImport(context, preview.file, answers).catch((error: unknown) => {
          setStep({ kind: 'start' });
          throw error;
        });
        // The user may have changed another answer meanwhile.
        setStep(shown => (shown === updating ? { ...updating, plan, isUpdating: false } : shown));
      }),
    store: plan =>
      goTo(async () => {
        const isComplete = await storeImport(context, plan, startTask('storing'));
        if (isComplete) return { kind: 'done', sessionCount: plan.sessions.length };
        notify(context, t('importing.done.stopped'));
        return { kind: 'start' };
      }),
    stop: () => running.current?.abort(),
    undo: importId =>
      goTo(async () => {
        await undoImport(context, importId, startTask('undoing'));
        notify(context, t('importing.past.undone'));
        return { kind: 'start' };
      }),
  };
}
