import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '@/services/Services';
import { ThrumApp } from './ThrumApp';

/** Returns the root component for a phone. The splash screen stays until the session is restored. */
export function createPhoneApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function PhoneApp(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThrumApp services={services} />
      </SafeAreaProvider>
    );
  };
}
