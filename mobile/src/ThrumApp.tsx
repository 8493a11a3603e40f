import type { InitialState } from '@react-navigation/native';
import { getLocaleDefaults } from '@thrum/core/clinic';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { setDateOrder } from '@/formatting/dates';
import { RenderErrorView } from '@/navigation/RenderErrorView';
import { RootNavigator } from '@/navigation/RootNavigator';
import { SessionGate } from '@/navigation/SessionGate';
import { SessionManager } from '@/services/auth/SessionManager';
import { logError } from '@/services/diagnostics/log';
import { persistLog } from '@/services/diagnostics/logFile';
import type { Services } from '@/services/Services';
import { ServicesContext, SessionManagerContext } from '@/store/contexts';

interface ThrumAppProps {
  services: Services;
  initialNavigationState?: InitialState;
}

function startApp(services: Services): SessionManager {
  setDateOrder(getLocaleDefaults(services.locale).dateOrder);
  persistLog(services).catch((error: unknown) => logError('persist log', error));
  return new SessionManager(services);
}

/** The whole app. The entry point supplies the services and the safe area. */
export function ThrumApp({ services, initialNavigationState }: ThrumAppProps): ReactElement {
  const [sessionManager] = useState(() => startApp(services));

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <ServicesContext value={services}>
          <SessionManagerContext value={sessionManager}>
            <ErrorBoundary
              FallbackComponent={RenderErrorView}
              onError={(error) => logError('render', error)}
            >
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
