import type { InitialState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RenderErrorView } from '@/navigation/RenderErrorView';
import { RootNavigator } from '@/navigation/RootNavigator';
import { SessionGate } from '@/navigation/SessionGate';
import { SessionManager } from '@/services/auth/SessionManager';
import type { Services } from '@/services/Services';
import { ServicesContext, SessionManagerContext } from '@/store/contexts';

interface ThrumAppProps {
  services: Services;
  initialNavigationState?: InitialState;
}

/** The whole app. The entry point supplies the services and the safe area. */
export function ThrumApp({ services, initialNavigationState }: ThrumAppProps): ReactElement {
  const [sessionManager] = useState(() => new SessionManager(services));

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <ServicesContext value={services}>
          <SessionManagerContext value={sessionManager}>
            <ErrorBoundary FallbackComponent={RenderErrorView}>
              <SessionGate>
                <RootNavigator initialState={initialNavigationState} />
              </SessionGate>
            </ErrorBoundary>
          </SessionManagerContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
