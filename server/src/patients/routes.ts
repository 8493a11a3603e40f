import { patientSyncSchemas } from '@thrum/core/api';
import { patientSchema } from '@thrum/core/records';
import { patients } from '../database/recordTables';
import { createSyncRoutes } from '../sync/createSyncRoutes';
import { pushPatients } from './pushPatients';

export const patientRoutes = createSyncRoutes({
  name: 'patients',
  table: patients,
  schemas: patientSyncSchemas,
  inputSchema: patientSchema,
  pushChanges: pushPatients,
});
