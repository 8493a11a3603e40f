import { parseISO } from 'date-fns/parseISO';
import { getLviddn, type SiteAssessment, type Take } from '../assessment';
import { formatWeight, type WeightUnit } from '../clinic';
import { getAgeYears, formatAge } from '../clinical/age';
import {
  ADJUSTED_LABEL,
  formatConfidence,
  formatSex,
  getGradeWord,
  LOW_CONFIDENCE_LABEL,
  RHYTHM_LABELS,
  SITE_LABELS,
} from '../clinical/labels';
import type {
  ExamFindings,
  MedicationEntry,
  Patient,
  Recording,
  TestEntry,
  Thrill,
} from '../records';
import { formatGrade } from './recordLabels';

export const NOT_ASSESSED = 'Not assessed';
/** A stored name can lack its extension: the file had none, or the name was cut to its limit. */
const FILE_NAME_PATTERN = /^Imported: |\.[a-z][a-z0-9]{1,3}$/i;

const UNGRADED_SITE_TEXTS: Record<Exclude<SiteAssessment['status'], 'graded'>, string> = {
  not_recorded: 'Not recorded',
  too_short: 'Too short',
  not_analyzed: 'Not analyzed',
  pending: 'Not analyzed',
  failed: 'Not analyzed',
  unreadable: 'Unreadable',
};

export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns the breed, the age on visitDate and the sex. It holds no owner details. */
export function formatSignalment(patient: Patient, visitDate: string): string {
  const ageYears = getAgeYears(patient, parseISO(visitDate));
  return joinParts([
    patient.breed,
    ageYears === null ? 'Age unknown' : formatAge(ageYears),
    patient.sex !== 'unknown' && formatSex(patient),
  ]);
}

/** Returns who stands behind a take's grade: the model, with its confidence, or a vet. */
export function formatGradeSource({
  gradeSource,
  confidence,
  isLowConfidence,
  estimatedGrade,
}: Take): string {
  if (gradeSource === 'by_ear') return 'Graded by ear';
  if (gradeSource === 'agreed') return 'Confirmed by a vet';
  if (gradeSource === 'adjusted') return `${ADJUSTED_LABEL} from ${estimatedGrade}/6`;
  return joinParts(
    [
      confidence !== null && `AI confidence ${formatConfidence(confidence)}`,
      isLowConfidence && LOW_CONFIDENCE_LABEL,
    ],
    ', ',
  );
}

/** Returns text such as "2/6 Soft, systolic, probably radiating" or "Unreadable". */
export function formatSiteResult({ result, status, isRadiating }: SiteAssessment): string {
  if (result === null) return status === 'graded' ? '' : UNGRADED_SITE_TEXTS[status];
  return joinParts(
    [
      `${formatGrade(result.grade)} ${getGradeWord(result.grade)}`,
      !result.isTimingAssumed && result.timing,
      isRadiating && 'probably radiating',
    ],
    ', ',
  );
}

function formatThrills(thrills: Thrill[]): string {
  const formatThrill = ({ site, strength }: Thrill): string =>
    SITE_LABELS[site] + (strength === 'audible_off_chest' ? ' (audible off the chest)' : '');
  return thrills.length === 0 ? 'No' : thrills.map(formatThrill).join(', ');
}

/** Returns every finding with its answer. One that nobody entered is "Not assessed". */
export function listFindingAnswers(findings: ExamFindings): [label: string, answer: string][] {
  const { thrills, rhythm, sleepingBreathsPerMinute: breathCount } = findings;
  const formatAnswer = (answer: boolean | null): string => {
    if (answer === null) return NOT_ASSESSED;
    return answer ? 'Yes' : 'No';
  };
  return [
    ['Thrill', thrills === null ? NOT_ASSESSED : formatThrills(thrills)],
    ['Rhythm', rhythm === null ? NOT_ASSESSED : RHYTHM_LABELS[rhythm]],
    ['Gallop', formatAnswer(findings.hasGallop)],
    ['Pulse deficit', formatAnswer(findings.hasPulseDeficit)],
    ['Cough', formatAnswer(findings.hasCough)],
    ['Fainting', formatAnswer(findings.hasFainting)],
    ['Sleeping breaths', breathCount === null ? NOT_ASSESSED : `${breathCount} a minute`],
  ];
}

/** Returns the entered findings, followed by one line that names the others. */
export function listFindingLines(findings: ExamFindings): string[] {
  const answers = listFindingAnswers(findings);
  const missingLabels = answers
    .filter(([, answer]) => answer === NOT_ASSESSED)
    .map(([label]) => label.toLowerCase());
  const answerTexts = answers
    .filter(([, answer]) => answer !== NOT_ASSESSED)
    .map(([label, answer]) => `${label}: ${answer}`);
  if (answerTexts.length === 0) return [NOT_ASSESSED];
  return [
    answerTexts.join(' · '),
    missingLabels.length > 0 ? `${NOT_ASSESSED}: ${missingLabels.join(', ')}` : '',
  ].filter(Boolean);
}

/** Returns text such as "LA:Ao 1.82 · LVIDd 3.6 cm · LVIDDN 1.87 · VHS 11.4 · 9.2 kg". */
export function formatTestValues(test: TestEntry, weightUnit: WeightUnit): string {
  const lviddn = getLviddn(test);
  return joinParts([
    test.laAo !== null && `LA:Ao ${test.laAo}`,
    test.lviddCm !== null && `LVIDd ${test.lviddCm} cm`,
    lviddn !== null && `LVIDDN ${lviddn.toFixed(2)}`,
    test.vhs !== null && `VHS ${test.vhs}`,
    test.vlas !== null && `VLAS ${test.vlas}`,
    test.ntProBnpPmolL !== null && `NT-proBNP ${test.ntProBnpPmolL} pmol/L`,
    test.weightKg !== null && formatWeight(test.weightKg, weightUnit),
  ]);
}

export function formatMedication({ name, dose, confirmedBy }: MedicationEntry): string {
  return joinParts([name, dose, confirmedBy === null && '(not confirmed by a vet)'], ' ');
}

/** Returns the distinct inputs, which reveal simulated recordings. A file's name is left out. */
export function listInputLabels(recordings: Recording[]): string[] {
  const labels = recordings.map(({ inputName }) =>
    FILE_NAME_PATTERN.test(inputName) ? 'Imported audio' : inputName,
  );
  return [...new Set(labels)].filter(Boolean);
}
