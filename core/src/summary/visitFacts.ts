import type { FindingSource, VisitAssessment } from '../assessment';
import { formatDateInOrder, formatWeight, type ResolvedSettings } from '../clinic';
import {
  ADJUSTED_LABEL,
  getGradeWord,
  getMemberName,
  HEART_FAILURE_LABELS,
  RHYTHM_LABELS,
  SITE_LABELS,
} from '../clinical/labels';
import type { ClinicMember } from '../records';
import { AWAITING_IMAGING_LABEL, formatGrade, formatStagedDiagnosis } from './recordLabels';
import { formatMedication, formatTestValues, joinParts, listFindingLines } from './recordText';

export type SummarySettings = Pick<ResolvedSettings, 'weightUnit' | 'dateOrder'>;

export interface VisitFact {
  label: string;
  lines: string[];
  isCaution?: boolean;
}

function markAdjusted(label: string, source: FindingSource): string {
  return source === 'adjusted' ? `${label} (${ADJUSTED_LABEL})` : label;
}

function formatMurmur({ grade, loudestTake, isIncomplete }: VisitAssessment): string {
  if (grade === null || loudestTake === null) return 'No grade';
  if (grade === 0) return isIncomplete ? '0/6 at the graded sites; incomplete' : '0/6, no murmur';
  const text = `${formatGrade(grade)} ${getGradeWord(grade)}, loudest at ${SITE_LABELS[loudestTake.site].toLowerCase()}`;
  return loudestTake.gradeSource === 'adjusted' ? markAdjusted(text, 'adjusted') : text;
}

function listResultFacts(
  assessment: VisitAssessment,
  { weightUnit }: SummarySettings,
): VisitFact[] {
  const { grade, etiology, stage, heartRateBpm, rhythm, measuredWeightKg, flags, notes } =
    assessment;
  const hasCause = Boolean(grade) || etiology.source !== 'estimate';
  const hasStage = Boolean(grade) || stage.value !== 'indeterminate';
  const rateAndRhythm = joinParts([
    heartRateBpm !== null && `${heartRateBpm} bpm`,
    rhythm && RHYTHM_LABELS[rhythm],
  ]);
  return [
    { label: 'Murmur', lines: [formatMurmur(assessment)] },
    {
      label: etiology.source === 'diagnosis' ? 'Cause' : 'Likely cause',
      lines: hasCause ? [markAdjusted(etiology.label, etiology.source), etiology.explanation] : [],
    },
    {
      label: 'ACVIM stage',
      lines: hasStage ? [markAdjusted(stage.label, stage.source), stage.explanation] : [],
    },
    { label: 'Rate and rhythm', lines: [rateAndRhythm || 'Not measured'] },
    {
      label: 'Flags',
      lines: flags.map(({ label, advice }) => `${label}. ${advice}`),
      isCaution: true,
    },
    { label: 'Keep in mind', lines: notes.map(({ text }) => text) },
    { label: 'Exam', lines: listFindingLines(assessment.findings) },
    {
      label: 'Weight',
      lines: [
        measuredWeightKg === null ? 'Not weighed' : formatWeight(measuredWeightKg, weightUnit),
      ],
    },
  ];
}

function listRecordFacts(
  { history }: VisitAssessment,
  { weightUnit, dateOrder }: SummarySettings,
): VisitFact[] {
  const { diagnoses, heartFailure, tests, medications, recheckDueDate, awaitingImagingSince } =
    history;
  const formatDate = (date: string): string => formatDateInOrder(date, dateOrder);
  const diagnosisLines = diagnoses.flatMap((diagnosis) => [
    formatStagedDiagnosis(diagnosis),
    joinParts([`Confirmed ${formatDate(diagnosis.date)}`, diagnosis.authorName], ' by '),
  ]);
  return [
    { label: 'Diagnosis', lines: diagnosisLines },
    {
      label: 'Heart failure',
      lines:
        heartFailure === null
          ? []
          : [
              `${HEART_FAILURE_LABELS[heartFailure.status]}, since ${formatDate(heartFailure.date)}`,
            ],
    },
    {
      label: 'Tests',
      lines: tests.map((test) =>
        joinParts([formatDate(test.date), formatTestValues(test, weightUnit)], ': '),
      ),
    },
    { label: 'Medication', lines: medications.map(formatMedication) },
    {
      label: 'Recheck',
      lines: [
        joinParts([
          recheckDueDate && formatDate(recheckDueDate),
          awaitingImagingSince && AWAITING_IMAGING_LABEL,
        ]),
      ].filter(Boolean),
    },
  ];
}

/** Returns the result and the dog's record as labeled text. It holds no notes or owner details. */
export function listVisitFacts(
  assessment: VisitAssessment,
  settings: SummarySettings,
): VisitFact[] {
  return [
    ...listResultFacts(assessment, settings),
    ...listRecordFacts(assessment, settings),
  ].filter(({ lines }) => lines.length > 0);
}

/** members includes former members. */
export function formatReview(
  { review }: VisitAssessment,
  members: ClinicMember[],
  { dateOrder }: SummarySettings,
): string {
  if (review === null) return 'Not reviewed by a veterinarian';
  const name = review.signerName || getMemberName(members, review.signerId);
  return `Reviewed by ${name}, ${formatDateInOrder(review.signedAt, dateOrder)}`;
}
