import { getVisitDate, type VisitAssessment } from '../assessment';
import { formatDateInOrder } from '../clinic';
import { DISCLAIMER, IMAGING_NOTE, SITE_LABELS, VALIDATION_NOTE } from '../clinical/labels';
import type { ClinicMember, Patient, Visit } from '../records';
import { formatGradeSource, formatSignalment, formatSiteResult, joinParts } from './recordText';
import { formatReview, listVisitFacts, type SummarySettings, type VisitFact } from './visitFacts';

export interface VisitTextContent {
  patient: Patient;
  visit: Visit;
  assessment: VisitAssessment;
  members: ClinicMember[];
  settings: SummarySettings;
}

function formatFact({ label, lines }: VisitFact): string {
  return lines.length === 1 ? `${label}: ${lines[0]}` : [`${label}:`, ...lines].join('\n  ');
}

/** Returns a visit as plain text, for pasting into a medical record. */
export function formatVisitText({
  patient,
  visit,
  assessment,
  members,
  settings,
}: VisitTextContent): string {
  const siteLines = assessment.sites.map((site) => {
    const { result } = site;
    const inputName = result?.recording?.inputName;
    const details = result && joinParts([formatGradeSource(result), inputName], '; ');
    return `${SITE_LABELS[site.site]}: ${formatSiteResult(site)}${details ? ` (${details})` : ''}`;
  });
  const [murmurFact, ...otherFacts] = listVisitFacts(assessment, settings);
  const facts = [
    murmurFact,
    { label: 'Sites', lines: siteLines },
    ...otherFacts,
    ...(visit.clinicianNotes === ''
      ? []
      : [{ label: 'Notes', lines: visit.clinicianNotes.split('\n') }]),
  ];

  return [
    `Cardiac auscultation, ${formatDateInOrder(getVisitDate(visit), settings.dateOrder)}`,
    joinParts([
      patient.name,
      patient.practiceId && `ID ${patient.practiceId}`,
      formatSignalment(patient, getVisitDate(visit)),
    ]),
    '',
    ...facts.map(formatFact),
    '',
    formatReview(assessment, members, settings),
    `${DISCLAIMER} ${IMAGING_NOTE} Recorded with Thrum. ${VALIDATION_NOTE}`,
  ].join('\n');
}
