import assert from 'node:assert/strict';
import { serializeReviewContent } from '@thrum/core/clinical';
import { AUDIO_DIRECTORY, hasVetOnlyValue } from '@thrum/core/records';
import { omitUnfinishedAnalyses } from '@/services/database/tables/unfinishedAnalyses';
import type { TestPhone } from '../testing/TestPhone';
import { readPhoneRecords, type ClinicRecords } from './clinicRecords';
import { serializeOverride, type History, type RecordingEvent } from './History';

export function assertReviewsWereSeen({ visits }: ClinicRecords, history: History): void {
  for (const visit of visits.filter(({ status }) => status === 'reviewed')) {
    const review = `${visit.reviewedBy}${serializeReviewContent(omitUnfinishedAnalyses(visit))}`;
    assert.ok(history.reviews.has(review), `visit ${visit.id} is reviewed with unseen content`);
  }
}

export async function assertConverged(
  phone: TestPhone,
  expected: ClinicRecords,
  history: History,
): Promise<void> {
  const { patients, visits } = await readPhoneRecords(phone);
  assert.deepEqual({ patients, visits: visits.map(omitUnfinishedAnalyses) }, expected);
  assert.equal(phone.sync.getStatus().unsentCount, 0, 'a phone still has unsent changes');

  // An overruled deletion cannot restore audio that was never uploaded.
  const recordings = visits
    .flatMap((visit) => visit.recordings)
    .filter(({ id }) => !history.isDeleted(id) || history.uploadedRecordingIds.has(id));
  for (const { id } of recordings) {
    const wavBytes = await phone.audioStore.getRecordingAudio(id);
    assert.deepEqual(wavBytes, history.recordings.get(id)?.wavBytes, `audio of ${id} differs`);
  }
  const paths = await phone.files.listFiles(AUDIO_DIRECTORY);
  assert.deepEqual(new Set(paths), new Set(recordings.map(({ filePath }) => filePath)));
}

/** A colleague's deletion of the visit or patient excuses only a recording that was uploaded. */
function isRemovalJustified(id: string, event: RecordingEvent, history: History): boolean {
  const isDeletedWithParent = history.deletions.some(
    (deletion) =>
      event.parentIds.includes(deletion.id) &&
      (deletion.userId === event.userId || history.uploadedRecordingIds.has(id)),
  );
  return isDeletedWithParent || history.isDeleted(id) || history.orphanedRecordingIds.has(id);
}

export function assertOnlyDeletionsAreAbsent(
  { patients, visits }: ClinicRecords,
  history: History,
): void {
  const children = visits.flatMap((visit) => [...visit.recordings, ...visit.analyses]);
  const ids = new Set([...patients, ...visits, ...children].map(({ id }) => id));

  // Only an override that the deleting user did not see may overrule a recording's deletion.
  const overruledIds = visits
    .flatMap((visit) => visit.analyses.filter(hasVetOnlyValue))
    .filter((analysis) => !history.deletedOverrides.includes(serializeOverride(analysis)))
    .map(({ recordingId }) => recordingId);

  for (const { id } of history.deletions) {
    assert.ok(!ids.has(id) || overruledIds.includes(id), `deleted record ${id} returned`);
  }
  for (const id of history.patientIds) {
    assert.ok(ids.has(id) || history.isDeleted(id), `patient ${id} was lost`);
  }
  for (const [id, event] of history.recordings) {
    assert.ok(ids.has(id) || isRemovalJustified(id, event, history), `recording ${id} was lost`);
  }
  for (const [id, recordingId] of history.recordingIdByAnalysisId) {
    // An overruled deletion restores only the analyses that had reached the server.
    if (history.deletedAnalysisIds.includes(id) && !history.acceptedAnalysisIds.has(id)) continue;
    assert.equal(ids.has(id), ids.has(recordingId), `analysis ${id} was lost or has no recording`);
  }
}

export function assertNotesOccurOnce({ patients, visits }: ClinicRecords, history: History): void {
  const notesById = new Map([
    ...patients.map(({ id, notes }) => [id, notes] as const),
    ...visits.map(({ id, clinicianNotes }) => [id, clinicianNotes] as const),
  ]);
  for (const { line, recordId, patientId } of history.notes) {
    if (history.isDeleted(recordId) || history.isDeleted(patientId)) continue;
    if (history.orphanedNoteLines.includes(line)) continue;

    const occurrenceCount = (notesById.get(recordId) ?? '').split(line).length - 1;
    assert.equal(occurrenceCount, 1, `"${line}" occurs ${occurrenceCount} times in ${recordId}`);
  }
}

/** Of concurrent overrides the later push wins, so any that no vet saw and replaced is valid. */
export function assertOverridesSurvive({ visits }: ClinicRecords, history: History): void {
  for (const analysis of visits.flatMap((visit) => visit.analyses)) {
    const events = history.overrides.filter(({ analysisId }) => analysisId === analysis.id);
    if (events.length === 0) continue;
    const finalValue = serializeOverride(analysis);
    const wasWritten = events.some(({ value }) => value === finalValue);
    const wasReplaced = events.some(({ replacedValue }) => replacedValue === finalValue);
    assert.ok(wasWritten && !wasReplaced, `the override of analysis ${analysis.id} was lost`);
  }
}
