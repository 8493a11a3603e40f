import { patientSyncSchemas, visitSyncSchemas, type SyncSchemas } from '@thrum/core/api';
import type { Patient, Visit } from '@thrum/core/records';
import { isEmptyVisit, mergePatient, mergeVisit, type Versions } from '@thrum/core/sync';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { Orm } from '../database/Connection';
import type { LocalDatabase } from '../database/openLocalDatabase';
import { patientTable } from '../database/tables/patientTable';
import type { SyncedTable } from '../database/tables/SyncedTable';
import { listVisitIds, visitTable } from '../database/tables/visitTable';

export interface SyncContext {
  database: LocalDatabase;
  http: AxiosInstance;
  requestConfig: Pick<AxiosRequestConfig, 'signal' | 'timeout'>;
}

/** Everything that differs between syncing patients and syncing visits. */
export interface SyncResource<TRecord> {
  path: string;
  pullPageSize: number;
  table: SyncedTable<TRecord>;
  schemas: SyncSchemas<TRecord>;
  mergeVersions(versions: Versions<TRecord>): TRecord;
  isEmpty(record: TRecord): boolean;
  /** Returns the visits that deleting the given records deletes. */
  listVisitIds(orm: Orm, ids: string[]): Promise<string[]>;
}

export const patientResource: SyncResource<Patient> = {
  path: '/patients',
  pullPageSize: 500,
  table: patientTable,
  schemas: patientSyncSchemas,
  mergeVersions: mergePatient,
  isEmpty: () => false,
  listVisitIds,
};

export const visitResource: SyncResource<Visit> = {
  path: '/visits',
  // Screens wait while a page is parsed and stored, and one visit is about 10 KB of JSON.
  pullPageSize: 50,
  table: visitTable,
  schemas: visitSyncSchemas,
  mergeVersions: mergeVisit,
  isEmpty: isEmptyVisit,
  listVisitIds: (_orm, ids) => Promise.resolve(ids),
};
