import { visitSyncSchemas } from '@thrum/core/api';
import { visits } from '../database/recordTables';
import { createSyncRoutes } from '../sync/createSyncRoutes';
import { pushVisits } from './pushVisits';

export const visitRoutes = createSyncRoutes({
  name: 'visits',
  table: visits,
  schemas: visitSyncSchemas,
  pushChanges: pushVisits,
});
