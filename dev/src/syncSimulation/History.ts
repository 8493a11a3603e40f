import type { PushResult, SyncChange } from '@thrum/core/api';
import { VET_ONLY_ANALYSIS_FIELDS, type Analysis, type Visit } from '@thrum/core/records';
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
  /** The serialized overrides that users saw on the recordings that they deleted. */
  readonly deletedOverrides: string[] = [];
  /** Lines of notes that a user was asked to keep or discard. */
  readonly orphanedNoteLines: string[] = [];
  /** Recordings that a user was asked to keep or discard. */
  readonly orphanedRecordingIds = new Set<string>();
  readonly uploadedRecordingIds = new Set<string>();
  /** The analyses that users saw on the recordings that they deleted. */
  readonly deletedAnalysisIds: string[] = [];
  /** The analyses in pushes that the server accepted. */
  readonly acceptedAnalysisIds = new Set<string>();

  recordResponse({ config, data }: AxiosResponse): void {
    if (config.method === 'put' && config.url === '/visits') {
      this.recordVisitPush(JSON.parse(config.data).changes, data.results);
    }
    const recordingId = config.url?.match(/^\/recordings\/(.+)\/audio$/)?.[1];
    if (config.method === 'put' && recordingId) this.uploadedRecordingIds.add(recordingId);
  }

  isDeleted(id: string): boolean {
    return this.deletions.some((deletion) => deletion.id === id);
  }

  private recordVisitPush(changes: SyncChange<Visit>[], results: PushResult<Visit>[]): void {
    changes
      .filter((_change, index) => results[index].outcome === 'accepted')
      .flatMap(({ record }) => record?.analyses ?? [])
      .forEach(({ id }) => this.acceptedAnalysisIds.add(id));
  }
}
