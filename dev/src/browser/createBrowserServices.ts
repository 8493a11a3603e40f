import { randomUUID } from 'expo-crypto';
import { requestAuthorization } from '@/services/auth/requestAuthorization';
import { expoSqliteDatabases } from '@/services/database/expoSqliteDatabases';
import { createHttpClient } from '@/services/http/httpClient';
import type { Services } from '@/services/Services';
import type { SimulatedNetwork } from '../controls/SimulatedNetwork';
import { API_PORT } from '../ports';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserPlayer } from './browserPlayer';
import { createBrowserFileStore, createBrowserTokenStorage } from './browserStorage';
import { IframePreview } from './IframePreview';

interface ControlledServices extends Pick<
  Services,
  'stethoscope' | 'permissions' | 'incomingShares' | 'pdfPrinter' | 'shareSheet'
> {
  network: SimulatedNetwork;
}

export function createBrowserServices(controlledServices: ControlledServices): Services {
  // End-to-end tests store the address of their own server.
  const apiUrl = localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;

  return {
    ...controlledServices,
    createHttpClient: (token) =>
      controlledServices.network.interceptRequests(createHttpClient(apiUrl, token)),
    requestAuthorization,
    createId: randomUUID,
    createFileStore: createBrowserFileStore,
    databases: expoSqliteDatabases,
    tokenStorage: createBrowserTokenStorage('session'),
    revocationStorage: createBrowserTokenStorage('revocations'),
    // Fixed, so that the preview and its tests look the same in every browser.
    locale: { regionCode: 'GB', measurementSystem: 'uk' },
    player: browserPlayer,
    documentPicker: browserDocumentPicker,
    DatePicker: BrowserDatePicker,
    HtmlPreview: IframePreview,
  };
}
