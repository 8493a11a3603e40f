import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { SharedFileType, ShareSheet } from './ShareSheet';

/** Android reads mimeType and iOS reads UTI. */
const TYPE_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  wav: { mimeType: 'audio/wav', UTI: 'com.microsoft.waveform-audio' },
};

export const expoShareSheet: ShareSheet = {
  shareFile: ({ uri, fileName, type }) =>
    shareAsync(uri, { ...TYPE_OPTIONS[type], dialogTitle: fileName }),
};
