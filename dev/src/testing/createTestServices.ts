import type { User } from '@thrum/core/records';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { randomUUID } from 'node:crypto';
import { createHttpClient } from '@/services/http/httpClient';
import type { Services, TokenStorage } from '@/services/Services';
import { SimulatedNetwork } from '../controls/SimulatedNetwork';
import { FakeDocumentPicker } from '../standIns/FakeDocumentPicker';
import { FakeIncomingShares } from '../standIns/FakeIncomingShares';
import { FakePdfPrinter } from '../standIns/FakePdfPrinter';
import { FakePermissions } from '../standIns/FakePermissions';
import { FakePlayer } from '../standIns/FakePlayer';
import { FakeShareSheet } from '../standIns/FakeShareSheet';
import { KeyValueFileStore } from '../standIns/KeyValueFileStore';
import { LibsqlDatabases } from '../standIns/LibsqlDatabases';
import { FakeStethoscope } from '../stethoscope/FakeStethoscope';

export interface TestServices extends Services {
  /** Answers the app's requests. One without a handler fails as a network error. */
  server: MockAdapter;
  network: SimulatedNetwork;
  permissions: FakePermissions;
  stethoscope: FakeStethoscope;
  player: FakePlayer;
  documentPicker: FakeDocumentPicker;
  incomingShares: FakeIncomingShares;
  shareSheet: FakeShareSheet;
}

function createTokenStorage(user: User | null): TokenStorage {
  let storedValue = user && JSON.stringify({ token: 'token-1', profile: user });
  return {
    readValue: async () => storedValue,
    async writeValue(value) {
      storedValue = value;
    },
    async deleteValue() {
      storedValue = null;
    },
  };
}

/** Returns in-memory services on real SQLite, with user signed in unless null. */
export function createTestServices(user: User | null): TestServices {
  const network = new SimulatedNetwork();
  const unreachableHttp = axios.create({
    adapter: () =>
      Promise.reject(new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK)),
  });
  const server = new MockAdapter(unreachableHttp, { onNoMatch: 'passthrough' });
  const fileStoreByUserId: Record<string, KeyValueFileStore> = {};

  return {
    server,
    createHttpClient(token) {
      const http = createHttpClient('https://thrum.test', token);
      http.defaults.adapter = server.adapter();
      return network.interceptRequests(http);
    },
    requestAuthorization: async () => ({
      code: 'code',
      codeVerifier: 'verifier',
      redirectUri: 'thrum://auth',
    }),
    createId: randomUUID,
    createFileStore: (userId) => (fileStoreByUserId[userId] ??= new KeyValueFileStore()),
    databases: new LibsqlDatabases(),
    tokenStorage: createTokenStorage(user),
    revocationStorage: createTokenStorage(null),
    locale: { regionCode: 'GB', measurementSystem: 'uk' },
    network,
    DatePicker: () => null,
    permissions: new FakePermissions(),
    stethoscope: new FakeStethoscope({ isRealTime: false }),
    player: new FakePlayer(),
    documentPicker: new FakeDocumentPicker(),
    incomingShares: new FakeIncomingShares(),
    pdfPrinter: new FakePdfPrinter(),
    HtmlPreview: () => null,
    shareSheet: new FakeShareSheet(),
  };
}
