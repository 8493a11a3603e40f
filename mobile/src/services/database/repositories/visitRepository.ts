import type { Connection } from '../Connection';
import type { VisitRepository } from '../Repositories';
import { reviewVisit } from './reviewVisit';
import { saveRecording } from './saveRecording';
import {
  createVisit,
  deleteRecording,
  deleteVisit,
  discardRecording,
  moveVisit,
  updateVisit,
} from './visitEdits';
import { listVisits, readVisit, readVisitRecords } from './visitQueries';

export function createVisitRepository(connection: Connection): VisitRepository {
  return {
    getVisit: connection.bindQuery(readVisit),
    getVisitRecords: connection.bindQuery(readVisitRecords),
    listVisits: connection.bindQuery(listVisits),
    createVisit: connection.bindTransaction(createVisit),
    saveRecording: connection.bindTransaction(saveRecording),
    updateVisit: connection.bindTransaction(updateVisit),
    reviewVisit: connection.bindTransaction(reviewVisit),
    moveVisit: connection.bindTransaction(moveVisit),
    deleteRecording: connection.bindTransaction(deleteRecording),
    discardRecording: connection.bindTransaction(discardRecording),
    deleteVisit: connection.bindTransaction(deleteVisit),
  };
}
