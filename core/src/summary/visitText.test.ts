import { getVisitAssessment } from '../assessment';
import { NO_EXAM_FINDINGS } from '../records';
import {
  createDiagnosisFixture,
  createExamFixture,
  createMedicationFixture,
  createPatientFixture,
  createTestEntryFixture,
  createUserFixture,
} from '../testing';
import { joinParts } from './recordText';
import { formatVisitText } from './visitText';

function formatText(takes, { patientFields = {}, visitFields = {}, weightUnit = 'kg' } = {}) {
  const patient = createPatientFixture({ practiceId: '10517', ...patientFields });
  const visit = createExamFixture(takes, visitFields);
  const assessment = getVisitAssessment(patient, visit, []);
  return formatVisitText({
    patient,
    visit,
    assessment,
    members: [createUserFixture()],
    settings: { weightUnit, dateOrder: 'dmy' },
  });
}

describe('formatVisitText', () => {
  it.each([
    'Rex · ID 10517 · Cavalier King Charles Spaniel · 9 y · Male, neutered',
    'Murmur: 3/6 Moderate, loudest at mitral',
    'Tricuspid: 2/6 Soft, systolic, probably radiating (AI confidence 82%; Room 2 stethoscope)',
    'Aortic: Not recorded',
    'Probable B2',
    'Exam: Not assessed',
    'Not reviewed by a veterinarian',
    'Not a diagnosis; confirm with imaging.',
    'has not been validated on dogs',
  ])('of a first visit holds "%s"', (expectedText) => {
    expect(
      formatText([
        ['mitral', 3],
        ['tricuspid', 2],
      ]),
    ).toContain(expectedText);
  });

  it.each([
    'MMVD, stage B2\n  Confirmed 14 Jul 2026 by Dr Anna Lee',
    'Tests: 14 Jul 2026: LA:Ao 1.82 · LVIDd 3.6 cm · LVIDDN 1.87 · VHS 11.4 · 9.2 kg',
    'Medication: Pimobendan 2.5 mg twice daily (not confirmed by a vet)',
  ])('of a treated dog holds %j', (expectedText) => {
    const cardiacRecord = [
      createTestEntryFixture(),
      createDiagnosisFixture(),
      createMedicationFixture({ confirmedBy: null }),
    ];

    expect(formatText([['mitral', 2]], { patientFields: { cardiacRecord } })).toContain(
      expectedText,
    );
  });

  it('does not say "no murmur" of an incomplete visit', () => {
    expect(
      formatText([
        ['mitral', 0],
        ['aortic', 'unreadable'],
      ]),
    ).toContain('Murmur: 0/6 at the graded sites; incomplete');
  });

  it('names the findings that were not assessed', () => {
    const findings = {
      ...NO_EXAM_FINDINGS,
      thrills: [],
      rhythm: 'regular',
      hasGallop: false,
      hasCough: true,
      hasFainting: false,
    };

    expect(formatText([['mitral', 0]], { visitFields: { findings } })).toContain(
      'Not assessed: pulse deficit, sleeping breaths',
    );
  });

  it('gives the weight in the clinic’s unit', () => {
    expect(formatText([['mitral', 0]], { weightUnit: 'lb' })).toContain('Weight: 19.8 lb');
  });
});

describe('joinParts', () => {
  it('omits empty parts', () => {
    expect(joinParts(['Rex', '', null, false, 'Mitral'])).toBe('Rex · Mitral');
  });
});
