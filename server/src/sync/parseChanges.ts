import type { SyncChange } from '@thrum/core/api';
import type { ZodType } from 'zod';
import { formatFirstIssue } from '../http/formatFirstIssue';
import { RejectedChangeError } from './RejectedChangeError';

export type ParsedChange<TInput> =
  SyncChange<TInput> | { id: string; rejection: RejectedChangeError };

export function parseChanges<TInput extends { id: string }>(
  changes: SyncChange<unknown>[],
  recordSchema: ZodType<TInput>,
): ParsedChange<TInput>[] {
  return changes.map((change) => {
    const { id, record } = change;
    if (record === null) return { ...change, record };

    const parsed = recordSchema.safeParse(record);
    if (parsed.success && parsed.data.id === id) return { ...change, record: parsed.data };
    const message = parsed.success
      ? `id: expected ${id}, received ${parsed.data.id}`
      : formatFirstIssue(parsed.error);
    return { id, rejection: new RejectedChangeError('invalid_record', message) };
  });
}

export function listValidRecords<TInput>(changes: ParsedChange<TInput>[]): TInput[] {
  return changes.flatMap((change) =>
    'record' in change && change.record !== null ? [change.record] : [],
  );
}
