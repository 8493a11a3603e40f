import assert from 'node:assert/strict';
import { AUDIO_DIRECTORY } from '@thrum/core/records';
import { omitUnfinishedAnalyses } from '@/services/database/tables/unfinishedAnalyses';
import type { TestPhone } from '../testing/TestPhone';
import { readPhoneRecords, type ClinicRecords } from './clinicRecords';
import { CHOSEN_YEAR, listFacts, listGradeCredits, listTokens } from './facts';
import { serializeReview, type History } from './History';

const MAX_DATE_ERROR_MS = 2 * 86_400_000;

/**
 * Every value that someone wrote is present, is or was shown as replaced, or was deleted by someone
 * who had seen it. Dismissing a replaced value, or work that was offered back, is such a deletion.
 */
export function assertNothingIsLost({ patients, visits }: ClinicRecords, history: History): void {
  const facts = listFacts([...patients, ...visits]);
  for (const [fact, step] of history.writtenFacts) {
    const isAccountedFor =
      facts.has(fact) || history.removedFacts.has(fact) || history.discardedFacts.has(fact);
    assert.ok(isAccountedFor, `${fact} from "${step}" disappeared unseen`);
  }
}

export function assertGradesAreCredited({ visits }: ClinicRecords, history: History): void {
  for (const credit of listGradeCredits(visits)) {
    assert.ok(history.gradeCredits.has(credit), `${credit} names a vet who did not set it`);
  }
}

export function assertDeletionsApply({ patients, visits }: ClinicRecords, history: History): void {
  for (const { id } of [...patients, ...visits]) {
    const isReturned = history.deletedIds.has(id) && !history.refusedIds.has(id);
    assert.ok(!isReturned, `deleted record ${id} returned, and its author was not told`);
  }
}

export function assertNoLineIsDuplicated({ patients, visits }: ClinicRecords): void {
  const texts = [
    ...patients.map(({ notes }) => notes),
    ...visits.map((visit) => visit.clinicianNotes),
  ];
  for (const tokens of texts.map(listTokens)) {
    assert.equal(new Set(tokens).size, tokens.length, `notes repeat a line: ${tokens.join(', ')}`);
  }
}

export function assertDatesAreTrue({ patients, visits }: ClinicRecords): void {
  const dates = [
    ...patients.flatMap(({ createdAt, cardiacRecord }) => [
      createdAt,
      ...cardiacRecord.map(({ date }) => date),
    ]),
    ...visits.flatMap(({ date, recordings }) => [
      date,
      ...recordings.map((item) => item.createdAt),
    ]),
  ];
  for (const date of dates.filter((text) => !text.startsWith(CHOSEN_YEAR))) {
    assert.ok(Math.abs(Date.parse(date) - Date.now()) < MAX_DATE_ERROR_MS, `${date} is not today`);
  }
}

export function assertReviewsWereSeen({ visits }: ClinicRecords, history: History): void {
  for (const visit of visits.filter(({ status }) => status === 'reviewed')) {
    const isSeen = history.reviews.has(serializeReview(visit));
    assert.ok(isSeen, `visit ${visit.id} is reviewed with content that its vet did not see`);
  }
}

export async function assertConverged(
  phone: TestPhone,
  expectedRecords: ClinicRecords,
  history: History,
): Promise<void> {
  const { patients, visits } = await readPhoneRecords(phone);
  assert.deepEqual({ patients, visits: visits.map(omitUnfinishedAnalyses) }, expectedRecords);
  assert.equal(phone.sync.getStatus().unsentCount, 0, 'a phone still has unsent changes');

  const recordings = visits.flatMap((visit) => visit.recordings);
  for (const { id, inputName: token } of recordings) {
    // A recording that was deleted and came back, or was offered back as a copy, may have no audio.
    if (history.removedFacts.has(token) || history.offeredFacts.has(token)) continue;
    const wavBytes = await phone.audioStore.getRecordingAudio(id);
    assert.deepEqual(wavBytes, history.audioByToken.get(token), `audio of ${id} differs`);
  }
  const expectedPaths = recordings.map(({ filePath }) => filePath);
  for (const path of await phone.files.listFiles(AUDIO_DIRECTORY)) {
    assert.ok(expectedPaths.includes(path), `${path} belongs to no recording`);
  }
}
