import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedFileType, ShareSheet } from '../Services';

/** Android reads mimeType and iOS reads UTI. */
const TYPE_OPTIONS: Record<SharedFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  wav: { mimeType: 'audio/wav', UTI: 'com.microsoft.waveform-audio' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const expoShareSheet: ShareSheet = {
  shareFile: ({ uri, fileName, type }) =>
    shareAsync(uri, { ...TYPE_OPTIONS[type], dialogTitle: fileName }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
