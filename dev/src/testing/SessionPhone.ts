import { createPatientFixture } from '@thrum/core/testing';
import {
  AuthorizationFlow,
  createClinic,
  createInviteCode,
  readAuthorizationCode,
  startTestServer,
  type TestMember,
  type TestServer,
} from '@thrum/server/testing';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import type { Account } from '@/services/auth/account';
import { SessionManager, type Session } from '@/services/auth/SessionManager';
import { DEVICE_STORAGE_ID } from '@/services/files/FileStore';
import { createHttpClient } from '@/services/http/httpClient';
import { createTestServices } from './createTestServices';

/** The app's SessionManager in Node, on a real server and on storage that outlives a restart. */
class SessionPhone {
  readonly services = createTestServices(null);
  sessionManager!: SessionManager;

  constructor(private readonly serverUrl: string) {
    this.services.createHttpClient = (token) =>
      this.services.network.interceptRequests(createHttpClient(serverUrl, token));
  }

  get session(): Session {
    return this.sessionManager.getSession();
  }

  get account(): Account {
    const { session } = this;
    if (session.status === 'active') return session.account;
    throw new Error(`session.status must be active, received ${session.status}`);
  }

  async launchApp(): Promise<void> {
    this.sessionManager = new SessionManager(this.services);
    await this.sessionManager.restoreSession();
  }

  async restartApp(): Promise<void> {
    await this.account.close();
    await this.launchApp();
  }

  async signIn({ credentials }: TestMember): Promise<void> {
    const flow = new AuthorizationFlow(this.serverUrl);
    const response = await flow.submitForm('authorize', { ...credentials });
    const code = await readAuthorizationCode(response);
    this.services.requestAuthorization = async () => ({
      code,
      codeVerifier: flow.codeVerifier,
      redirectUri: 'thrum://auth',
    });
    await this.sessionManager.signIn();
  }

  async joinClinicOf(inviter: TestMember): Promise<void> {
    const inviteCode = await createInviteCode(inviter);
    const termsAcceptedAt = new Date().toISOString();
    await this.sessionManager.joinClinic({ displayName: 'Sam', inviteCode, termsAcceptedAt });
  }

  /** Leaves the storage as 1.0.0 did. */
  async signOutAndDeleteIndex(): Promise<void> {
    await this.sessionManager.signOut();
    await this.services.createFileStore(DEVICE_STORAGE_ID).deleteFile('localAccounts.json');
  }

  async addPatientOffline(): Promise<void> {
    this.services.network.setAirplaneMode(true);
    const { id, createdAt, updatedAt, ...fields } = createPatientFixture();
    await this.account.repositories.patients.createPatient(fields);
  }

  async countPatients(): Promise<number> {
    return (await this.account.repositories.patients.countPatients()).totalCount;
  }

  async countLocalTablesAndFiles(userId: string): Promise<number> {
    const driver = await this.services.databases.openDatabase(userId);
    const tables = await driver.executeStatement('select name from sqlite_master', []);
    return tables.length + (await this.services.createFileStore(userId).listFiles('audio')).length;
  }
}

/** Starts one server for the test file, and calls onOpen with a new clinic and a signed-out phone. */
export function setUpSessionPhone(
  onOpen: (context: { server: TestServer; vet: TestMember; phone: SessionPhone }) => void,
): void {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    const phone = new SessionPhone(server.url);
    await phone.launchApp();
    onTestFinished(async () => {
      if (phone.session.status === 'active') await phone.account.close();
    });
    onOpen({ server, vet: await createClinic(server.url), phone });
  });
  afterAll(() => server.close());
}
