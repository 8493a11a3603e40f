import { toCalendarDate } from '@thrum/core/assessment';
import {
  assertPatientListSize,
  PatientListError,
  planImport,
  readTable,
  type ColumnMatches,
  type ImportAnswers,
  type ImportPlan,
  type ImportQuestion,
  type Table,
} from '@thrum/core/patientImport';
import { useState } from 'react';
import { logError } from '@/services/diagnostics/log';
import { waitForMs } from '@/services/waitForMs';
import { describeSaveError } from '@/store/api';
import { useAccount, useServices } from '@/store/contexts';

/** Lets the spinner draw before work that blocks the JavaScript thread. */
const PAINT_DELAY_MS = 32;

interface ImportSource {
  fileName: string;
  table: Table;
  matches: ColumnMatches;
}

type ImportStep =
  | { name: 'columns' }
  | { name: 'question'; question: ImportQuestion; answers: ImportAnswers }
  | { name: 'preview'; plan: ImportPlan }
  | { name: 'importing'; plan: ImportPlan; storedCount: number }
  | { name: 'done'; plan: ImportPlan };

export interface PatientImport {
  /** Null until a file has been read. */
  source: ImportSource | null;
  step: ImportStep;
  isBusy: boolean;
  errorMessage: string | null;
  chooseFile: () => Promise<void>;
  setMatches: (matches: ColumnMatches) => void;
  /** Goes to the next question, or to the preview when none remains. */
  previewImport: (answers: ImportAnswers) => Promise<void>;
  returnToColumns: () => void;
  runImport: (plan: ImportPlan) => Promise<void>;
}

export function countChanges({ additions, updates }: ImportPlan): number {
  return additions.length + updates.length;
}

export function usePatientImport(): PatientImport {
  const { documentPicker } = useServices();
  const { patients } = useAccount().repositories;
  const [source, setSource] = useState<ImportSource | null>(null);
  const [step, setStep] = useState<ImportStep>({ name: 'columns' });
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runTask(task: () => Promise<void>): Promise<void> {
    setErrorMessage(null);
    setIsBusy(true);
    try {
      await task();
    } catch (error) {
      const isExplained = error instanceof PatientListError;
      if (!isExplained) logError('read patient list', error);
      setErrorMessage(isExplained ? error.message : 'Couldn’t read the file. Please try again.');
    }
    setIsBusy(false);
  }

  async function readFile(): Promise<void> {
    const file = await documentPicker.pickCsvFile(assertPatientListSize);
    if (file === null) return;
    const table = readTable(file.bytes);
    setSource({ fileName: file.name, table, matches: table.suggestedMatches });
    setStep({ name: 'columns' });
  }

  async function planStep(answers: ImportAnswers): Promise<void> {
    if (source === null) return;
    const [rows] = await Promise.all([patients.listAllPatients(), waitForMs(PAINT_DELAY_MS)]);
    const storedDogs = rows.map(({ patient, summary }) => ({
      patient,
      lastWeightKg: summary.lastWeightKg,
    }));
    const result = planImport({
      ...source,
      answers,
      storedDogs,
      today: toCalendarDate(new Date()),
    });
    setStep(
      'plan' in result ? { name: 'preview', ...result } : { name: 'question', ...result, answers },
    );
  }

  async function runImport(plan: ImportPlan): Promise<void> {
    let savedCount = 0;
    function reportProgress(storedCount: number): void {
      savedCount = storedCount;
      setStep({ name: 'importing', plan, storedCount });
    }
    const entries = [
      ...plan.additions.map((fields) => ({ fields })),
      ...plan.updates.map(({ patient, edit }) => ({ patientId: patient.id, edit })),
    ];
    reportProgress(0);
    try {
      await patients.importPatients(entries, reportProgress);
      setStep({ name: 'done', plan });
    } catch (error) {
      logError('import patients', error);
      // The plan is stale once a part of it is stored, so the next attempt plans again.
      setStep({ name: 'columns' });
      setErrorMessage(
        savedCount === 0
          ? describeSaveError(error)
          : `The import stopped after ${savedCount} of ${entries.length} dogs. Check that the phone has free storage, then import again to add the rest.`,
      );
    }
  }

  return {
    source,
    step,
    isBusy,
    errorMessage,
    chooseFile: () => runTask(readFile),
    setMatches: (matches) => setSource(source && { ...source, matches }),
    previewImport: (answers) => runTask(() => planStep(answers)),
    returnToColumns: () => setStep({ name: 'columns' }),
    runImport,
  };
}
