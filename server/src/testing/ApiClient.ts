import {
  ANALYSIS_AUDIO_FIELD,
  type PullResponse,
  type PushResponse,
  type PushResult,
  type SyncChange,
} from '@thrum/core/api';
import type { Patient, Visit } from '@thrum/core/records';

interface RecordsByResource {
  patients: Patient;
  visits: Visit;
}
type Resource = keyof RecordsByResource;

function encodeBody(body: unknown): { body?: BodyInit; headers?: Record<string, string> } {
  if (body === undefined || body instanceof FormData) return { body };
  if (body instanceof Uint8Array) {
    return { body: new Uint8Array(body), headers: { 'content-type': 'audio/wav' } };
  }
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

export function createAnalysisForm(
  wavBytes: Uint8Array,
  fields: Record<string, string> = {},
): FormData {
  const form = new FormData();
  form.set(
    ANALYSIS_AUDIO_FIELD,
    new Blob([new Uint8Array(wavBytes)], { type: 'audio/wav' }),
    'recording.wav',
  );
  for (const [name, value] of Object.entries({ site: 'mitral', ...fields })) form.set(name, value);
  return form;
}

/** Calls a listening server with a session token. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    readonly token: string,
  ) {}

  /** Sends FormData as multipart, a Uint8Array as audio/wav, and any other body as JSON. */
  sendRequest(method: string, path: string, payload?: unknown): Promise<Response> {
    const { body, headers } = encodeBody(payload);
    return fetch(this.serverUrl + path, {
      method,
      body,
      headers: { ...headers, authorization: `Bearer ${this.token}` },
    });
  }

  /** Throws unless the status is 2xx. */
  async fetchJson<TBody>(method: string, path: string, payload?: unknown): Promise<TBody> {
    const response = await this.sendRequest(method, path, payload);
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }

  async pushChanges<TResource extends Resource>(
    resource: TResource,
    changes: SyncChange<RecordsByResource[TResource]>[],
  ): Promise<PushResult<RecordsByResource[TResource]>[]> {
    const response = await this.fetchJson<PushResponse<RecordsByResource[TResource]>>(
      'PUT',
      `/${resource}`,
      { changes },
    );
    return response.results;
  }

  async pushRecord<TResource extends Resource>(
    resource: TResource,
    record: RecordsByResource[TResource],
    baseRevision = 0,
  ): Promise<PushResult<RecordsByResource[TResource]>> {
    const [result] = await this.pushChanges(resource, [{ id: record.id, baseRevision, record }]);
    return result;
  }

  pullPage<TResource extends Resource>(
    resource: TResource,
    cursor = 0,
  ): Promise<PullResponse<RecordsByResource[TResource]>> {
    return this.fetchJson('GET', `/${resource}?cursor=${cursor}`);
  }

  uploadAudio(recordingId: string, wavBytes: Uint8Array): Promise<Response> {
    return this.sendRequest('PUT', `/recordings/${recordingId}/audio`, wavBytes);
  }

  requestAnalysis(wavBytes: Uint8Array, fields: Record<string, string> = {}): Promise<Response> {
    return this.sendRequest('POST', '/analysis', createAnalysisForm(wavBytes, fields));
  }
}
