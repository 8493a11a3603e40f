import type { SecondOpinionLink } from '@thrum/core/api';
import {
  createDiagnosisFixture,
  createMedicationFixture,
  createTestEntryFixture,
} from '@thrum/core/testing';
import type { TestMember } from '@thrum/server/testing';
import { seedPatient, seedVisit } from './seedRecords';

/** Stores a treated dog with a visit, and returns the address of a second opinion on it. */
export async function seedSecondOpinion(vet: TestMember): Promise<string> {
  const author = { authorId: vet.user.id };
  const cardiacRecord = [
    createTestEntryFixture(author),
    createDiagnosisFixture(author),
    createMedicationFixture({ ...author, confirmedBy: vet.user.id }),
  ];
  const patient = await seedPatient(vet, { name: 'Charlie', practiceId: '10482', cardiacRecord });
  const visit = await seedVisit(vet, patient, {
    recordings: [
      { site: 'mitral', preset: 'moderate' },
      { site: 'aortic', preset: 'normal' },
      { site: 'tricuspid', preset: 'soft' },
    ],
  });
  const { path } = await vet.fetchJson<SecondOpinionLink>('POST', '/second-opinions', {
    visitId: visit.id,
    question: 'New cough at night for two weeks. Would you repeat the echo before July?',
  });
  return vet.serverUrl + path;
}
