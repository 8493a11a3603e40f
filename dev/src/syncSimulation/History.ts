import type { PushResponse, SyncChange } from '@thrum/core/api';
import { VET_ONLY_ANALYSIS_FIELDS, type Analysis } from '@thrum/core/records';
import type { AxiosResponse } from 'axios';

export interface RecordingEvent {
  userId: string;
  /** The ids of the patient and the visit. */
  parentIds: string[];
  wavBytes: Uint8Array;
}

interface NoteEvent {
  line: string;
  /** The id of the patient or visit that holds the note. */
  recordId: string;
  patientId: string;
}

interface OverrideEvent {
  analysisId: string;
  value: string;
  replacedValue: string;
}

export function serializeOverride(analysis: Analysis): string {
  return JSON.stringify(VET_ONLY_ANALYSIS_FIELDS.map((field) => analysis[field]));
}

/** What the users of one run did, recorded independently of the code under test. */
export class History {
  readonly patientIds = new Set<string>();
  readonly recordings = new Map<string, RecordingEvent>();
  readonly recordingIdByAnalysisId = new Map<string, string>();
  readonly notes: NoteEvent[] = [];
  readonly overrides: OverrideEvent[] = [];
  /** The reviewer's id followed by the content on the reviewer's screen. */
  readonly reviews = new Set<string>();
  /** Explicit deletions of patients, visits and recordings. */
  readonly deletions: { id: string; userId: string }[] = [];
  /** Visits that a phone removed together with their last recording. */
  readonly emptiedVisitIds = new Set<string>();
  /** Recordings that a user was asked to keep or discard. */
  readonly orphanedRecordingIds = new Set<string>();
  readonly uploadedRecordingIds = new Set<string>();
  private readonly acceptedChanges: SyncChange<unknown>[] = [];

  recordResponse({ config, data }: AxiosResponse<PushResponse<unknown>>): void {
    if (config.method !== 'put') return;
    const recordingId = config.url?.match(/^\/recordings\/(.+)\/audio$/)?.[1];
    if (recordingId !== undefined) {
      this.uploadedRecordingIds.add(recordingId);
      return;
    }
    const { changes } = JSON.parse(String(config.data)) as { changes: SyncChange<unknown>[] };
    const accepted = changes.filter((_change, index) => data.results[index].outcome === 'accepted');
    this.acceptedChanges.push(...accepted);
  }

  wasNoteAccepted(recordId: string, line: string): boolean {
    return this.acceptedChanges.some(
      ({ id, record }) => id === recordId && JSON.stringify(record).includes(line),
    );
  }

  isDeleted(id: string): boolean {
    return this.deletions.some((deletion) => deletion.id === id);
  }
}
