import { addToDate, getRecheckOffer, type VisitAssessment } from '@thrum/core/assessment';
import type { RecheckEntry } from '@thrum/core/records';

/** A visit in this last part of a recheck's interval is taken to be that recheck, held early. */
const EARLY_RECHECK_FRACTION = 0.25;

export type RecheckChoice = Pick<RecheckEntry, 'dueDate' | 'isAwaitingImaging'>;

function getRecordedChoice({ history }: VisitAssessment): RecheckChoice {
  return {
    dueDate: history.recheckDueDate,
    isAwaitingImaging: history.awaitingImagingSince !== null,
  };
}

/** Returns the due date of the open recheck, or null when the visit on calendarDate fulfills it. */
function getRemainingDueDate({ history }: VisitAssessment, calendarDate: string): string | null {
  const { recheck, recheckDueDate } = history;
  if (recheck === null || recheckDueDate === null) return null;
  const getRemainingMs = (date: string): number => Date.parse(recheckDueDate) - Date.parse(date);
  const isFulfilled =
    getRemainingMs(calendarDate) <= getRemainingMs(recheck.date) * EARLY_RECHECK_FRACTION;
  return isFulfilled ? null : recheckDueDate;
}

/** Returns the recheck that someone set on the visit's date, or else the one that the rules offer. */
export function getInitialChoice(calendarDate: string, assessment: VisitAssessment): RecheckChoice {
  const { recheck, tests } = assessment.history;
  const recordedChoice = getRecordedChoice(assessment);
  if (recheck?.date === calendarDate) return recordedChoice;

  const { interval, isAwaitingImaging } = getRecheckOffer(assessment);
  const isTestedToday = tests.some(({ date }) => date === calendarDate);
  return {
    dueDate:
      interval === null
        ? getRemainingDueDate(assessment, calendarDate)
        : addToDate(calendarDate, interval),
    isAwaitingImaging: recordedChoice.isAwaitingImaging || (isAwaitingImaging && !isTestedToday),
  };
}

/** Returns the fields of the entry to add, or undefined when the record already matches choice. */
export function getRecheckFields(
  assessment: VisitAssessment,
  choice: RecheckChoice,
): (RecheckChoice & Pick<RecheckEntry, 'plan'>) | undefined {
  const { dueDate, isAwaitingImaging } = getRecordedChoice(assessment);
  if (choice.dueDate === dueDate && choice.isAwaitingImaging === isAwaitingImaging)
    return undefined;
  const isOpen = dueDate !== null || isAwaitingImaging;
  return { ...choice, plan: (isOpen && assessment.history.recheck?.plan) || '' };
}
