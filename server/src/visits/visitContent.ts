import { visitSchema, type Visit } from '@thrum/core/records';
import { createListInputSchema } from '../sync/parseRecord';

export interface VisitContent {
  record: Visit | null;
  patientId: string | null;
  removedRecordingIds: string[];
  removedAnalysisIds: string[];
}

export const VISIT_TOMBSTONE: VisitContent = {
  record: null,
  patientId: null,
  removedRecordingIds: [],
  removedAnalysisIds: [],
};

export const visitInputSchema = visitSchema
  .extend({
    recordings: createListInputSchema(visitSchema.shape.recordings),
    analyses: createListInputSchema(visitSchema.shape.analyses),
    gradesByEar: createListInputSchema(visitSchema.shape.gradesByEar),
    reportTexts: createListInputSchema(visitSchema.shape.reportTexts),
    edits: createListInputSchema(visitSchema.shape.edits),
    replacedValues: createListInputSchema(visitSchema.shape.replacedValues),
  })
  .refine(({ id, recordings }) => recordings.every((recording) => recording.visitId === id), {
    path: ['recordings'],
    message: 'visitId must equal the id of the visit',
  });

function excludeIds<TItem extends { id: string }>(items: TItem[], ids: string[]): TItem[] {
  const excludedIds = new Set(ids);
  return items.filter((item) => !excludedIds.has(item.id));
}

function listIds(items: { id: string }[]): string[] {
  return items.map((item) => item.id);
}

export function listRemovedIds(previousItems: { id: string }[], items: { id: string }[]): string[] {
  return listIds(excludeIds(previousItems, listIds(items)));
}

/** Omits the recordings and analyses that an earlier push removed, since a removal is permanent. */
export function omitRemovedItems(visit: Visit, currentRow: VisitContent): Visit {
  return {
    ...visit,
    recordings: excludeIds(visit.recordings, currentRow.removedRecordingIds),
    analyses: excludeIds(visit.analyses, currentRow.removedAnalysisIds),
  };
}

/** Adds the recordings and analyses that record removes to the lists of removed ids. */
export function buildVisitContent(record: Visit, currentRow: VisitContent): VisitContent {
  const { recordings = [], analyses = [] } = currentRow.record ?? {};
  return {
    record,
    patientId: record.patientId,
    removedRecordingIds: [
      ...currentRow.removedRecordingIds,
      ...listRemovedIds(recordings, record.recordings),
    ],
    removedAnalysisIds: [
      ...currentRow.removedAnalysisIds,
      ...listRemovedIds(analyses, record.analyses),
    ],
  };
}
