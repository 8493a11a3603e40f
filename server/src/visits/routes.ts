import { visitSyncSchemas } from '@thrum/core/api';
import { visits } from '../database/recordTables';
import { createSyncRoutes } from '../sync/createSyncRoutes';
import { pushVisits } from './pushVisits';
import { visitInputSchema } from './visitInput';

export const visitRoutes = createSyncRoutes({
  name: 'visits',
  table: visits,
  schemas: visitSyncSchemas,
  inputSchema: visitInputSchema,
  pushChanges: pushVisits,
});
