import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import Constants from 'expo-constants';
import { z } from 'zod';
import { createExpoIncomingShares } from './audioImport/createExpoIncomingShares';
import { requestAuthorization } from './auth/requestAuthorization';
import { expoSqliteDatabases } from './database/expoSqliteDatabases';
import { SystemDatePicker } from './datePicker/SystemDatePicker';
import { expoDocumentPicker } from './documentPicker/expoDocumentPicker';
import { ExpoFileStore } from './files/ExpoFileStore';
import { WebViewPreview } from './htmlPreview/WebViewPreview';
import { createHttpClient } from './http/httpClient';
import { expoNetworkMonitor } from './network/expoNetworkMonitor';
import { devicePermissions } from './permissions/devicePermissions';
import { expoPdfPrinter } from './printing/expoPdfPrinter';
import { expoAudioPlayer } from './player/expoAudioPlayer';
import type { Services } from './Services';
import { expoShareSheet } from './sharing/expoShareSheet';
import { createDeviceStethoscope } from './stethoscope/createDeviceStethoscope';
import { secureRevocationStorage, secureTokenStorage } from './tokens/secureTokenStorage';

/** Returns the server address that app.config.ts validated at build time. */
export function getApiUrl(): string {
  return z.string().parse(Constants.expoConfig?.extra?.apiUrl);
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    createHttpClient: (token) => createHttpClient(apiUrl, token),
    requestAuthorization,
    createId: randomUUID,
    createFileStore: (storageId) => new ExpoFileStore(storageId),
    databases: expoSqliteDatabases,
    tokenStorage: secureTokenStorage,
    revocationStorage: secureRevocationStorage,
    locale: getLocales()[0],
    network: expoNetworkMonitor,
    permissions: devicePermissions,
    stethoscope: createDeviceStethoscope(),
    player: expoAudioPlayer,
    documentPicker: expoDocumentPicker,
    incomingShares: createExpoIncomingShares(),
    pdfPrinter: expoPdfPrinter,
    shareSheet: expoShareSheet,
    DatePicker: SystemDatePicker,
    HtmlPreview: WebViewPreview,
  };
}
