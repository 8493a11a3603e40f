import type { Connection } from '../Connection';
import type { VisitRepository } from '../Repositories';
import { deleteLocalRecord } from '../tables/pendingChanges';
import { visitTable } from '../tables/visitTable';
import { saveRecording } from './saveRecording';
import { deleteRecording, reviewVisit, updateVisit } from './visitEdits';
import { listFailedAnalyses, listVisits, readVisit } from './visitQueries';

export function createVisitRepository(connection: Connection): VisitRepository {
  return {
    getVisit: (visitId) => connection.read((orm) => readVisit(orm, visitId)),

    listVisits: (patientId) => connection.read((orm) => listVisits(orm, patientId)),

    saveRecording: (newRecording) =>
      connection.write((transaction) => saveRecording(transaction, newRecording)),

    updateVisit: (visitId, edit) =>
      connection.write((transaction) => updateVisit(transaction, visitId, edit)),

    reviewVisit: (displayedVisit, reviewerId) =>
      connection.write((transaction) => reviewVisit(transaction, displayedVisit, reviewerId)),

    deleteRecording: (visitId, recordingId) =>
      connection.write((transaction) => deleteRecording(transaction, visitId, recordingId)),

    deleteVisit: (visitId) =>
      connection.write((transaction) => deleteLocalRecord(transaction, visitTable, visitId)),

    listFailedAnalyses: () => connection.read(listFailedAnalyses),
  };
}
