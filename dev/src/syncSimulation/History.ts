import { getContentDigest } from '@thrum/core/assessment';
import type { Patient, Visit } from '@thrum/core/records';
import { listFacts, listGradeCredits } from './facts';

type ClinicRecord = Patient | Visit;

export function serializeReview(visit: Visit): string {
  const { reviewedBy, patientId, date, weightKg, clinicianNotes, findings } = visit;
  const content = [patientId, date, weightKg, clinicianNotes, findings.sleepingBreathsPerMinute];
  return JSON.stringify([reviewedBy, ...content, getContentDigest(visit)]);
}

/** What the users of one run did and saw, recorded independently of the code under test. */
export class History {
  /** Maps each fact to the step that wrote it. */
  readonly writtenFacts = new Map<string, string>();
  /** The facts that someone saw and then overwrote, dismissed or deleted. */
  readonly removedFacts = new Set<string>();
  /** The facts that a phone offered back to its user, who then discarded them. */
  readonly discardedFacts = new Set<string>();
  /** The facts that a phone offered back to its user. */
  readonly offeredFacts = new Set<string>();
  /** Keyed by the token in the recording's inputName. */
  readonly audioByToken = new Map<string, Uint8Array>();
  /** The grades that a vet has set, as listGradeCredits describes them. */
  readonly gradeCredits = new Set<string>();
  readonly reviews = new Set<string>();
  /** The patients and visits that someone deleted. */
  readonly deletedIds = new Set<string>();
  /** The patients and visits whose deleting user was told that the deletion was not applied. */
  readonly refusedIds = new Set<string>();
  /** One line for each step, which a failure prints with --verbose. */
  readonly log: string[] = [];

  /** Records that a user who saw seenRecords made editedRecords of them. */
  recordEdit(step: string, seenRecords: ClinicRecord[], editedRecords: ClinicRecord[]): void {
    const [seenFacts, editedFacts] = [seenRecords, editedRecords].map(listFacts);
    const addedFacts = [...editedFacts].filter((fact) => !seenFacts.has(fact));
    const removedFacts = [...seenFacts].filter((fact) => !editedFacts.has(fact));
    addedFacts.forEach((fact) => this.writtenFacts.set(fact, step));
    removedFacts.forEach((fact) => this.removedFacts.add(fact));
    const seenCredits = listGradeCredits(seenRecords);
    listGradeCredits(editedRecords)
      .filter((text) => !seenCredits.includes(text))
      .forEach((text) => this.gradeCredits.add(text));
    this.log.push(
      `${step}: wrote [${addedFacts.join(', ')}], removed [${removedFacts.join(', ')}]`,
    );
  }
}
