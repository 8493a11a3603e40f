import { formatDiagnosis, getFlagHeadline, type Flag } from '@thrum/core/assessment';
import { VISIT_STATUS_LABELS } from '@thrum/core/clinical';
import { AWAITING_IMAGING_LABEL, joinParts } from '@thrum/core/summary';
import { parseISO } from 'date-fns/parseISO';
import { formatDate, formatMonth, formatRelativeDate } from '@/formatting/dates';
import type { PatientFilter, PatientListRow } from '@/services/database/Repositories';
import { formatArchive, formatTimeUntilDue } from '../patientLabels';

type Summary = PatientListRow['summary'];

export interface StatusText {
  text: string;
  emphasis: 'none' | 'strong' | 'accent' | 'warning' | 'flag';
}

/** Returns "today", "yesterday", "5 Jan" or the full date, for the middle of a sentence. */
export function formatInlineDate(isoDate: string, today: string): string {
  const text = formatRelativeDate(isoDate, parseISO(today));
  return /\d/.test(text) ? text : text.toLowerCase();
}

function describeFlags(flags: Flag[]): StatusText[] {
  const headline = getFlagHeadline(flags);
  if (headline === null) return [];
  const otherCount = flags.length - (headline === flags[0].label ? 1 : 2);
  return [{ text: otherCount > 0 ? `${headline} +${otherCount}` : headline, emphasis: 'flag' }];
}

function describeStage({ stage, diagnosis }: Summary, isDated: boolean): StatusText[] {
  const isStaged = stage.value !== 'indeterminate';
  if (isStaged && (diagnosis === null || stage.source !== 'diagnosis')) {
    return [{ text: stage.label, emphasis: 'none' }];
  }
  if (diagnosis === null) return [];
  const name = isStaged ? stage.label : formatDiagnosis(diagnosis);
  const text = isDated && isStaged ? `${name} confirmed ${formatMonth(diagnosis.date)}` : name;
  return [{ text, emphasis: 'strong' }];
}

/** Returns the parts of a row's clinical line: the most urgent flag, then the stage or diagnosis. */
export function describeCondition({ patient, summary }: PatientListRow): StatusText[] {
  const { diagnosis, gradeDate, lastVisitDate } = summary;
  if (patient.archive !== null) return [{ text: formatArchive(patient.archive), emphasis: 'none' }];

  // A shown diagnosis already stands for its heart disease and treatment.
  const isImplied = ({ code }: Flag): boolean =>
    summary.flags.some((flag) => flag.code === 'heart_disease') &&
    diagnosis !== null &&
    (code === 'heart_disease' || code === 'medication');
  const flagTexts = describeFlags(summary.flags.filter((flag) => !isImplied(flag)));
  const texts = [...flagTexts, ...describeStage(summary, flagTexts.length === 0)];
  if (summary.awaitingImagingSince !== null && flagTexts.length === 0) {
    texts.push({ text: AWAITING_IMAGING_LABEL, emphasis: 'warning' });
  }
  if (gradeDate !== null && gradeDate !== lastVisitDate) {
    texts.push({ text: `Grade from ${formatDate(gradeDate)}`, emphasis: 'none' });
  }
  return texts;
}

/** Returns what is next for the dog: a review, or else its recheck. */
export function describeNextStep(
  { patient, summary: { visitIdsToReview, recheckDueDate } }: PatientListRow,
  filter: PatientFilter,
  today: string,
): StatusText | null {
  if (visitIdsToReview.length > 0 && filter !== 'recheckDue') {
    return { text: VISIT_STATUS_LABELS.analyzed, emphasis: 'accent' };
  }
  if (recheckDueDate === null || patient.archive !== null) return null;
  return recheckDueDate < today
    ? { text: formatTimeUntilDue(recheckDueDate, today), emphasis: 'warning' }
    : { text: `Due ${formatInlineDate(recheckDueDate, today)}`, emphasis: 'none' };
}

/** Drops the last words of breed, but never its first, until the line fits maxLength characters. */
export function formatBreedLine(breed: string, details: string, maxLength: number): string {
  const words = breed.split(' ');
  let line = joinParts([breed, details]);
  for (let wordCount = words.length - 1; wordCount > 0 && line.length > maxLength; wordCount--) {
    line = joinParts([`${words.slice(0, wordCount).join(' ')}…`, details]);
  }
  return line;
}
