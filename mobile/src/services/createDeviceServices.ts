import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createExpoIncomingShares } from './audioImport/createExpoIncomingShares';
import { requestAuthorization } from './auth/requestAuthorization';
import { expoSqliteDatabases } from './database/expoSqliteDatabases';
import { SystemDatePicker } from './datePicker/SystemDatePicker';
import { expoDocumentPicker } from './documentPicker/expoDocumentPicker';
import { ExpoFileStore } from './files/ExpoFileStore';
import { WebViewPreview } from './htmlPreview/WebViewPreview';
import { createHttpClient } from './http/createHttpClient';
import { expoNetworkMonitor } from './network/expoNetworkMonitor';
import { devicePermissions } from './permissions/devicePermissions';
import { expoPdfPrinter } from './printing/expoPdfPrinter';
import { expoAudioPlayer } from './player/expoAudioPlayer';
import type { Services } from './Services';
import { expoShareSheet } from './sharing/expoShareSheet';
import { createDeviceStethoscope } from './stethoscope/createDeviceStethoscope';
import { secureRevocationStorage, secureTokenStorage } from './tokens/secureTokenStorage';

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
