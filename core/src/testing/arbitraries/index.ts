import fc from 'fast-check';
import { applyVisitEdit, decideResult, signVisit } from '../../assessment';
import {
  acvimStageSchema,
  diagnosisSchema,
  etiologySchema,
  NO_EXAM_FINDINGS,
  rhythmSchema,
  SITES,
  type CardiacEntry,
  type Patient,
  type Visit,
} from '../../records';
import {
  createDiagnosisFixture,
  createExamFixture,
  createHeartFailureFixture,
  createMedicationFixture,
  createRecheckFixture,
  createTestEntryFixture,
  type TakeFixture,
} from '../clinicalFixtures';
import { createPatientFixture, createUserFixture } from '../recordFixtures';

const VISIT_DATES = ['2026-01-09', '2026-07-01', '2027-01-08'];

export interface Dog {
  patient: Patient;
  /** Oldest first; the last is on 8 January 2027. */
  visits: Visit[];
}

/** Returns commonValue in most samples, so that a fair share of dogs have no flag. */
function createRareArbitrary<TValue>(
  arbitrary: fc.Arbitrary<TValue>,
  commonValue: TValue,
): fc.Arbitrary<TValue> {
  return fc.oneof({ weight: 5, arbitrary: fc.constant(commonValue) }, { weight: 1, arbitrary });
}

const siteArbitrary = fc.constantFrom(...SITES);
const entryDateArbitrary = fc.constantFrom('2025-12-01', '2026-07-14', '2027-01-08');

const takeArbitrary: fc.Arbitrary<TakeFixture> = fc.tuple(
  fc.oneof(fc.constant('mitral' as const), siteArbitrary),
  fc.constantFrom<TakeFixture[1]>(
    0,
    0,
    0,
    0,
    0,
    1,
    2,
    3,
    4,
    'unreadable',
    'failed',
    'not_analyzed',
  ),
  fc.record({
    confidence: createRareArbitrary(fc.constant(0.45), 0.9),
    heartRateBpm: createRareArbitrary(fc.integer({ min: 40, max: 260 }), 110),
    rhythm: createRareArbitrary(fc.constantFrom(...rhythmSchema.options), 'regular'),
    murmurTiming: createRareArbitrary(
      fc.constantFrom('continuous', 'diastolic', 'systolic'),
      'systolic',
    ),
  }),
);

const visitPlanArbitrary = fc.record({
  takes: fc.array(takeArbitrary, { minLength: 1, maxLength: 3 }),
  findings: createRareArbitrary(
    fc.record(
      {
        thrills: siteArbitrary.map((site) => [{ site, strength: 'palpable' as const }]),
        hasCough: fc.boolean(),
        hasGallop: fc.boolean(),
        sleepingBreathsPerMinute: fc.integer({ min: 12, max: 60 }),
      },
      { requiredKeys: [] },
    ),
    {},
  ),
  changes: createRareArbitrary(
    fc.record(
      {
        grade: fc.integer({ min: 0, max: 6 }),
        etiology: fc.constantFrom(...etiologySchema.options),
        stage: fc.constantFrom(...acvimStageSchema.options),
      },
      { requiredKeys: [] },
    ),
    {},
  ),
  isSigned: fc.boolean(),
});

const entryArbitrary: fc.Arbitrary<CardiacEntry> = fc.oneof(
  fc
    .tuple(
      entryDateArbitrary,
      fc.constantFrom('mmvd', ...diagnosisSchema.options),
      fc.constantFrom('B1', 'B2', 'C', 'D'),
    )
    .map(([date, diagnosis, stage]) =>
      createDiagnosisFixture({ date, diagnosis, stage: diagnosis === 'mmvd' ? stage : null }),
    ),
  fc
    .record({ date: entryDateArbitrary, status: fc.constantFrom('current_or_past', 'refractory') })
    .map(createHeartFailureFixture),
  fc.record({ date: entryDateArbitrary }).map(createMedicationFixture),
  fc.record({ date: entryDateArbitrary }).map(createTestEntryFixture),
  fc
    .record({ date: entryDateArbitrary, isAwaitingImaging: fc.boolean() })
    .map(createRecheckFixture),
);

/** Random dogs with their records and visits, for property tests. */
export const dogArbitrary: fc.Arbitrary<Dog> = fc
  .record({
    birthDate: fc.constantFrom('2017-03-14', '2017-03-14', '2025-11-20', null),
    weightKg: fc.constantFrom(9, 9, 35),
    entries: fc.oneof(fc.constant<CardiacEntry[]>([]), fc.array(entryArbitrary, { maxLength: 3 })),
    plans: fc.array(visitPlanArbitrary, { minLength: 1, maxLength: VISIT_DATES.length }),
  })
  .map(({ birthDate, weightKg, entries, plans }) => {
    const cardiacRecord = entries.map((entry, index) => ({ ...entry, id: `entry-${index}` }));
    const patient = createPatientFixture({ birthDate, weightKg, cardiacRecord });
    const signer = createUserFixture();
    const visits: Visit[] = [];

    for (const [index, { takes, findings, changes, isSigned }] of plans.entries()) {
      const id = `visit-${index}`;
      const date = `${VISIT_DATES.slice(-plans.length)[index]}T12:00:00.000Z`;
      const exam = createExamFixture(takes, {
        id,
        date,
        weightKg,
        findings: { ...NO_EXAM_FINDINGS, ...findings },
      });
      const decision = {
        site: takes[0][0],
        takeId: `${id}-0`,
        changes,
        vetId: signer.id,
        decidedAt: date,
        newId: `${id}-ear`,
      };
      const visit = applyVisitEdit(exam, decideResult(exam, decision));
      const canSign = isSigned && visit.status !== 'draft';
      visits.push(canSign ? signVisit(patient, visit, visits, { signer, signedAt: date }) : visit);
    }
    return { patient, visits };
  });
