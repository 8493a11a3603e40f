import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Notifies the listeners that are still subscribed to the preset's AppState mock. */
export async function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  AppState.currentState = appState;
  await act(() => activeCalls.forEach(([, listener]) => listener(appState)));
}
