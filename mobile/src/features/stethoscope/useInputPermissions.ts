import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { logError } from '@/services/diagnostics/log';
import type { PermissionName } from '@/services/Services';
import { useServices } from '@/store/contexts';

type PermissionState = 'checking' | 'granted' | 'denied';

/**
 * Prompts on mount for the microphone and, once that is granted, for Bluetooth. Checks both again
 * whenever the app returns to the foreground.
 */
export function useInputPermissions(): Record<PermissionName, PermissionState> {
  const { permissions } = useServices();
  const [states, setStates] = useState<Record<PermissionName, PermissionState>>({
    microphone: 'checking',
    bluetooth: 'checking',
  });

  useEffect(() => {
    // Closing a prompt also brings the app to the foreground; that check waits for the prompts.
    const mutex = new Mutex();

    async function checkPermission(
      name: PermissionName,
      canPrompt: boolean,
    ): Promise<PermissionState> {
      try {
        let status = await permissions.getStatus(name);
        if (status === 'undetermined' && canPrompt) status = await permissions.requestAccess(name);
        return status === 'granted' ? 'granted' : 'denied';
      } catch (error) {
        logError(`check ${name} permission`, error);
        return 'denied';
      }
    }

    function refreshStates(isFirstCheck: boolean): void {
      void mutex.runExclusive(async () => {
        const microphone = await checkPermission('microphone', isFirstCheck);
        const bluetooth = await checkPermission('bluetooth', microphone === 'granted');
        setStates({ microphone, bluetooth });
      });
    }

    refreshStates(true);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshStates(false);
    });
    return () => subscription.remove();
  }, [permissions]);

  return states;
}
