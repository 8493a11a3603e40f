import { patientSyncSchemas } from '@thrum/core/api';
import { patients } from '../database/recordTables';
import { createSyncRoutes } from '../sync/createSyncRoutes';
import { pushPatients } from './pushPatients';

export const patientRoutes = createSyncRoutes({
  name: 'patients',
  table: patients,
  schemas: patientSyncSchemas,
  pushChanges: pushPatients,
});
