import type { User } from '@thrum/core/records';
import { AxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import type { LocalDatabase, LocalDatabaseOptions } from '@/services/database/openLocalDatabase';
import type { Repositories } from '@/services/database/Repositories';
import { createHttpClient } from '@/services/http/httpClient';
import { RecordingAudioStore } from '@/services/sync/RecordingAudioStore';
import { SyncEngine } from '@/services/sync/SyncEngine';
import { SimulatedNetwork } from '../controls/SimulatedNetwork';
import { KeyValueFileStore } from '../standIns/KeyValueFileStore';
import { LibsqlDatabases } from '../standIns/LibsqlDatabases';
import { openTestDatabase } from './testDatabase';

interface PhoneSession {
  serverUrl: string;
  token: string;
  user: User;
}

/** The app's database and sync engine in Node, on a network whose faults a test controls. */
export class TestPhone {
  database!: LocalDatabase;
  /** Not started, so it syncs only when syncRecords is called. */
  sync!: SyncEngine;
  audioStore!: RecordingAudioStore;
  readonly files = new KeyValueFileStore();
  readonly network = new SimulatedNetwork();
  readonly http: AxiosInstance;
  readonly user: User;
  readonly token: string;
  /** Added to the time that the database reads. */
  clockOffsetMs = 0;
  /** Runs after the server handled a request and before the app sees the response. */
  onResponse: (response: AxiosResponse) => unknown = () => undefined;

  private readonly databases = new LibsqlDatabases();

  private constructor(
    session: PhoneSession,
    private readonly databaseOptions: Partial<LocalDatabaseOptions>,
  ) {
    this.user = session.user;
    this.token = session.token;
    this.http = createHttpClient(session.serverUrl, session.token);
    this.network.interceptRequests(this.http);
    this.http.interceptors.response.use(async (response) => {
      await this.onResponse(response);
      return response;
    });
  }

  static async launchApp(
    session: PhoneSession,
    databaseOptions: Partial<LocalDatabaseOptions> = {},
  ): Promise<TestPhone> {
    const phone = new TestPhone(session, databaseOptions);
    await phone.openAccount();
    return phone;
  }

  get patients(): Repositories['patients'] {
    return this.database.repositories.patients;
  }

  get visits(): Repositories['visits'] {
    return this.database.repositories.visits;
  }

  getNow(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  async restartApp(): Promise<void> {
    await this.close();
    await this.openAccount();
  }

  async close(): Promise<void> {
    await Promise.all([this.sync.stopSyncing(), this.audioStore.close()]);
    await this.database.close();
  }

  private async openAccount(): Promise<void> {
    const { id: userId, clinicId } = this.user;
    const driver = await this.databases.openDatabase(userId);
    this.database = await openTestDatabase({
      driver,
      files: this.files,
      clinicId,
      getNow: () => this.getNow(),
      ...this.databaseOptions,
    });
    const options = { database: this.database, http: this.http, network: this.network };
    this.sync = new SyncEngine({ ...options, userId });
    this.audioStore = new RecordingAudioStore(options);
  }
}

/** Call it from onResponse to lose a response. */
export function throwNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}
