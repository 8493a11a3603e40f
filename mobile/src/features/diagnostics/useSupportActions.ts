import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { shareDiagnostics } from '@/services/diagnostics/logFile';
import { useServices } from '@/store/contexts';

export const APP_VERSION_LABEL = `Thrum ${Constants.expoConfig?.version}`;

interface SupportActions {
  openPrivacyPage(): Promise<unknown>;
  shareDiagnostics(): Promise<void>;
}

/** Both work while signed out, since a failure to sign in needs diagnosing too. */
export function useSupportActions(): SupportActions {
  const services = useServices();
  return {
    openPrivacyPage: () =>
      openBrowserAsync(services.createHttpClient(null).getUri({ url: '/auth/privacy' })),
    shareDiagnostics: () =>
      shareDiagnostics(services, `${APP_VERSION_LABEL} on ${Platform.OS} ${Platform.Version}`),
  };
}
