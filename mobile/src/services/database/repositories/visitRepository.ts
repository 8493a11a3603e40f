import type { Connection } from '../Connection';
import type { VisitRepository } from '../Repositories';
import { deleteLocalRecord } from '../tables/pendingChanges';
import { visitTable } from '../tables/visitTable';
import { saveRecording } from './saveRecording';
import { deleteRecording, reviewVisit, updateVisit } from './visitEdits';
import { listFailedAnalyses, listVisits, readVisit } from './visitQueries';

export function createVisitRepository(connection: Connection): VisitRepository {
  return {
    getVisit: (visitId) => connection.runQuery((orm) => readVisit(orm, visitId)),

    listVisits: (patientId) => connection.runQuery((orm) => listVisits(orm, patientId)),

    saveRecording: (newRecording) =>
      connection.runTransaction((transaction) => saveRecording(transaction, newRecording)),

    updateVisit: (visitId, edit) =>
      connection.runTransaction((transaction) => updateVisit(transaction, visitId, edit)),

    reviewVisit: (displayedVisit, reviewerId) =>
      connection.runTransaction((transaction) =>
        reviewVisit(transaction, displayedVisit, reviewerId),
      ),

    deleteRecording: (visitId, recordingId) =>
      connection.runTransaction((transaction) =>
        deleteRecording(transaction, visitId, recordingId),
      ),

    deleteVisit: (visitId) =>
      connection.runTransaction((transaction) =>
        deleteLocalRecord(transaction, visitTable, visitId),
      ),

    listFailedAnalyses: () => connection.runQuery(listFailedAnalyses),
  };
}
